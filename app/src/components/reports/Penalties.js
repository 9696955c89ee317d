import { useState } from 'react';
import { OUTCOMES, canTakeDown, outcomeOf, takeDownSchema } from '#domain/reports/penalties.js';
import { usePenaliseMutation } from '../../redux/api/reportsApi';
import { showSuccess } from '../../services/toasts';
import { Button, ButtonRow, Notice, ReasonSheet } from '../kit';

const ASKS_FOR_MONEY = 'Asks for money before a visit';
const WARNING = 'All who asked about it or paid are warned, also by SMS, and their threads close.';
const SUSPENSION = 'They are signed out, and their listings and enquiries close.';

const AS_SCAM = { name: 'isScam', label: 'It is a scam', hint: WARNING };
const AND_SUSPEND = { name: 'suspend', label: 'Also suspend its owner', hint: SUSPENSION };

const sheetsFor = ({ canSuspend, isReportedAsScam }) => ({
  takeDown: {
    move: 'take-down',
    title: 'Take this listing down',
    message: 'The owner sees your reason. The listing can return only through verification.',
    suggestions: [
      ASKS_FOR_MONEY,
      'It is no longer available',
      'It was posted by a broker',
      'The details are false',
    ],
    schema: takeDownSchema,
    values: { isScam: isReportedAsScam, suspend: false },
    checkboxes: canSuspend ? [AS_SCAM, AND_SUSPEND] : [AS_SCAM],
    confirmTitle: 'Take listing down',
  },
  warn: {
    move: 'take-down',
    title: 'Warn that this was a scam',
    message: `${WARNING} The owner sees your reason.`,
    suggestions: [ASKS_FOR_MONEY],
    schema: takeDownSchema,
    values: { isScam: true, suspend: false },
    checkboxes: canSuspend ? [AND_SUSPEND] : [],
    confirmTitle: 'Send the warning',
  },
  suspend: {
    move: 'suspend',
    title: 'Suspend this account',
    message: `${SUSPENSION} Only staff see your reason.`,
    suggestions: ['Works as a broker', ASKS_FOR_MONEY, 'Abuses other people'],
    confirmTitle: 'Suspend account',
  },
});

/**
 * The penalties that are left to give a listing and its owner.
 * @param {object} props
 * @param {{ kind: 'reports' | 'listings', id: string }} props.item What the page is about.
 * @param {{ listing: ?object, canSuspend: boolean, isReportedAsScam: boolean }} props.standing
 * @param {import('react').ReactNode} [props.children] Another button, to go beside Suspend.
 */
export function Penalties({ item, standing, onDone, children }) {
  const { listing, canSuspend } = standing;
  const [penalise, { isLoading }] = usePenaliseMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const opening = (name) => ({
    writes: true,
    disabled: isLoading,
    onPress: () => setOpenSheet(name),
  });
  const isUp = listing && canTakeDown(listing, { isScam: false });
  const canWarn = listing && !isUp && canTakeDown(listing, { isScam: true });

  async function submit(move, data) {
    await penalise({ ...item, move, data }).unwrap();
    setOpenSheet(null);
    showSuccess(OUTCOMES[outcomeOf({ ...data, takeDown: move === 'take-down' })]);
    await onDone?.();
  }

  return (
    <>
      {!isUp && !canWarn && !canSuspend && <Notice>There is no further penalty to give.</Notice>}
      {isUp && <Button {...opening('takeDown')} kind="danger" title="Take down" />}
      {canWarn && <Button {...opening('warn')} kind="danger" title="Warn of a scam" />}
      {(canSuspend || children) && (
        <ButtonRow>
          {canSuspend && (
            <Button {...opening('suspend')} kind="quietDanger" title="Suspend" className="grow" />
          )}
          {children}
        </ButtonRow>
      )}
      {Object.entries(sheetsFor(standing)).map(([name, { move, ...sheet }]) => (
        <ReasonSheet
          key={name}
          {...sheet}
          isOpen={openSheet === name}
          onClose={() => setOpenSheet(null)}
          onSubmit={(data) => submit(move, data)}
        />
      ))}
    </>
  );
}
