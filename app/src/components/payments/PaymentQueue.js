import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatRupees } from '#domain/basics/rupees.js';
import { PAYMENT_LIFECYCLE } from '#domain/payments/lifecycle.js';
import { nameOrDeleted } from '#domain/payments/receipt.js';
import { useStaffPaymentsInfiniteQuery } from '../../redux/api/paymentsApi';
import { QueueCard } from '../common/staff/QueueCard';
import { QueueSearch } from '../common/staff/QueueSearch';
import { CardsSkeleton, PagedList, Pill } from '../kit';

const NONE_WAITING = {
  icon: 'check-circle',
  title: 'No payment is stuck',
  message: 'One that the gateway leaves unanswered appears here. Search to find any other.',
};
const NONE_FOUND = {
  icon: 'search',
  title: 'No payment found',
  message: 'Enter the payer’s mobile number, or the whole payment ID or gateway reference.',
};

function QueuedPayment({ payment }) {
  const navigation = useNavigation();
  return (
    <QueueCard
      id={payment.id}
      icon="credit-card"
      title={formatRupees(payment.amount)}
      detail={`${nameOrDeleted(payment.payerName)} to ${nameOrDeleted(payment.payee?.name)}`}
      since={payment.waitingSince ?? payment.createdAt}
      isOverdue={payment.overdue}
      isOwn={payment.isOwn}
      onPress={() => navigation.navigate('StaffPayment', { id: payment.id })}
    >
      <Pill {...PAYMENT_LIFECYCLE.states[payment.status]} />
      {payment.isRefunding && <Pill tone="waiting" label="Refunding" />}
    </QueueCard>
  );
}

/** Payments that have been pending too long, or those that a search finds. */
export function PaymentQueue({ cityId }) {
  const [search, setSearch] = useState('');
  const query = useStaffPaymentsInfiniteQuery(search ? { search } : { cityId });

  return (
    <>
      <QueueSearch
        label="Find a payment"
        buttonLabel="Search payments"
        placeholder="Mobile, ID or reference"
        onSearch={setSearch}
      />
      <PagedList
        query={query}
        skeleton={<CardsSkeleton />}
        empty={search ? NONE_FOUND : NONE_WAITING}
        renderItem={({ item }) => <QueuedPayment payment={item} />}
      />
    </>
  );
}
