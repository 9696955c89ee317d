import { Notice } from '../kit';

const LAST_QUOTE = { declined: 'The last quote was declined', expired: 'The last quote expired' };

/** The turns that a timeline cannot show, worded to suit customer and staff alike. */
export function BookingNotices({ booking }) {
  const { status, quoteOutcome, cancelRequestedAt, cancelReason, keepReason } = booking;
  if (status === 'requested' && quoteOutcome) {
    return <Notice title={LAST_QUOTE[quoteOutcome]}>The booking stays open for a new one.</Notice>;
  }
  if (cancelRequestedAt) {
    return (
      <Notice tone="waiting" title="Cancellation requested">
        {cancelReason}
      </Notice>
    );
  }
  if (cancelReason) {
    return (
      <Notice tone="bad" title="Cancelled by Chaabi">
        {cancelReason}
      </Notice>
    );
  }
  return keepReason && <Notice title="This could not be cancelled">{keepReason}</Notice>;
}
