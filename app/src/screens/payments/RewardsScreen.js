import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDay } from '#domain/basics/time.js';
import { CASHBACK_CAP, CASHBACK_PERCENT } from '#domain/payments/pricing.js';
import {
  Avatar,
  Bone,
  Figure,
  Notice,
  PagedList,
  Row,
  Screen,
  Skeleton,
  Text,
} from '../../components/kit';
import { useCashbackBalance, useRewardsInfiniteQuery } from '../../redux/api/paymentsApi';

const KINDS = {
  earn: { icon: 'gift', title: 'Cashback earned' },
  spend: { icon: 'tag', title: 'Used on a card fee' },
  restore: { icon: 'rotate-ccw', title: 'Given back' },
  reverse: { icon: 'corner-up-left', title: 'Reversed on refund' },
};

const RULE = `Earn ${CASHBACK_PERCENT}% of every payment, up to ${formatRupees(CASHBACK_CAP)} each time. Spend it on the card fee of your next one.`;

const SKELETON = (
  <>
    <Bone className="m-4 h-44 rounded-[25px]" />
    <Skeleton />
  </>
);

function Balance() {
  const balance = useCashbackBalance();
  if (balance === undefined) return null;
  return (
    <View className="gap-3 p-4">
      <View className="items-center gap-1 rounded-[25px] bg-mint px-6 py-7">
        <Text variant="label" color="forest" className="text-center">
          Cashback balance
        </Text>
        <Figure color="pine">{formatRupees(balance)}</Figure>
        <Text color="label" className="mt-1 text-center">
          {RULE}
        </Text>
      </View>
      {balance < 0 && (
        <Notice>
          A refund took back cashback that you had spent. New cashback makes up for it first.
        </Notice>
      )}
    </View>
  );
}

function Entry({ entry: { kind, points, createdAt }, onPress }) {
  const change = (
    <Text variant="row" weight="semibold" color={points > 0 ? 'good' : 'ink'}>
      {`${points > 0 ? '+' : ''}${formatRupees(points)}`}
    </Text>
  );
  return (
    <View className="px-4">
      <Row
        leading={<Avatar icon={KINDS[kind].icon} />}
        title={KINDS[kind].title}
        detail={formatDay(createdAt)}
        trailing={change}
        onPress={onPress}
      />
    </View>
  );
}

export function RewardsScreen({ navigation }) {
  return (
    <Screen title="Rewards">
      <PagedList
        query={useRewardsInfiniteQuery()}
        header={<Balance />}
        skeleton={SKELETON}
        renderItem={({ item }) => (
          <Entry
            entry={item}
            onPress={() => navigation.navigate('Receipt', { id: item.paymentId })}
          />
        )}
        empty={{
          icon: 'gift',
          title: 'No cashback yet',
          message: 'It arrives as soon as a payment goes through.',
          action: { title: 'Make a payment', writes: true, onPress: () => navigation.push('Pay') },
        }}
      />
    </Screen>
  );
}
