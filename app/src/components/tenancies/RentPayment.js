import { useState } from 'react';
import { AMOUNT_LIMITS } from '#domain/payments/pricing.js';
import { useRentPayeeQuery, useTenancyQuery } from '../../redux/api/tenanciesApi';
import { EmptyState, FormSkeleton, Screen } from '../kit';
import { Pending, shownData } from '../kit/QueryView';
import { PaymentSteps } from '../payments/PaymentSteps';

function RentSteps({ tenancy, month, amount, payee: { account, isFirstPayment } }) {
  // Held as it was when Pay opened, since the payment itself changes the book.
  const [row] = useState(tenancy.months.find((row) => row.month === month) ?? tenancy.nextDue);
  if (!row?.left) {
    return (
      <Screen title="Pay">
        <EmptyState icon="check" title="Nothing to pay here" message="This rent is already paid." />
      </Screen>
    );
  }
  return (
    <PaymentSteps
      category="rent"
      rent={{ ...row, tenancyId: tenancy.id, address: tenancy.address, isFirstPayment }}
      knownPayee={account}
      amount={amount ?? Math.min(row.left, AMOUNT_LIMITS.max)}
    />
  );
}

/** Pay, filled in for a month of a tenancy: the one given, or else the earliest unpaid. */
export function RentPayment({ tenancyId, month, amount }) {
  const queries = [useTenancyQuery(tenancyId), useRentPayeeQuery(tenancyId)];
  // An offline copy has no timestamp, and may predate a payment or a refund.
  const awaited = queries.find((query) => !shownData(query) || !query.fulfilledTimeStamp);
  if (awaited) {
    return (
      <Screen title="Pay">
        <Pending query={awaited} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  const [tenancy, payee] = queries.map(shownData);
  return <RentSteps {...{ tenancy, payee, month, amount }} />;
}
