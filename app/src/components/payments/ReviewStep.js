import { useWatch } from 'react-hook-form';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatInstant } from '#domain/basics/time.js';
import { networkOf } from '#domain/payments/card.js';
import { priceOf, spendableCashback, totalOf } from '#domain/payments/pricing.js';
import { describeCard, payeeLines } from '#domain/payments/receipt.js';
import { useCashbackBalance } from '../../redux/api/paymentsApi';
import { Body, Button, Card, CheckboxField, Fact, Notice, StepContent } from '../kit';
import { BigAmount } from './BigAmount';
import { Lines } from './Lines';
import { PriceCard } from './PriceCard';
import { TokenWarning } from './TokenWarning';

function PayButton({ attempt: { isPaying, isUnanswered, missed, retry }, total, onPay }) {
  const title = isUnanswered ? 'Retry' : `Pay ${formatRupees(total)}`;
  return (
    <>
      {isUnanswered && (
        <Notice tone="waiting" icon="clock" title="We have not heard back">
          This may have gone through. Retry finds out, and cannot charge you twice.
        </Notice>
      )}
      {missed && !isUnanswered && (
        <Notice tone="waiting" title="This is a new payment">
          {`It is separate from the ${formatRupees(missed.amount)} that you sent on ${formatInstant(missed.createdAt)}.`}
        </Notice>
      )}
      <Button
        title={isPaying ? 'Paying…' : title}
        icon="lock"
        writes
        isBusy={isPaying}
        onPress={isUnanswered ? retry : onPay}
      />
    </>
  );
}

export function ReviewStep({ category, payee, listing, rent, request, control, attempt }) {
  const { amount, card, month } = request;
  const balance = useCashbackBalance() ?? 0;
  const spendable = spendableCashback(amount, balance);
  const usesCashback = useWatch({ control, name: 'usesCashback' });
  // A payment that went through unheard has already spent the balance.
  const cashbackUsed = attempt.sent?.cashbackUsed ?? (usesCashback ? spendable : 0);
  const price = priceOf(amount, cashbackUsed);
  const pay = () => attempt.pay({ ...request, cashbackUsed });

  return (
    <Body footer={<PayButton attempt={attempt} total={totalOf(price)} onPay={pay} />}>
      <StepContent>
        <BigAmount amount={amount} />
        <Card isOutlined>
          <Lines
            lines={payeeLines({
              category,
              payee,
              month,
              listingTitle: listing?.title,
              address: rent?.address,
            })}
          />
          <Fact
            label="Card"
            value={
              card
                ? describeCard(networkOf(card.number), card.number.slice(-4))
                : 'Typed on the next page'
            }
          />
        </Card>
        {spendable > 0 && !attempt.sent && (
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
