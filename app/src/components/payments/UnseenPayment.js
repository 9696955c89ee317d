import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useDispatch, useSelector } from 'react-redux';
import { useAttemptedPaymentQuery } from '../../redux/api/paymentsApi';
import { attemptSeen, selectAttemptKey } from '../../redux/slices/paymentAttemptSlice';
import { Card, Text } from '../kit';
import { PaymentRow } from './PaymentRow';

/** A payment that reached the server though its answer never reached the user, as after a restart. */
export function UnseenPayment() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const key = useSelector(selectAttemptKey);
  const { currentData: payment } = useAttemptedPaymentQuery(key ?? skipToken);
  if (!key || !payment) return null;

  function open() {
    dispatch(attemptSeen(key));
    navigation.navigate('Receipt', { id: payment.id });
  }

  return (
    <Card>
      <Text variant="label">Before you pay, check your last payment</Text>
      <PaymentRow payment={payment} onPress={open} />
    </Card>
  );
}
