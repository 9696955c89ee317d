import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { MINUTE, SECOND } from '#domain/basics/time.js';
import { isPending } from '#domain/payments/lifecycle.js';
import { useNow } from '../../hooks/useNow';
import { paymentsApi } from '../../redux/api/paymentsApi';

// History, rewards and who did what, which are still mounted on or beneath this screen.
const CHANGED_BY_ITS_END = ['Payment', 'StaffQueue'];

/**
 * The query of one payment, which keeps asking while its charge or refund is under way.
 * @param {'payment' | 'staffPayment'} endpoint
 */
export function useWatchedPayment(endpoint, id) {
  const { useQuery, useQueryState } = paymentsApi.endpoints[endpoint];
  const dispatch = useDispatch();
  const now = useNow();
  const { currentData: payment } = useQueryState(id);
  const isUnderWay = Boolean(payment && (isPending(payment) || payment.isRefunding));

  useEffect(() => {
    if (isUnderWay) return () => void dispatch(paymentsApi.util.invalidateTags(CHANGED_BY_ITS_END));
  }, [isUnderWay, dispatch]);

  const pause = now - new Date(payment?.createdAt) < MINUTE ? SECOND : 5 * SECOND;
  return useQuery(id, { pollingInterval: isUnderWay ? pause : 0 });
}
