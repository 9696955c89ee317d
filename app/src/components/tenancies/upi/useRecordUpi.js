import { useDispatch } from 'react-redux';
import { monthToName } from '#domain/tenancies/book.js';
import { useActOnTenancyMutation } from '../../../redux/api/tenanciesApi';
import { upiPaymentEnded } from '../../../redux/slices/upiPaymentSlice';
import { showSuccess } from '../../../services/toasts';

/** Gives a function that records a UPI payment once for its `key`, and rejects if it cannot. */
export function useRecordUpi() {
  const dispatch = useDispatch();
  const [act] = useActOnTenancyMutation();
  return async function record({ key, tenancyId, row, amount, date, note }) {
    const month = monthToName(row, { amount, date }, date);
    const data = { kind: 'outside', mode: 'upi', month, amount, date, note };
    await act({ id: tenancyId, path: 'entries', key, data }).unwrap();
    dispatch(upiPaymentEnded());
    showSuccess('Recorded. Your landlord is asked to confirm it.');
  };
}
