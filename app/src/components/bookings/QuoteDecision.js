import { useState } from 'react';
import { hasSlotPassed } from '#domain/bookings/slots.js';
import { useActOnBookingMutation } from '../../redux/api/bookingsApi';
import { serverNow } from '../../services/serverClock';
import { showSuccess, withToast } from '../../services/toasts';
import { Button, ButtonRow, useConfirm } from '../kit';
import { NewSlotSheet } from './NewSlotSheet';

const CONFIRMED = 'Booking confirmed';

export function QuoteDecision({ booking }) {
  const { id, version } = booking;
  const confirm = useConfirm();
  const [act, { isLoading, originalArgs }] = useActOnBookingMutation();
  // The sheet hides the price, so it closes if the quote is replaced beneath it.
  const [versionInSheet, setVersionInSheet] = useState();
  const busyWith = (action) => ({
    disabled: isLoading,
    isBusy: isLoading && originalArgs.action === action,
  });

  function accept() {
    if (hasSlotPassed(booking, serverNow())) setVersionInSheet(version);
    else withToast(act({ id, action: 'accept', version }), CONFIRMED);
  }

  async function acceptWith({ slotStart }) {
    await act({ id, action: 'accept', version: versionInSheet, slotStart }).unwrap();
    setVersionInSheet(undefined);
    showSuccess(CONFIRMED);
  }

  async function decline() {
    const isSure = await confirm({
      title: 'Decline this quote?',
      message: 'The booking stays open, and we will look for another price.',
      confirmTitle: 'Yes, decline',
    });
    if (isSure) withToast(act({ id, action: 'decline' }), 'Quote declined');
  }

  return (
    <ButtonRow>
      <Button kind="secondary" title="Decline" writes {...busyWith('decline')} onPress={decline} />
      <Button title="Accept" className="grow" writes {...busyWith('accept')} onPress={accept} />
      <NewSlotSheet
        isOpen={versionInSheet === version}
        onClose={() => setVersionInSheet(undefined)}
        onSubmit={acceptWith}
      />
    </ButtonRow>
  );
}
