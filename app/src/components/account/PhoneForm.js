import { typedPhoneSchema } from '#domain/accounts/accounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAskForCode } from '../common/codes/useAskForCode';
import { Button, TextField } from '../kit';

export function PhoneForm({ typed, label = 'Mobile number', onSent }) {
  const askForCode = useAskForCode();
  const form = useSchemaForm(typedPhoneSchema, { phone: typed });
  const hasOwnCountryCode = form.watch('phone').trim().startsWith('+');
  const send = form.submit(async ({ phone }) => {
    const { sentTo, error } = await askForCode(phone);
    if (error) throw error;
    onSent({ typed: phone, sentTo });
  });
  return (
    <>
      <TextField
        control={form.control}
        name="phone"
        label={label}
        prefix={hasOwnCountryCode ? undefined : '+91'}
        hint="We will text you a 6-digit code."
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={send}
      />
      <Button title="Send code" writes isBusy={form.isSubmitting} onPress={send} />
    </>
  );
}
