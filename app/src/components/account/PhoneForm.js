import { typedPhoneSchema } from '#domain/accounts/accounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSendCodeMutation } from '../../redux/api/accountApi';
import { Button, TextField } from '../kit';

export function PhoneForm({ typed, onSent }) {
  const [sendCode] = useSendCodeMutation();
  const form = useSchemaForm(typedPhoneSchema, { phone: typed });
  const hasOwnCountryCode = form.watch('phone').trim().startsWith('+');
  const send = form.submit(async ({ phone }) => {
    const { data, error } = await sendCode({ phone });
    // After a restart or a lost answer, the code that is already on its way needs somewhere to go.
    if (error && error.code !== 'code_just_sent') throw error;
    onSent({ typed: phone, sentTo: data?.phoneE164 ?? phone });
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
