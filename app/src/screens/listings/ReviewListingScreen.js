import { StandingRow } from '../../components/common/reporting/StandingRow';
import { StaffHistory } from '../../components/common/staff/StaffHistory';
import { Body, Bone, QueryView, Screen, Skeleton } from '../../components/kit';
import { Changes } from '../../components/verification/Changes';
import { DecisionBar } from '../../components/verification/DecisionBar';
import { ReviewFacts } from '../../components/verification/ReviewFacts';
import { ReviewFlags } from '../../components/verification/ReviewFlags';
import { ReviewHeading } from '../../components/verification/ReviewHeading';
import { ReviewPhotos } from '../../components/verification/ReviewPhotos';
import { useListingReviewQuery } from '../../redux/api/verificationApi';

const skeleton = (
  <Skeleton>
    <Bone className="h-6 w-1/2 rounded-full" />
    <Bone className="h-14 rounded-lg" />
    <Bone className="aspect-[4/3] rounded-[20px]" />
  </Skeleton>
);

export function ReviewListingScreen({ route }) {
  return (
    <Screen title="Verify listing">
      <QueryView query={useListingReviewQuery(route.params.id)} skeleton={skeleton}>
        {(listing) => (
          <Body footer={<DecisionBar listing={listing} />}>
            <ReviewHeading listing={listing} />
            {listing.dueAt && <ReviewFlags listing={listing} />}
            {listing.approved && listing.dueAt && <Changes listing={listing} />}
            <ReviewPhotos listing={listing} />
            <ReviewFacts listing={listing} />
            {listing.approved && <StandingRow listingId={listing.id} />}
            <StaffHistory itemId={listing.id} />
          </Body>
        )}
      </QueryView>
    </Screen>
  );
}
