import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { SECOND } from '#domain/basics/time.js';
import { PAYEE_STATUSES, canBePaid } from '#domain/payments/payee-checks.js';
import { payeesApi, usePayeeQuery } from '../../redux/api/payeesApi';
import { Body, Button, EmptyState, Pill } from '../kit';

/** Shows nothing for a payee or payout account that can be paid. */
export const PayeeStatus = ({ payee }) =>
  !canBePaid(payee) && <Pill {...PAYEE_STATUSES[payee.status]} />;

/** A saved payee as it now stands, read again and again while the bank is checking it. */
export function useWatchedPayee(payee) {
  const id = !payee || canBePaid(payee) || payee.isPayoutAccount ? skipToken : payee.id;
  const { currentData: latest = payee } = payeesApi.endpoints.payee.useQueryState(id);
  usePayeeQuery(id, { pollingInterval: latest?.status === 'pending' ? 5 * SECOND : 0 });
  return latest;
}

function newsOf({ status, refusal, isPayoutAccount }) {
  if (status === 'refused') {
    return { icon: 'alert-circle', title: 'The bank refused this payee', message: refusal };
  }
  const message = isPayoutAccount
    ? 'The owner added it lately, and it cannot be paid yet. This can take a few days.'
    : 'This can take from a minute to a few days. The payee is saved, and we will tell you when you can pay.';
  return { icon: 'clock', title: 'The bank is checking this account', message };
}

/** Takes the place of the next step of paying, for a payee who cannot be paid. */
export function PayeeHeldUp({ payee, onCorrect }) {
  const navigation = useNavigation();
  const button =
    payee.status === 'refused'
      ? { title: 'Enter other details', onPress: onCorrect }
      : { title: 'Close', kind: 'secondary', onPress: () => navigation.goBack() };
  return (
    <Body footer={<Button {...button} />}>
      <EmptyState {...newsOf(payee)} />
    </Body>
  );
}
