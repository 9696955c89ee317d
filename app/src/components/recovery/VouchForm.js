import { vouchSchema, typedGiveBackSchema } from '#domain/recovery/rules.js';
import { Button, Text, TextField, useSheetForm } from '../kit';

/** A staff member's word that a caller owns an account. It goes in a Sheet. */
export function VouchForm({ message, asksForNumber, submitTitle, onSubmit }) {
  const form = useSheetForm(asksForNumber ? typedGiveBackSchema : vouchSchema, {
    note: '',
    ...(asksForNumber && { phone: '' }),
  });
  return (
    <>
      <Text color="label">{message}</Text>
      {asksForNumber && (
        <TextField
          control={form.control}
          name="phone"
          label="Their number now"
          hint="It must have no other Chaabi account."
          isRequired
          inputMode="tel"
        />
      )}
      <TextField control={form.control} name="note" label="How you checked" isRequired multiline />
      <Button
        title={submitTitle}
        writes
        isBusy={form.isSubmitting}
        onPress={form.submit(onSubmit)}
      />
    </>
  );
}
