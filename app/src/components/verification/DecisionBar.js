import { useState } from 'react';
import { canMove } from '#domain/basics/lifecycle.js';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useUser } from '../../hooks/useUser';
import { useDecideOnListingMutation } from '../../redux/api/verificationApi';
import { showSuccess, withToast } from '../../services/toasts';
import { ClaimGate } from '../common/staff/Claimed';
import { useClaim } from '../common/staff/useClaim';
import { useDecisionSheets } from '../common/useDecisionSheets';
import { ButtonRow, KeyButton, Notice, useHasKeys } from '../kit';
import { ApproveAnywaySheet, LateChanges } from './ApproveAnywaySheet';
import { changesBetween } from './changesBetween';
import { RejectSheet } from './RejectSheet';
import { useHasBeenSeen } from './useHasBeenSeen';

const CHANGED_QUESTION = {
  title: 'This listing has changed since you began',
  message: 'The owner has edited it, and may have mended it.',
};

/**
 * Approve and Reject, or why this staff member can do neither. Mount one for each listing.
 * @param {{ isFresh: boolean, onDecided: () => Promise<void> }} props `isFresh`: no newer copy of the
 *   listing is on its way. `reading` is the Review's.
 */
export function DecisionBar({ listing, reading, isFresh, onDecided }) {
  const { id, version, status, flags } = listing;
  const isOwn = listing.ownerId === useUser().id;
  const isWaiting = canMove(LISTING_LIFECYCLE, status, 'approve', 'staff');
  const claim = useClaim(id, isWaiting && !isOwn);
  const { isHeldUp } = claim;
  const hasKeys = useHasKeys();
  const isSettled = isFresh && claim.state === 'mine' && reading.isRead;
  const { isSeen, ifSeen } = useHasBeenSeen(listing, isSettled);
  const [decide, { isLoading, isSuccess }] = useDecideOnListingMutation();
  const oneAtATime = useOneAtATime();
  const [firstSeen] = useState(listing);
  const [askedVersion, setAskedVersion] = useState();
  const lateChanges = changesBetween(firstSeen, listing);
  const isBusy = isLoading || isSuccess;

  const approve = (version) =>
    oneAtATime(async () => {
      setAskedVersion();
      if (await withToast(decide({ id, move: 'approve', version }), 'Approved')) await onDecided();
    });

  const approveOrAsk = () =>
    flags.length + lateChanges.length > 0 ? setAskedVersion(version) : approve(version);

  const rejection = useDecisionSheets({
    version,
    ifChanged: CHANGED_QUESTION,
    async decide(move, values) {
      await decide({ id, move, ...values }).unwrap();
      showSuccess('Rejected, and the owner is told');
      onDecided();
    },
  });

  if (!isBusy && !isWaiting) {
    return <Notice>This listing is no longer waiting for a decision.</Notice>;
  }
  if (isOwn) {
    return <Notice tone="info">This listing is yours, so a colleague must handle it.</Notice>;
  }
  return (
    <ClaimGate claim={claim}>
      <LateChanges changes={lateChanges} />
      <ButtonRow>
        <KeyButton
          kind="quietDanger"
          title="Reject"
          shortcut="R"
          writes
          disabled={isBusy || isHeldUp}
          onPress={rejection.opens('reject')}
        />
        {hasKeys && reading.hasMore && (
          <KeyButton
            kind="secondary"
            title="Read the rest"
            icon="arrow-down"
            shortcut="D"
            disabled={isHeldUp}
            onPress={reading.readOn}
          />
        )}
        <KeyButton
          title="Approve"
          icon="check"
          shortcut="A"
          className="grow"
          writes
          disabled={isHeldUp}
          isBusy={isBusy}
          isKeyReady={isSeen}
          onKey={ifSeen(approveOrAsk)}
          onPress={approveOrAsk}
        />
      </ButtonRow>
      <ApproveAnywaySheet
        flags={flags}
        lateChanges={lateChanges}
        isOpen={askedVersion !== undefined}
        onClose={() => setAskedVersion()}
        onApprove={() => approve(askedVersion)}
      />
      <RejectSheet {...rejection.sheetProps('reject')} />
    </ClaimGate>
  );
}
