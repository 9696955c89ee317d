import { useNavigation } from '@react-navigation/native';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { useUser } from '../../hooks/useUser';
import { useLoanQueueInfiniteQuery } from '../../redux/api/loansApi';
import { CardsSkeleton, PagedList } from '../kit';
import { QueueCard } from '../shared/staff/QueueCard';

const EMPTY = {
  icon: 'check-circle',
  title: 'No loan requests waiting',
  message: 'A request stays here until you record the lender’s response.',
};

export function LoanQueue({ cityId }) {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <PagedList
      query={useLoanQueueInfiniteQuery({ cityId })}
      skeleton={<CardsSkeleton />}
      empty={EMPTY}
      renderItem={({ item: loan }) => (
        <QueueCard
          icon="bank-outline"
          title={formatRupees(loan.amount)}
          detail={[loan.customerName, CITY_NAMES[loan.cityId]].filter(Boolean).join(', ')}
          since={loan.createdAt}
          isOverdue={loan.overdue}
          isOwn={loan.userId === user.id}
          onPress={() => navigation.navigate('StaffLoan', { id: loan.id })}
        />
      )}
    />
  );
}
