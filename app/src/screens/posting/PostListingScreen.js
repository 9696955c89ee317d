import { EmptyState, FormSkeleton, QueryView, Screen } from '../../components/kit';
import { ListingForm } from '../../components/posting/ListingForm';
import { useUser } from '../../hooks/useUser';
import { useListingQuery } from '../../redux/api/listingsApi';

function SavedListingForm({ id }) {
  const user = useUser();
  return (
    <QueryView query={useListingQuery(id)} skeleton={<FormSkeleton />}>
      {(listing) =>
        listing.ownerId === user.id ? (
          <ListingForm key={id} listing={listing} />
        ) : (
          <EmptyState
            icon="lock"
            title="Not allowed"
            message="Only its owner can edit a listing."
          />
        )
      }
    </QueryView>
  );
}

export function PostListingScreen({ route }) {
  const id = route.params?.id;
  const { cityId } = useUser();
  return (
    <Screen title={id ? 'Edit property' : 'Post property'}>
      {id ? (
        <SavedListingForm id={id} />
      ) : (
        <ListingForm listing={{ status: 'draft', purpose: 'rent', cityId, isPublic: true }} />
      )}
    </Screen>
  );
}
