import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { USUAL_TERMS, emiTermsSchema, repaymentOf } from '#domain/loans/emi.js';
import { loanSchema } from '#domain/loans/input.js';
import { Card, Fact, FieldPair, Section, Text, TextField } from '../kit';

function Repayment({ amount, income, terms }) {
  const { emi, interest, total } = repaymentOf({ amount, ...terms });
  return (
    <Card isOutlined>
      <View>
        <Text variant="price">{`${formatRupees(emi)} a month`}</Text>
        {income !== undefined && (
          <Text color="muted">{`${Math.round((100 * emi) / income)}% of your monthly income`}</Text>
        )}
      </View>
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        <View className="bg-brand" style={{ flexGrow: amount }} />
        <View className="bg-waiting" style={{ flexGrow: interest }} />
      </View>
      <Fact label="Borrowed" value={formatRupees(amount)} color="brand" />
      <Fact label="Interest" value={formatRupees(interest)} color="waiting" />
      <Fact isTotal label="Repaid in all" value={formatRupees(total)} />
    </Card>
  );
}

/** What the amount typed into the loan form would cost, on terms that the user sets. */
export function EmiGuide({ loanControl }) {
  const { control } = useForm({
    resolver: zodResolver(emiTermsSchema),
    mode: 'onChange',
    defaultValues: { rate: String(USUAL_TERMS.rate), years: String(USUAL_TERMS.years) },
  });
  const terms = emiTermsSchema.safeParse(useWatch({ control })).data;
  const typed = useWatch({ control: loanControl });
  const read = (name) => loanSchema.shape[name].safeParse(typed[name]).data;
  const amount = read('amount');
  return (
    <Section title="EMI guide">
      <FieldPair>
        <TextField control={control} name="rate" label="Rate (% a year)" inputMode="decimal" />
        <TextField control={control} name="years" label="Tenure (years)" inputMode="numeric" />
      </FieldPair>
      {amount !== undefined && terms && (
        <Repayment {...{ amount, terms }} income={read('income')} />
      )}
      <Text variant="caption" color="muted">
        {amount === undefined
          ? 'Enter a loan amount to see its monthly instalment.'
          : 'A guide from the figures you set, and not an offer. The lender sets the real terms.'}
      </Text>
    </Section>
  );
}
