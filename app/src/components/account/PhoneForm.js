import { useEffect } from 'react';
import { useSubmittedForm } from '../../hooks/useSubmittedForm';
import { useAskForCode } from '../common/codes/useAskForCode';
import { Button } from '../kit/Button';
import { TextField } from '../kit/TextField';

/** Only the server reads the number, which keeps zod and every country's rules out of the first screen. */
export function PhoneForm({ typed, label = 'Mobile number', onType, onSent }) {
  const askForCode = useAskForCode();
  const form = useSubmittedForm({ defaultValues: { phone: typed } });
  const text = form.watch('phone');
  useEffect(() => void onType?.(text), [onType, text]);
  const hasOwnCountryCode = text.trim().startsWith('+');
  const send = form.submit(async ({ phone }) => {
    const { error, ...sent } = await askForCode(phone);
    if (error) throw error;
    onSent({ typed: phone, ...sent });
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
