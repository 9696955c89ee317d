import { View } from 'react-native';
import { Screen, Section } from '../../components/kit';
import { PaymentList } from '../../components/payments/PaymentList';
import { PayoutAccountCard } from '../../components/payments/PayoutAccountCard';
import { UpiIdCard } from '../../components/payments/UpiIdCard';
import { useReceivedInfiniteQuery } from '../../redux/api/paymentsApi';

export function PayoutsScreen() {
  return (
    <Screen title="Get paid">
      <PaymentList
        query={useReceivedInfiniteQuery()}
        header={
          <View className="gap-6 px-4 pb-1 pt-4">
            <PayoutAccountCard />
            <UpiIdCard />
            <Section title="Received" />
          </View>
        }
        empty={{
          icon: 'download',
          title: 'Nothing received yet',
          message: 'Payments to your payout account appear here.',
        }}
      />
    </Screen>
  );
}
