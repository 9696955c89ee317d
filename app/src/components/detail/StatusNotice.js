import { awaitsAnswer } from '#domain/listings/freshness.js';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { ABSENCES, ABSENCE_NOTES, absenceOf } from '#domain/shortlist/rules.js';
import { AvailabilityPrompt } from '../freshness/AvailabilityPrompt';
import { Notice } from '../kit';

const FOR_OWNER = {
  draft: 'Only you can see it. Finish it and submit it for verification.',
  pending_verification: 'It appears in search once our team has verified it.',
  live: 'Seekers can find it in search and contact you.',
  closed: 'It is out of search. You can relist it from My listings.',
};

export function StatusNotice({ listing, isOwn }) {
  const { status, rejectReason } = listing;
  if (isOwn && (awaitsAnswer(listing) || listing.canReopen))
    return <AvailabilityPrompt listing={listing} />;
  if (isOwn) {
    const { label, tone } = LISTING_LIFECYCLE.states[status];
    return (
      <Notice tone={tone} title={`Your listing: ${label}`}>
        {rejectReason ?? FOR_OWNER[status]}
      </Notice>
    );
  }
  const absence = absenceOf(listing);
  if (!absence) return null;
  return (
    <Notice tone={ABSENCES[absence].tone} title={ABSENCES[absence].label}>
      {ABSENCE_NOTES[absence]}
    </Notice>
  );
}
