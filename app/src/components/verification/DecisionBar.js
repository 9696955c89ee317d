import { useState } from 'react';
import { canMove } from '#domain/basics/lifecycle.js';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { useUser } from '../../hooks/useUser';
import { useDecideOnListingMutation } from '../../redux/api/verificationApi';
import { showSuccess, withToast } from '../../services/toasts';
import { useNextInQueue } from '../common/staff/useNextInQueue';
import { ReasonSheet, Button, ButtonRow, Notice } from '../kit';
import { changesBetween } from './changesBetween';

const USUAL_REASONS = [
  'The photos are unclear',
  'The photos show another property',
  'The pin does not match the address',
  'The price looks mistyped',
];

/** Says so when a listing changes under a reviewer's eyes, since a decision covers what is shown. */
function LateChanges({ listing }) {
  const [firstSeen] = useState(listing);
  const labels = changesBetween(firstSeen, listing).map(({ label }) => label.toLowerCase());
  if (labels.length === 0) return null;
  return (
    <Notice tone="waiting" title="Changed since you opened it">
      {`Check again: ${labels.join(', ')}`}
    </Notice>
  );
}

/** Approve and Reject, or why this staff member can do neither. */
export function DecisionBar({ listing }) {
  const { id, version, status, ownerId } = listing;
  const user = useUser();
  const openNext = useNextInQueue('listings');
  const [decide, { isLoading, isSuccess }] = useDecideOnListingMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const isBusy = isLoading || isSuccess;

  async function approve() {
    if (await withToast(decide({ id, move: 'approve', version }), 'Approved')) await openNext();
  }

  async function reject({ reason }) {
    await decide({ id, move: 'reject', version, reason }).unwrap();
    setIsRejecting(false);
    showSuccess('Rejected, and the owner is told');
    await openNext();
  }

  if (!isSuccess && !canMove(LISTING_LIFECYCLE, status, 'approve', 'staff')) {
    return <Notice>This listing is no longer waiting for a decision.</Notice>;
  }
  if (ownerId === user.id) {
    return <Notice tone="info">This listing is yours, so a colleague must handle it.</Notice>;
  }
  return (
    <>
      <LateChanges listing={listing} />
      <ButtonRow>
        <Button
          kind="quietDanger"
          title="Reject"
          writes
          disabled={isBusy}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          title="Approve"
          icon="check"
          className="grow"
          writes
          isBusy={isBusy}
          onPress={approve}
        />
      </ButtonRow>
      <ReasonSheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title="Reject this listing"
        message="The owner sees your reason, and can mend the listing and send it again."
        suggestions={USUAL_REASONS}
        confirmTitle="Reject listing"
        onSubmit={reject}
      />
    </>
  );
}
