import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { cardAmountFor } from '#domain/tenancies/book.js';
import { useRentPayeeQuery, useTenancyQuery } from '../../redux/api/tenanciesApi';
import { selectAttempt } from '../../redux/slices/paymentAttemptSlice';
import { shownData } from '../kit/QueryView';
import { NothingToPay, PayPending } from '../payments/PayFrame';
import { PaymentSteps } from '../payments/PaymentSteps';

function RentSteps({ tenancy, month, amount, payee: { account, isFirstPayment } }) {
  const navigation = useNavigation();
  const inBook = tenancy.months.find((row) => row.month === month) ?? tenancy.nextDue;
  const isSent = Boolean(useSelector(selectAttempt).key);
  // A payment changes the book, so the row is held until the payer has seen its outcome.
  const [row, setRow] = useState(inBook);
  if (!isSent && row !== inBook) setRow(inBook);
  if (row?.state === 'processing')
    return (
      <NothingToPay
        icon="clock"
        message="A card payment for this rent is still under way."
        action={{ title: 'Payment history', onPress: () => navigation.navigate('Payments') }}
      />
    );
  if (!row?.left) return <NothingToPay icon="check" message="This rent is already paid." />;
  return (
    <PaymentSteps
      key={`${row.month} ${row.left}`}
      category="rent"
      rent={{ ...row, tenancyId: tenancy.id, address: tenancy.address, isFirstPayment }}
      knownPayee={account}
      amount={amount ?? cardAmountFor(row)}
    />
  );
}

/** Pay, filled in for a month of a tenancy: the one given, or else the earliest unpaid. */
export function RentPayment({ tenancyId, month, amount }) {
  const queries = [useTenancyQuery(tenancyId), useRentPayeeQuery(tenancyId)];
  // An offline copy has no timestamp, and may predate a payment or a refund.
  const awaited = queries.find((query) => !shownData(query) || !query.fulfilledTimeStamp);
  if (awaited) return <PayPending query={awaited} />;
  const [tenancy, payee] = queries.map(shownData);
  return <RentSteps {...{ tenancy, payee, month, amount }} />;
}
