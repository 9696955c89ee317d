import { proofSchema } from '#domain/accounts/dormancy.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button, FieldError, Notice, TextField } from '../kit';

/** It always offers both fields, since whether the account has a payout account is private too. */
export function ProofForm({ typed, problem, onProof }) {
  const form = useSchemaForm(proofSchema, { name: '', accountLast4: '', ...typed });
  const submit = form.submit(onProof);
  return (
    <>
      <Notice tone="info" icon="shield" title="Have you used Chaabi before?">
        This number has an account that nobody has used for months. Numbers change hands, so show us
        that it is yours, or say below that you are new to the number.
      </Notice>
      <TextField
        control={form.control}
        name="name"
        label="Name on the account"
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => form.setFocus('accountLast4')}
      />
      <TextField
        control={form.control}
        name="accountLast4"
        label="Last 4 digits of your bank account"
        hint="Leave it empty unless you added one to receive money."
        inputMode="numeric"
        onSubmitEditing={submit}
      />
      <FieldError message={problem} />
      <Button title="This is my account" writes isBusy={form.isSubmitting} onPress={submit} />
    </>
  );
}
