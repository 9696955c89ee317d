import { skipToken } from '@reduxjs/toolkit/query';
import { CATEGORIES } from '#domain/bookings/categories.js';
import { BookingForm } from '../../components/bookings/BookingForm';
import { EmptyState, FormSkeleton, QueryView, Screen } from '../../components/kit';
import { useAddressesQuery } from '../../redux/api/addressesApi';
import { useListingQuery } from '../../redux/api/listingsApi';

export function BookServiceScreen({ navigation, route }) {
  const { category, listingId } = route.params;
  const addresses = useAddressesQuery();
  const listingQuery = useListingQuery(listingId ?? skipToken);

  if (!Object.keys(CATEGORIES).includes(category)) {
    return (
      <Screen title="Services">
        <EmptyState
          icon="compass"
          title="We do not offer that service"
          action={{ title: 'See services', onPress: () => navigation.replace('Services') }}
        />
      </Screen>
    );
  }

  const formFor = (listing) => (
    <QueryView query={addresses} skeleton={<FormSkeleton />}>
      {({ items }) => <BookingForm key={category} {...{ category, listing }} addresses={items} />}
    </QueryView>
  );
  return (
    <Screen title={CATEGORIES[category].name}>
      {listingId ? (
        <QueryView query={listingQuery} skeleton={<FormSkeleton />}>
          {formFor}
        </QueryView>
      ) : (
        formFor()
      )}
    </Screen>
  );
}
