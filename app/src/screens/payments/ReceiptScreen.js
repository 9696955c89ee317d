import { Body, QueryView, Screen } from '../../components/kit';
import { PaymentDetails } from '../../components/payments/PaymentDetails';
import { ReceiptActions } from '../../components/payments/ReceiptActions';
import { useWatchedPayment } from '../../components/payments/useWatchedPayment';

export function ReceiptScreen({ route }) {
  const query = useWatchedPayment('payment', route.params.id);
  return (
    <Screen title="Receipt">
      <QueryView query={query}>
        {(payment) => (
          <Body footer={<ReceiptActions payment={payment} />}>
            <PaymentDetails payment={payment} />
          </Body>
        )}
      </QueryView>
    </Screen>
  );
}
