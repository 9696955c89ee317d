import { useState } from 'react';
import { payoutAccountSchema, withRepeatedAccountNo } from '#domain/payments/payees.js';
import {
  Body,
  Button,
  Notice,
  Screen,
  Sheet,
  TextField,
  useLeaveGuard,
} from '../../components/kit';
import { BankFields, EMPTY_BANK_FIELDS } from '../../components/payments/BankFields';
import { CodeForm } from '../../components/shared/codes/CodeForm';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import { useSendCodeMutation } from '../../redux/api/accountApi';
import { useSetPayoutAccountMutation } from '../../redux/api/payeesApi';
import { showSuccess } from '../../services/toasts';

const schema = withRepeatedAccountNo(payoutAccountSchema);

export function PayoutAccountScreen({ navigation }) {
  const { name, phoneE164 } = useUser();
  const form = useSchemaForm(schema, { name, ...EMPTY_BANK_FIELDS });
  const allowLeaving = useLeaveGuard(form.hasChanges);
  const [setAccount] = useSetPayoutAccountMutation();
  const [sendCode] = useSendCodeMutation();
  const [awaitingCode, setAwaitingCode] = useState(null);

  function finish() {
    showSuccess('Payout account saved');
    allowLeaving();
    navigation.goBack();
  }

  // The server says whether this is a change, and so needs a code.
  async function save({ repeatedAccountNo, ...details }) {
    const { error } = await setAccount(details);
    if (!error) return finish();
    if (!error.fields.code) throw error;
    const { error: unsent } = await sendCode({ phone: phoneE164 });
    if (unsent && unsent.code !== 'code_just_sent') throw unsent;
    setAwaitingCode(details);
  }

  async function saveWithCode(code) {
    const { error } = await setAccount({ ...awaitingCode, code });
    if (error && !error.fields.accountNo) throw error;
    setAwaitingCode(null);
    if (error) form.setError('accountNo', { message: error.fields.accountNo });
    else finish();
  }

  return (
    <Screen title="Payout account">
      <Body
        footer={
          <Button
            title="Save account"
            writes
            isBusy={form.isSubmitting}
            onPress={form.submit(save)}
          />
        }
      >
        <TextField
          control={form.control}
          name="name"
          label="Account holder"
          hint="As on your bank account"
          isRequired
          autoCapitalize="words"
        />
        <BankFields control={form.control} isRequired />
        <Notice icon="lock">
          People who pay you see this name, the bank and its IFSC, and only the last four digits of
          the account.
        </Notice>
      </Body>
      <Sheet
        title="Confirm that it is you"
        isOpen={Boolean(awaitingCode)}
        onClose={() => setAwaitingCode(null)}
      >
        <CodeForm phoneE164={phoneE164} submitTitle="Confirm change" onCode={saveWithCode} />
      </Sheet>
    </Screen>
  );
}
