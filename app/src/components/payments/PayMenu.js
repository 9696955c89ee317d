import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { PAYMENT_CATEGORIES } from '#domain/payments/categories.js';
import { CASHBACK_PERCENT, FEE_PERCENT } from '#domain/payments/pricing.js';
import { useCashbackBalance } from '../../redux/api/paymentsApi';
import { Body, HeaderButton, Row, Tiles } from '../kit';
import { CATEGORY_LOOKS } from './categoryLooks';
import { PayFrame } from './PayFrame';
import { SavedPayees } from './SavedPayees';

const TILES = Object.entries(PAYMENT_CATEGORIES).map(([key, title]) => ({
  key,
  title,
  ...CATEGORY_LOOKS[key],
}));

export function PayMenu() {
  const navigation = useNavigation();
  const balance = useCashbackBalance();
  const history = (
    <HeaderButton icon="clock" title="History" onPress={() => navigation.navigate('Payments')} />
  );
  return (
    <PayFrame title="Pay by credit card" actions={history}>
      <Body>
        <Tiles
          label="What to pay"
          tiles={TILES}
          writes
          onPress={(category) => navigation.push('Pay', { category })}
        />
        <View className="rounded-[20px] bg-wash px-4">
          <Row
            icon="gift"
            color="forest"
            title={balance > 0 ? `Rewards: ${formatRupees(balance)}` : 'Rewards'}
            detail={`${FEE_PERCENT}% card fee, ${CASHBACK_PERCENT}% cashback`}
            onPress={() => navigation.navigate('Rewards')}
          />
        </View>
        <SavedPayees />
      </Body>
    </PayFrame>
  );
}
