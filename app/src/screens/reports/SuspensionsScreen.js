import { View } from 'react-native';
import { formatPhone } from '#domain/accounts/accounts.js';
import { formatDay } from '#domain/basics/time.js';
import {
  Avatar,
  Button,
  Card,
  CardsSkeleton,
  Fact,
  PagedList,
  Row,
  Screen,
  useConfirm,
} from '../../components/kit';
import { useLiftSuspensionMutation, useSuspensionsInfiniteQuery } from '../../redux/api/reportsApi';
import { withToast } from '../../services/toasts';

const EMPTY = {
  icon: 'user-check',
  title: 'Nobody is suspended',
  message: 'An account that is suspended stays here until the suspension is lifted.',
};

function Suspension({ suspension: { userId, userName, userPhone, reason, createdAt } }) {
  const confirm = useConfirm();
  const [liftSuspension, { isLoading }] = useLiftSuspensionMutation();

  async function lift() {
    const isSure = await confirm({
      title: 'Lift this suspension?',
      message:
        'They can sign in again and reopen their listings. A reported one comes back to you for verification first.',
      confirmTitle: 'Yes, lift it',
    });
    if (isSure) await withToast(liftSuspension(userId), 'Suspension lifted');
  }

  return (
    <Card isOutlined className="mx-4 my-1.5">
      <View className="-my-3">
        <Row
          leading={<Avatar name={userName} />}
          title={userName ?? 'Unnamed account'}
          detail={userPhone ? formatPhone(userPhone) : 'Its number has a new holder'}
        />
      </View>
      <Fact label="Since" value={formatDay(createdAt)} />
      <Fact label="Reason" value={reason} />
      <Button
        kind="secondary"
        isSmall
        title="Lift suspension"
        writes
        isBusy={isLoading}
        onPress={lift}
      />
    </Card>
  );
}

export function SuspensionsScreen() {
  return (
    <Screen title="Suspended accounts">
      <PagedList
        query={useSuspensionsInfiniteQuery()}
        skeleton={<CardsSkeleton />}
        empty={EMPTY}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <Suspension suspension={item} />}
      />
    </Screen>
  );
}
