import { View } from 'react-native';
import { AmountField, Body, Button, Notice, StepContent } from '../kit';
import { AccountRow } from './AccountRow';
import { CardFields } from './CardFields';

export function CardStep({ payee, form, onFilled }) {
  return (
    <Body footer={<Button title="Review" writes onPress={form.submit(onFilled)} />}>
      <StepContent>
        <View className="rounded-[20px] bg-wash px-4">
          <AccountRow account={payee} />
        </View>
        <AmountField control={form.control} name="amount" label="Amount" isRequired />
        <CardFields control={form.control} />
        <Notice icon="lock">
          Your card is used for this payment only. We keep just its last four digits.
        </Notice>
      </StepContent>
    </Body>
  );
}
