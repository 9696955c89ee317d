import { skipToken } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';
import { usePaymentQuery } from '../../redux/api/paymentsApi';
import { selectAttempt } from '../../redux/slices/paymentAttemptSlice';

/** A phone may close the app while its payer is at the bank's page, and it then starts at Home. */
export function useUnfinishedPayment(now) {
  const id = useSelector((state) => selectAttempt(state).paymentId);
  const { action, amount } = usePaymentQuery(id ?? skipToken).currentData ?? {};
  if (!id || !action || new Date(action.expiresAt) <= now) return [];
  return [{ kind: 'unfinished_payment', id, amount, expiresAt: action.expiresAt }];
}
