import { useNavigation } from '@react-navigation/native';
import { PAID_STATUSES } from '#domain/payments/lifecycle.js';
import { receiptFileName } from '#domain/payments/receipt.js';
import { useShareFile } from '../../hooks/useShareFile';
import { Button } from '../kit';
import { ContinueButton } from './ContinueButton';

/** Pay's params for a fresh payment like this one, if its payee can still be paid. */
function paramsToRepeat({ direction, status, tenancyId, month, ...payment }) {
  const { category, amount, payeeId, isPayeeSaved, listingId } = payment;
  if (direction !== 'sent') return null;
  if (tenancyId)
    return { tenancyId, ...(status !== 'settled' && { month, amount: String(amount) }) };
  if (!(isPayeeSaved || listingId)) return null;
  return {
    category,
    amount: String(amount),
    ...(isPayeeSaved && { payeeId }),
    ...(listingId && { listingId }),
  };
}

export function ReceiptActions({ payment }) {
  const navigation = useNavigation();
  const [share, isSharing] = useShareFile();
  const params = paramsToRepeat(payment);
  const repeat = () => navigation.replace('Pay', params);

  if (payment.action) return <ContinueButton payment={payment} />;
  if (payment.status === 'failed' && params)
    return <Button title="Try again" writes onPress={repeat} />;
  if (!PAID_STATUSES.includes(payment.status)) {
    return <Button kind="quiet" title="Close" onPress={() => navigation.goBack()} />;
  }
  const file = {
    url: `/payments/${payment.id}/receipt`,
    name: receiptFileName(payment),
    type: 'application/pdf',
  };
  return (
    <>
      <Button
        title="Share receipt"
        icon="share"
        writes
        isBusy={isSharing}
        onPress={() => share(file)}
      />
      {params && <Button kind="quiet" isSmall title="Pay again" writes onPress={repeat} />}
    </>
  );
}
