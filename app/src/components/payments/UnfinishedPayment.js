import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatInstant } from '#domain/basics/time.js';
import { useNow } from '../../hooks/useNow';
import { usePaymentQuery } from '../../redux/api/paymentsApi';
import { selectAttempt } from '../../redux/slices/paymentAttemptSlice';
import { Avatar, Row } from '../kit';

function Reminder({ id }) {
  const navigation = useNavigation();
  const now = useNow();
  const { action, amount } = usePaymentQuery(id).currentData ?? {};
  if (!action || new Date(action.expiresAt) <= now) return null;
  return (
    <View className="rounded-[20px] border border-line px-4">
      <Row
        leading={<Avatar icon="credit-card" size={44} />}
        title={`Finish paying ${formatRupees(amount)}`}
        detail={`You have until ${formatInstant(action.expiresAt)}.`}
        onPress={() => navigation.navigate('Receipt', { id })}
      />
    </View>
  );
}

/** A phone may close the app while its payer is at the bank's page, and it then starts at Home. */
export function UnfinishedPayment() {
  const id = useSelector((state) => selectAttempt(state).paymentId);
  return id ? <Reminder id={id} /> : null;
}
