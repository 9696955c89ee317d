import { useState } from 'react';
import { formatRupees } from '#domain/basics/rupees.js';
import { needsNewSlot } from '#domain/bookings/slots.js';
import { useActOnBookingMutation } from '../../redux/api/bookingsApi';
import { serverNow } from '../../services/serverClock';
import { showSuccess, withToast } from '../../services/toasts';
import { Button, ButtonRow, useConfirm } from '../kit';
import { NewSlotSheet } from './NewSlotSheet';

const CONFIRMED = 'Booking confirmed';

/** Each answer names the version that its question was asked about. */
export function QuoteDecision({ booking }) {
  const { id, version, providerName } = booking;
  const price = formatRupees(booking.quote);
  const confirm = useConfirm();
  const [act, { isLoading, originalArgs }] = useActOnBookingMutation();
  // The sheet hides the news that the quote was replaced, so it closes when that happens.
  const [versionInSheet, setVersionInSheet] = useState();
  const busyWith = (action) => ({
    disabled: isLoading,
    isBusy: isLoading && originalArgs.action === action,
  });

  async function accept() {
    if (needsNewSlot(booking, serverNow())) return setVersionInSheet(version);
    const isSure = await confirm({
      title: `Accept the quote of ${price}?`,
      message: `You pay ${providerName} directly. After this, only our staff can cancel the booking.`,
      confirmTitle: 'Yes, accept',
    });
    if (isSure) withToast(act({ id, action: 'accept', version }), CONFIRMED);
  }

  async function acceptWith({ slotStart }) {
    await act({ id, action: 'accept', version: versionInSheet, slotStart }).unwrap();
    setVersionInSheet(undefined);
    showSuccess(CONFIRMED);
  }

  async function decline() {
    const isSure = await confirm({
      title: 'Decline this quote?',
      message: `The booking stays open, and we will look for a better price than ${price}.`,
      confirmTitle: 'Yes, decline',
    });
    if (isSure) withToast(act({ id, action: 'decline', version }), 'Quote declined');
  }

  return (
    <ButtonRow>
      <Button kind="secondary" title="Decline" writes {...busyWith('decline')} onPress={decline} />
      <Button title="Accept" className="grow" writes {...busyWith('accept')} onPress={accept} />
      <NewSlotSheet
        price={price}
        isOpen={versionInSheet === version}
        onClose={() => setVersionInSheet(undefined)}
        onSubmit={acceptWith}
      />
    </ButtonRow>
  );
}
