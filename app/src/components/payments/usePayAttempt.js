import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { paymentsApi, usePayMutation } from '../../redux/api/paymentsApi';
import { attemptSeen } from '../../redux/slices/paymentAttemptSlice';
import { haptics } from '../../services/haptics';
import { showNews } from '../../services/toasts';
import { useConfirm } from '../kit';

// Without it, someone who meant to pay a second time would take the old receipt for a new one.
const EARLIER_TRY = 'This is your earlier payment. Nothing new was charged.';

const mayHavePaid = ({ status, code }) =>
  (status === null || status >= 500) && code !== 'payments_unavailable';

/**
 * Sends a reviewed payment, always under the one key, so that pressing again cannot pay twice.
 * `isUnanswered` means that the last try may or may not have reached the server.
 */
export function usePayAttempt(key, { onAnswered, onRefused }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [send, { isLoading }] = usePayMutation();
  const { currentData: earlier } = paymentsApi.endpoints.attemptedPayment.useQueryState(key);
  const [isUnanswered, setIsUnanswered] = useState(false);
  const oneAtATime = useOneAtATime();

  async function attempt(request) {
    const { data: payment, error } = await send({ key, ...request });
    // Someone who has left meanwhile meets this attempt again when they come back.
    if (!navigation.isFocused()) return setIsUnanswered(true);
    setIsUnanswered(Boolean(error && mayHavePaid(error)));
    if (payment) {
      dispatch(attemptSeen(key));
      haptics[payment.status === 'failed' ? 'failure' : 'success']();
      if (earlier) showNews(EARLIER_TRY);
      onAnswered(payment);
    } else if (error.code === 'duplicate_payment') {
      const isMeant = await confirm({
        title: 'Pay a second time?',
        message: `${error.message} This would be a separate payment.`,
        confirmTitle: 'Yes, pay again',
        cancelTitle: 'Don’t pay',
      });
      if (isMeant) await attempt({ ...request, confirmDuplicate: true });
    } else if (!mayHavePaid(error)) {
      onRefused(error);
    }
  }

  const pay = (request) => oneAtATime(() => attempt(request));

  return { pay, isPaying: isLoading, isUnanswered };
}
