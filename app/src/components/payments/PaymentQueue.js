import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { PAYMENT_LIFECYCLE } from '#domain/payments/lifecycle.js';
import { nameOrDeleted } from '#domain/payments/receipt.js';
import { useStaffPaymentsInfiniteQuery } from '../../redux/api/paymentsApi';
import { CardsSkeleton, IconButton, Input, PagedList, Pill } from '../kit';
import { QueueCard } from '../shared/staff/QueueCard';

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
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const query = useStaffPaymentsInfiniteQuery(search ? { search } : { cityId });
  const find = () => setSearch(typed.trim());

  function type(text) {
    setTyped(text);
    if (!text) setSearch('');
  }

  return (
    <>
      <View className="px-4 py-2">
        <Input
          label="Find a payment"
          placeholder="Mobile, ID or reference"
          value={typed}
          onChangeText={type}
          onSubmitEditing={find}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          suffix={
            <IconButton icon="search" label="Search payments" className="-mr-2" onPress={find} />
          }
        />
      </View>
      <PagedList
        query={query}
        skeleton={<CardsSkeleton />}
        empty={search ? NONE_FOUND : NONE_WAITING}
        renderItem={({ item }) => <QueuedPayment payment={item} />}
      />
    </>
  );
}
