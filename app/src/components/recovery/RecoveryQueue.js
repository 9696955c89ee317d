import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RECOVERY_LIFECYCLE } from '#domain/recovery/rules.js';
import { useRecoveryQueueInfiniteQuery } from '../../redux/api/recoveryApi';
import { QueueCard } from '../common/staff/QueueCard';
import { CardsSkeleton, PagedList, Pill, Row } from '../kit';
import { accountTitle, claimOf } from './wording';

const EMPTY = {
  icon: 'key',
  title: 'Nobody is locked out',
  message: 'Someone who cannot prove that a long-unused account is theirs arrives here.',
};

export function RecoveryQueue({ cityId }) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useRecoveryQueueInfiniteQuery({ cityId })}
      skeleton={<CardsSkeleton />}
      empty={EMPTY}
      header={
        <View className="px-4">
          <Row
            icon="search"
            title="Look up a number"
            onPress={() => navigation.navigate('StaffNumber')}
          />
        </View>
      }
      renderItem={({ item: recovery }) => (
        <QueueCard
          id={recovery.id}
          icon="key"
          title={accountTitle(recovery.account)}
          detail={claimOf(recovery)}
          since={recovery.createdAt}
          isOverdue={recovery.overdue}
          onPress={() => navigation.navigate('Recovery', { id: recovery.id })}
        >
          <Pill {...RECOVERY_LIFECYCLE.states[recovery.status]} />
        </QueueCard>
      )}
    />
  );
}
