import { typedPhoneSchema } from '#domain/accounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSendCodeMutation } from '../../redux/api/accountApi';
import { Button, TextField } from '../kit';

export function PhoneForm({ typed, onSent }) {
  const [sendCode] = useSendCodeMutation();
  const form = useSchemaForm(typedPhoneSchema, { phone: typed });
  const hasOwnCountryCode = form.watch('phone').trim().startsWith('+');
  const send = form.submit(async ({ phone }) => {
    const { phoneE164 } = await sendCode({ phone }).unwrap();
    onSent({ typed: phone, phoneE164 });
  });
  return (
    <>
      <TextField
        control={form.control}
        name="phone"
        label="Mobile number"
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
