import { ABSENCES } from '#domain/shortlist/rules.js';
import { ListingPage } from '../../components/detail/ListingPage';
import { Bone, EmptyState, Screen, Skeleton } from '../../components/kit';
import { Pending } from '../../components/kit/QueryView';
import { useListingQuery } from '../../redux/api/listingsApi';
import { seenCard } from '../../services/seenCards';

const SKELETON = (
  <Skeleton>
    <Bone className="h-72 rounded-[25px]" />
    <Bone className="h-7 w-4/5 rounded-lg" />
    <Bone className="h-4 w-1/2 rounded-lg" />
    <Bone className="h-32 rounded-[20px]" />
  </Skeleton>
);

export function ListingDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useListingQuery(id);
  const isGone = query.error?.status === 404;
  const listing = query.currentData ?? seenCard(id);
  if (listing && !isGone) return <ListingPage key={id} listing={listing} query={query} />;

  return (
    <Screen title="Listing">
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
