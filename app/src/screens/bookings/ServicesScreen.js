import { BookingRow } from '../../components/bookings/BookingRow';
import { ServiceMenu } from '../../components/bookings/ServiceMenu';
import { PagedList, Screen, StatusTabs } from '../../components/kit';
import { itemsOf } from '../../redux/api/api';
import { useBookingsInfiniteQuery } from '../../redux/api/bookingsApi';

const TABS = { book: 'Book a service', bookings: 'My bookings' };

export function ServicesScreen({ navigation, route }) {
  const tab = route.params?.tab === 'bookings' ? 'bookings' : 'book';
  const query = useBookingsInfiniteQuery();
  const loaded = itemsOf(query.currentData).length;
  const showTab = (name) => navigation.setParams({ tab: name });
  return (
    <Screen title="Services">
      <StatusTabs
        tabs={TABS}
        counts={{ bookings: query.hasNextPage ? `${loaded}+` : loaded }}
        value={tab}
        onChange={showTab}
      />
      {tab === 'book' ? (
        <ServiceMenu onChoose={(category) => navigation.navigate('BookService', { category })} />
      ) : (
        <PagedList
          query={query}
          empty={{
            icon: 'calendar',
            title: 'No bookings yet',
            message: 'Quotes and visits are tracked here.',
            action: { title: 'See services', onPress: () => showTab('book') },
          }}
          renderItem={({ item }) => (
            <BookingRow
              booking={item}
              onPress={() => navigation.navigate('Booking', { id: item.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
