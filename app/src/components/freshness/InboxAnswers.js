import { useListingQuery } from '../../redux/api/listingsApi';
import { useIsTextLarge } from '../kit';
import { shownData } from '../kit/QueryView';
import { AvailabilityAnswers } from './AvailabilityAnswers';
import { KeepDraft } from './KeepDraft';

const STATUS_WHILE_UNANSWERED = {
  still_available: 'live',
  listing_expired: 'closed',
  draft_expiring: 'draft',
};

/** Goes beneath a notification. It reads the listing, since the owner may have answered elsewhere. */
export function InboxAnswers({ notification: { kind, listingId, createdAt } }) {
  const status = STATUS_WHILE_UNANSWERED[kind];
  const listing = shownData(useListingQuery(listingId, { skip: !status }));
  const indent = useIsTextLarge() ? 'pl-4' : 'pl-[72px]';
  if (!listing || listing.status !== status) return null;
  const [Answers, answeredAt] =
    status === 'draft'
      ? [KeepDraft, listing.updatedAt]
      : [AvailabilityAnswers, listing.confirmedAt];
  if (answeredAt > createdAt) return null;
  return <Answers listing={listing} className={`pb-3 pr-1 ${indent}`} />;
}
