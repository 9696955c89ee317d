import { canMove } from '#domain/basics/lifecycle.js';
import { BOOKING_LIFECYCLE } from '#domain/bookings/lifecycle.js';
import { useActOnBookingMutation } from '../../redux/api/bookingsApi';
import { showSuccess, withToast } from '../../services/toasts';
import { useDecisionSheets } from '../common/useDecisionSheets';
import { ReasonSheet, Button, useConfirm } from '../kit';
import { changedQuestion } from './changedQuestion';

/** Cancels freely until the booking is confirmed, and asks staff after that. */
export function CancelBooking({ booking }) {
  const { id, status, version, cancelRequestedAt } = booking;
  const confirm = useConfirm();
  const [act, { isLoading }] = useActOnBookingMutation();
  const { opens, sheetProps } = useDecisionSheets({
    version,
    ifChanged: changedQuestion(booking),
    decide: ask,
  });
  const can = (move) => canMove(BOOKING_LIFECYCLE, status, move, 'customer');

  async function cancel() {
    const isSure = await confirm({
      title: 'Cancel this booking?',
      message: 'It is not confirmed yet, so cancelling is free.',
      confirmTitle: 'Yes, cancel it',
      cancelTitle: 'Keep it',
      isDestructive: true,
    });
    if (isSure) withToast(act({ id, action: 'cancel', version }), 'Booking cancelled');
  }

  async function ask(action, values) {
    await act({ id, action, ...values }).unwrap();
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
          onPress={opens('request-cancellation')}
        />
      )}
      <ReasonSheet
        title="Request cancellation"
        message="The provider has set this time aside, so our staff check with them first."
        suggestions={['I no longer need it', 'The time no longer suits me']}
        confirmTitle="Send request"
        {...sheetProps('request-cancellation')}
      />
    </>
  );
}
