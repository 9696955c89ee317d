import { useDeskRefresh } from '../../components/common/staff/useDeskRefresh';
import { useDeskCity } from '../../components/common/staff/useNextInQueue';
import {
  Bone,
  BottomBar,
  Panes,
  QueryView,
  Screen,
  Skeleton,
  useWidthClass,
} from '../../components/kit';
import { DecisionBar } from '../../components/verification/DecisionBar';
import { QueuePane } from '../../components/verification/QueuePane';
import { Review } from '../../components/verification/Review';
import { StepButtons } from '../../components/verification/StepButtons';
import { useNeighbours } from '../../components/verification/useNeighbours';
import { useReading } from '../../components/verification/useReading';
import { useListingReviewQuery } from '../../redux/api/verificationApi';

const QUEUE_WIDTH = 250;

const skeleton = (
  <Skeleton>
    <Bone className="h-6 w-1/2 rounded-full" />
    <Bone className="h-14 rounded-lg" />
    <Bone className="h-64 rounded-[20px]" />
  </Skeleton>
);

function ListingUnderReview({ listing, isFresh, onDecided }) {
  const reading = useReading();
  return (
    <>
      <Review listing={listing} reading={reading} />
      <BottomBar>
        <DecisionBar {...{ listing, reading, isFresh, onDecided }} />
      </BottomBar>
    </>
  );
}

export function ReviewListingScreen({ route }) {
  const { id } = route.params;
  const query = useListingReviewQuery(id);
  const { open, step, moveOn } = useNeighbours(id);
  const cityId = useDeskCity();
  const width = useWidthClass() === 'laptop' ? 'full' : 'column';
  useDeskRefresh();
  return (
    <Panes sideWidth={QUEUE_WIDTH} side={<QueuePane cityId={cityId} openId={id} onOpen={open} />}>
      <Screen title="Verify listing" width={width} actions={<StepButtons onStep={step} />}>
        <QueryView key={id} query={query} skeleton={skeleton}>
          {(listing) => (
            <ListingUnderReview listing={listing} isFresh={!query.isFetching} onDecided={moveOn} />
          )}
        </QueryView>
      </Screen>
    </Panes>
  );
}
