import { useState } from 'react';
import { SIGN_IN, codeSchema, digitsOfCode, formatPhone } from '#domain/accounts/accounts.js';
import { SECOND } from '#domain/basics/time.js';
import { useNow } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSendCodeMutation } from '../../../redux/api/accountApi';
import { serverNow } from '../../../services/serverClock';
import { withToast } from '../../../services/toasts';
import { Button, Text, TextField } from '../../kit';

function ResendButton({ phoneE164, onSent }) {
  const [sendCode, { isLoading }] = useSendCodeMutation();
  const [sentAt, setSentAt] = useState(serverNow);
  const secondsLeft = Math.round((SIGN_IN.resendAfter - (useNow(SECOND) - sentAt)) / SECOND);

  async function resend() {
    if (!(await withToast(sendCode({ phone: phoneE164 }), 'We sent the code again'))) return;
    setSentAt(serverNow());
    onSent();
  }

  if (secondsLeft > 0) {
    return (
      <Text
        color="muted"
        className="-mt-3 py-3 text-center"
      >{`Resend code in ${secondsLeft} s`}</Text>
    );
  }
  return (
    <Button
      kind="quiet"
      isSmall
      writes
      className="-mt-3"
      title="Resend code"
      isBusy={isLoading}
      onPress={resend}
    />
  );
}

/** Takes the code just sent to a number, and hands it to `onCode` as soon as it is complete. */
export function CodeForm({ phoneE164, submitTitle, onCode }) {
  const form = useSchemaForm(codeSchema, { code: '' });
  const submit = form.submit(({ code }) => onCode(code));

  function takeDigits(typed) {
    const code = digitsOfCode(typed).slice(0, SIGN_IN.codeLength);
    const isNew = code !== form.getValues('code');
    form.setValue('code', code);
    form.clearErrors();
    if (isNew && code.length === SIGN_IN.codeLength) submit();
  }

  function awaitNewCode() {
    form.resetField('code');
    form.setFocus('code');
  }

  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        hint={`Sent to ${formatPhone(phoneE164)}`}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={takeDigits}
        style={{ fontSize: 22, letterSpacing: 8, textAlign: 'center' }}
      />
      <Button title={submitTitle} writes isBusy={form.isSubmitting} onPress={submit} />
      <ResendButton phoneE164={phoneE164} onSent={awaitNewCode} />
    </>
  );
}
