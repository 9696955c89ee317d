import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { FEE_PERCENT, amountField, priceOf, totalOf } from '#domain/payments/pricing.js';
import { AmountField, Body, Button, Notice, StepContent } from '../kit';
import { AccountRow } from './AccountRow';
import { CardFields } from './CardFields';

function Fee({ control }) {
  const { data: amount } = amountField.safeParse(useWatch({ control, name: 'amount' }));
  const price = amount && priceOf(amount);
  return (
    <Notice icon="percent">
      {price
        ? `The ${FEE_PERCENT}% card fee is ${formatRupees(price.fee)}, so your card pays ${formatRupees(totalOf(price))}.`
        : `A card fee of ${FEE_PERCENT}% is added to the amount.`}
    </Notice>
  );
}

/** @param {{ asksForCard: boolean }} props False when the card is typed on the provider's page. */
export function CardStep({ payee, form, asksForCard, onFilled }) {
  return (
    <Body footer={<Button title="Review" writes onPress={form.submit(onFilled)} />}>
      <StepContent>
        <View className="rounded-[20px] bg-wash px-4">
          <AccountRow account={payee} />
        </View>
        <AmountField control={form.control} name="amount" label="Amount" isRequired />
        <Fee control={form.control} />
        {asksForCard && <CardFields control={form.control} />}
        <Notice icon="lock">
          {asksForCard
            ? 'Your card is used for this payment only. We keep just its last four digits.'
            : 'After the review, you type your credit card on the payment provider’s own page. We never see its number.'}
        </Notice>
      </StepContent>
    </Body>
  );
}
