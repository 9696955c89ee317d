import { useEffect, useRef } from 'react';
import { groupDigits } from '#domain/basics/words.js';
import { loanSchema } from '#domain/loans/input.js';
import { useKeyed } from '../../hooks/useKeyed';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubmitLoanMutation } from '../../redux/api/loansApi';
import { showSuccess } from '../../services/toasts';
import {
  useLeaveGuard,
  AmountField,
  Body,
  Button,
  CheckboxField,
  FieldSection,
  Text,
} from '../kit';
import { EmiGuide } from './EmiGuide';
import { LoanHistory } from './LoanHistory';

const BLANK = { income: '', amount: '', consent: false };

export function LoanForm({ lenderName, amount = '', onLenderChanged }) {
  const submitLoan = useKeyed(useSubmitLoanMutation());
  const page = useRef(null);
  const form = useSchemaForm(loanSchema, { ...BLANK, amount: groupDigits(amount) });
  const { control, setValue } = form;
  useLeaveGuard(form.hasChanges);

  // Consent given to one lender does not pass to the next.
  useEffect(() => setValue('consent', false), [lenderName, setValue]);

  async function send(request) {
    const { error } = await submitLoan({ ...request, lenderName });
    if (['lender_changed', 'loans_unavailable'].includes(error?.code)) onLenderChanged();
    if (error) throw error;
    showSuccess('Loan request sent');
    form.reset(BLANK);
    page.current?.scrollTo({ y: 0 });
  }

  return (
    <Body
      ref={page}
      footer={
        <Button
          title="Check eligibility"
          writes
          isBusy={form.isSubmitting}
          onPress={() => form.submit(send)()}
        />
      }
    >
      <LoanHistory />
      <FieldSection title="Ask about a loan">
        <Text color="muted">
          {`We pass your request to ${lenderName}, our partner lender, and show their response here.`}
        </Text>
        <AmountField isRequired control={control} name="income" label="Monthly income" />
        <AmountField isRequired control={control} name="amount" label="Loan amount" />
        <CheckboxField
          control={control}
          name="consent"
          label={`Share my name, number, city and these figures with ${lenderName}, and let them contact me`}
        />
      </FieldSection>
      <EmiGuide loanControl={control} />
    </Body>
  );
}
