import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { usePayMutation } from '../../redux/api/paymentsApi';
import {
  attemptAnswered,
  attemptTookNothing,
  openAttempt,
  selectAttempt,
} from '../../redux/slices/paymentAttemptSlice';
import { haptics } from '../../services/haptics';
import { useConfirm } from '../kit';

const mayHavePaid = ({ status, code }) =>
  (status === null || status >= 500) && code !== 'payments_unavailable';

const duplicateQuestion = ({ message }) => ({
  title: 'Pay a second time?',
  message: `${message} This would be a separate payment.`,
  confirmTitle: 'Yes, pay again',
  cancelTitle: 'Don’t pay',
});

/**
 * Sends a reviewed payment. `sent` is its request, key included, for as long as this screen answers
 * for it, and `retry` sends that very request. After `letGo`, PayFrame shows what became of it.
 */
export function usePayAttempt({ onAnswered, onRefused }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const oneAtATime = useOneAtATime();
  const [post] = usePayMutation();
  const [latest, setLatest] = useState(null);
  const [isSending, setIsSending] = useState(false);
  const { key, paymentId, missed: lastMissed } = useSelector(selectAttempt);
  // A payment on a screen above this one makes the store forget, while this review still stands.
  const [missed, setMissed] = useState(lastMissed);
  if (lastMissed && lastMissed !== missed) setMissed(lastMissed);
  const sent = key && latest?.key === key ? latest : null;
  const letGo = () => setLatest(null);

  async function send(request, { isRetry }) {
    setLatest(request);
    if (!isRetry) await dispatch(openAttempt(request));
    const { data: payment, error } = await post(request);
    // Someone who has left meanwhile meets this attempt again when they come back.
    if (!navigation.isFocused() || (error && mayHavePaid(error))) return undefined;
    if (payment) {
      dispatch(attemptAnswered({ key: request.key, paymentId: payment.id }));
      if (!payment.action) haptics[payment.status === 'failed' ? 'failure' : 'success']();
      return onAnswered(payment);
    }
    if (error.code !== 'duplicate_payment') onRefused(error);
    else if (await confirm(duplicateQuestion(error))) {
      return send({ ...request, confirmDuplicate: true }, { isRetry });
    }
    // That a retry was refused says nothing of the try before it.
    if (!isRetry) dispatch(attemptTookNothing(request.key));
    return letGo();
  }

  const start = (request, options) =>
    oneAtATime(() => {
      setIsSending(true);
      return send(request, options).finally(() => setIsSending(false));
    });

  return {
    sent,
    missed,
    // Review stays under the finger while the receipt slides over it.
    isPaying: isSending || Boolean(sent && paymentId),
    isUnanswered: Boolean(sent) && !isSending && !paymentId,
    pay: (reviewed) => start({ ...reviewed, key: nanoid() }, { isRetry: false }),
    retry: () => start(sent, { isRetry: true }),
    letGo,
  };
}
