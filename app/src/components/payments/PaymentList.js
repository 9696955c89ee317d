import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { paymentsApi } from '../../redux/api/paymentsApi';
import { PagedList } from '../kit';
import { PaymentRow } from './PaymentRow';

/** Payments that open their receipts. Takes PagedList's props. */
export function PaymentList(listProps) {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  function open(payment) {
    // A row holds the whole payment, so its receipt shows at once, and offline too.
    dispatch(
      paymentsApi.util.upsertQueryEntries([
        { endpointName: 'payment', arg: payment.id, value: payment },
      ]),
    );
    navigation.navigate('Receipt', { id: payment.id });
  }

  return (
    <PagedList
      {...listProps}
      renderItem={({ item }) => (
        <PaymentRow payment={item} className="px-4 py-3" onPress={() => open(item)} />
      )}
    />
  );
}
