// For a tenant who went to their UPI app, and came back to Home.
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatMonth } from '#domain/basics/time.js';
import { upiPaymentEnded } from '../../redux/slices/upiPaymentSlice';
import { showFailure } from '../../services/toasts';
import { Button, ButtonRow } from '../kit';
import { useRecordUpi } from '../tenancies/upi/useRecordUpi';

export const upiQuestionOf = (payment) => ({
  title: `Did you pay ${formatRupees(payment.amount)} by UPI?`,
  detail: `You began paying the rent for ${formatMonth(payment.row.month)}.`,
});

export function UpiAnswers({ payment }) {
  const dispatch = useDispatch();
  const record = useRecordUpi();
  const [isBusy, setIsBusy] = useState(false);
  async function sayPaid() {
    setIsBusy(true);
    await record(payment).catch(showFailure);
    setIsBusy(false);
  }
  return (
    <ButtonRow>
      <Button kind="quiet" isSmall title="Not yet" onPress={() => dispatch(upiPaymentEnded())} />
      <Button
        isSmall
        className="grow"
        title="I paid"
        label={`I paid ${formatRupees(payment.amount)}`}
        writes
        isBusy={isBusy}
        onPress={sayPaid}
      />
    </ButtonRow>
  );
}
