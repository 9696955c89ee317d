import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { GetHelp } from '../../components/common/GetHelp';
import { Body, QueryView, Screen } from '../../components/kit';
import { PaymentDetails } from '../../components/payments/PaymentDetails';
import { ReceiptActions } from '../../components/payments/ReceiptActions';
import { useWatchedPayment } from '../../components/payments/useWatchedPayment';
import { outcomeSeen } from '../../redux/slices/paymentAttemptSlice';

export function ReceiptScreen({ route }) {
  const query = useWatchedPayment('payment', route.params.id);
  const dispatch = useDispatch();
  const { id, status } = query.currentData ?? {};

  useEffect(() => {
    if (id && status !== 'initiated') dispatch(outcomeSeen(id));
  }, [id, status, dispatch]);

  return (
    <Screen title="Receipt">
      <QueryView query={query}>
        {(payment) => (
          <Body footer={<ReceiptActions payment={payment} />}>
            <PaymentDetails payment={payment} />
            <GetHelp about="payment" id={payment.id} />
          </Body>
        )}
      </QueryView>
    </Screen>
  );
}
