import { useWatch } from 'react-hook-form';
import { formatRupees } from '#domain/basics/rupees.js';
import { networkOf } from '#domain/payments/card.js';
import { priceOf, spendableCashback, totalOf } from '#domain/payments/pricing.js';
import { describeCard, payeeLines } from '#domain/payments/receipt.js';
import { useCashbackBalance } from '../../redux/api/paymentsApi';
import { Body, Button, Card, CheckboxField, Fact, Notice, StepContent } from '../kit';
import { BigAmount } from './BigAmount';
import { Lines } from './Lines';
import { PriceCard } from './PriceCard';
import { TokenWarning } from './TokenWarning';

function PayButton({ attempt: { isPaying, isUnanswered }, total, onPress }) {
  const title = isUnanswered ? 'Retry' : `Pay ${formatRupees(total)}`;
  return (
    <>
      {isUnanswered && (
        <Notice tone="waiting" icon="clock" title="We have not heard back">
          This may have gone through. Retry finds out, and cannot charge you twice.
        </Notice>
      )}
      <Button
        title={isPaying ? 'Paying…' : title}
        icon="lock"
        writes
        isBusy={isPaying}
        onPress={onPress}
      />
    </>
  );
}

export function ReviewStep({ category, payee, listing, request, control, attempt }) {
  const { amount, card, month } = request;
  const balance = useCashbackBalance() ?? 0;
  const spendable = spendableCashback(amount, balance);
  const cashbackUsed = useWatch({ control, name: 'usesCashback' }) ? spendable : 0;
  const price = priceOf(amount, cashbackUsed);
  const pay = () => attempt.pay({ ...request, cashbackUsed });

  return (
    <Body footer={<PayButton attempt={attempt} total={totalOf(price)} onPress={pay} />}>
      <StepContent>
        <BigAmount amount={amount} />
        <Card isOutlined>
          <Lines lines={payeeLines({ category, payee, month, listingTitle: listing?.title })} />
          <Fact label="Card" value={describeCard(networkOf(card.number), card.number.slice(-4))} />
        </Card>
        {spendable > 0 && (
          <CheckboxField
            control={control}
            name="usesCashback"
            label="Use cashback"
            hint={`Pays ${formatRupees(spendable)} of the fee from your balance of ${formatRupees(balance)}`}
          />
        )}
        <PriceCard price={price} />
        <TokenWarning category={category} />
      </StepContent>
    </Body>
  );
}
