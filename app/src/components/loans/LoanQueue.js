import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { LOAN_SHELVES } from '#domain/loans/lifecycle.js';
import { useUser } from '../../hooks/useUser';
import { useLoanQueueInfiniteQuery } from '../../redux/api/loansApi';
import { QueueCard } from '../common/staff/QueueCard';
import { CardsSkeleton, Chips, PagedList } from '../kit';

const EMPTY = {
  waiting: {
    icon: 'check-circle',
    title: 'No loan requests waiting',
    message: 'A request stays here until you record the lender’s response.',
  },
  contacted: {
    icon: 'phone',
    title: 'Nobody has been contacted',
    message: 'Requests that you mark Contacted are kept here, in case the lender declines later.',
  },
  declined: {
    icon: 'x-circle',
    title: 'No declined requests',
    message: 'Requests that you mark Declined are kept here.',
  },
};

function QueuedLoan({ loan }) {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <QueueCard
      id={loan.id}
      icon="bank-outline"
      title={formatRupees(loan.amount)}
      detail={[loan.customerName, CITY_NAMES[loan.cityId]].filter(Boolean).join(', ')}
      since={loan.respondedAt ?? loan.createdAt}
      isOverdue={loan.overdue}
      isOwn={loan.userId === user.id}
      onPress={() => navigation.navigate('StaffLoan', { id: loan.id })}
    />
  );
}

export function LoanQueue({ cityId }) {
  const [shelf, setShelf] = useState('waiting');
  return (
    <>
      <View className="px-4 pb-1">
        <Chips
          label="Loan requests to show"
          options={LOAN_SHELVES}
          value={shelf}
          onChange={setShelf}
        />
      </View>
      <PagedList
        query={useLoanQueueInfiniteQuery({ cityId, shelf })}
        skeleton={<CardsSkeleton />}
        empty={EMPTY[shelf]}
        renderItem={({ item }) => <QueuedLoan loan={item} />}
      />
    </>
  );
}
