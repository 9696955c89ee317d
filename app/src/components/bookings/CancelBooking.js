import { useState } from 'react';
import { canMove } from '#domain/basics/lifecycle.js';
import { BOOKING_LIFECYCLE } from '#domain/bookings/lifecycle.js';
import { useActOnBookingMutation } from '../../redux/api/bookingsApi';
import { showSuccess, withToast } from '../../services/toasts';
import { ReasonSheet, Button, useConfirm } from '../kit';

/** Cancels freely until the booking is confirmed, and asks staff after that. */
export function CancelBooking({ booking: { id, status, cancelRequestedAt } }) {
  const confirm = useConfirm();
  const [act, { isLoading }] = useActOnBookingMutation();
  const [isAsking, setIsAsking] = useState(false);
  const can = (move) => canMove(BOOKING_LIFECYCLE, status, move, 'customer');

  async function cancel() {
    const isSure = await confirm({
      title: 'Cancel this booking?',
      message: 'It is not confirmed yet, so cancelling is free.',
      confirmTitle: 'Yes, cancel it',
      cancelTitle: 'Keep it',
      isDestructive: true,
    });
    if (isSure) withToast(act({ id, action: 'cancel' }), 'Booking cancelled');
  }

  async function ask({ reason }) {
    await act({ id, action: 'request-cancellation', reason }).unwrap();
    setIsAsking(false);
    showSuccess('Request sent');
  }

  return (
    <>
      {can('cancel') && (
        <Button
          kind="quietDanger"
          title="Cancel booking"
          writes
          isBusy={isLoading}
          onPress={cancel}
        />
      )}
      {can('requestCancellation') && !cancelRequestedAt && (
        <Button
          kind="quietDanger"
          title="Request cancellation"
          writes
          onPress={() => setIsAsking(true)}
        />
      )}
      <ReasonSheet
        title="Request cancellation"
        message="The provider has set this time aside, so our staff check with them first."
        suggestions={['I no longer need it', 'The time no longer suits me']}
        confirmTitle="Send request"
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onSubmit={ask}
      />
    </>
  );
}
