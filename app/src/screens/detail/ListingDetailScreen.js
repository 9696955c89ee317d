import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { ABSENCES, absenceOf } from '#domain/shortlist/rules.js';
import { SignInPage } from '../../components/account/SignInPage';
import { ListingPage } from '../../components/detail/ListingPage';
import { Bone, EmptyState, Screen, Skeleton } from '../../components/kit';
import { Pending } from '../../components/kit/QueryView';
import { useCityOfLink } from '../../hooks/useCityId';
import { useUser } from '../../hooks/useUser';
import { useListingQuery } from '../../redux/api/listingsApi';
import { selectAbsence } from '../../redux/slices/absentListingsSlice';
import { seenCard } from '../../services/seenCards';
import { startViewing } from '../../services/viewing';

const SKELETON = (
  <Skeleton>
    <Bone className="h-72 rounded-[25px]" />
    <Bone className="h-7 w-4/5 rounded-lg" />
    <Bone className="h-4 w-1/2 rounded-lg" />
    <Bone className="h-32 rounded-[20px]" />
  </Skeleton>
);

const STATUS_OF_ABSENCE = { gone: 'closed', reverifying: 'pending_verification' };

/** A stored page or a card may be older than the news that its listing is off the market. */
function withAbsence(listing, absence) {
  const isOutdated = listing && absence && (!listing.status || absenceOf(listing) !== absence);
  return isOutdated ? { ...listing, status: STATUS_OF_ABSENCE[absence] } : listing;
}

export function ListingDetailScreen({ navigation, route }) {
  const { id } = route.params;
  // A layout effect comes before the query's request.
  useLayoutEffect(() => startViewing(id), [id]);
  const query = useListingQuery(id);
  const isGone = query.error?.status === 404;
  const absence = useSelector((state) => selectAbsence(state, id));
  const listing = withAbsence(query.currentData ?? seenCard(id), absence);
  const isGuest = !useUser();
  useCityOfLink(listing?.cityId);
  // A guest is not told whether it is gone or only for members.
  if (isGone && isGuest) return <SignInPage purpose={route.name} />;
  if (listing && !isGone) return <ListingPage key={id} listing={listing} query={query} />;

  return (
    <Screen title="Listing" width="wide">
      {isGone ? (
        <EmptyState
          icon="home"
          title={ABSENCES.gone.label}
          message="This listing has been removed, or is waiting to be verified."
          action={{
            title: 'Search',
            onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
          }}
        />
      ) : (
        <Pending query={query} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
