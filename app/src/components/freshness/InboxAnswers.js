import { useListingQuery } from '../../redux/api/listingsApi';
import { useIsTextLarge } from '../kit';
import { shownData } from '../kit/QueryView';
import { AvailabilityAnswers } from './AvailabilityAnswers';

const STATUS_WHILE_UNANSWERED = { still_available: 'live', listing_expired: 'closed' };

/** Goes beneath a notification. It reads the listing, since the owner may have answered elsewhere. */
export function InboxAnswers({ notification: { kind, listingId, createdAt } }) {
  const status = STATUS_WHILE_UNANSWERED[kind];
  const listing = shownData(useListingQuery(listingId, { skip: !status }));
  const indent = useIsTextLarge() ? 'pl-4' : 'pl-[72px]';
  if (!listing || listing.status !== status || listing.confirmedAt > createdAt) return null;
  return <AvailabilityAnswers listing={listing} className={`pb-3 pr-1 ${indent}`} />;
}
