import { WAIT_HOURS } from '#domain/accounts/waiting-changes.js';
import { needsOfOwner } from '#domain/payments/payee-checks.js';
import {
  payoutAccountSchema,
  withPayeeNeeds,
  withRepeatedAccountNo,
} from '#domain/payments/payees.js';
import { useWithFreshCode } from '../../components/common/codes/FreshCode';
import { Body, Button, Notice, Screen, TextField, useLeaveGuard } from '../../components/kit';
import { BankFields, EMPTY_BANK_FIELDS } from '../../components/payments/BankFields';
import { IdentityFields, usePayeeNeeds } from '../../components/payments/IdentityFields';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import { usePayoutAccountQuery, useSetPayoutAccountMutation } from '../../redux/api/payeesApi';
import { showSuccess } from '../../services/toasts';

const schema = withRepeatedAccountNo(payoutAccountSchema);

export function PayoutAccountScreen({ navigation }) {
  const needs = needsOfOwner(usePayeeNeeds());
  const form = useSchemaForm(withPayeeNeeds(schema, needs), {
    name: useUser().name,
    pan: '',
    ...EMPTY_BANK_FIELDS,
  });
  const allowLeaving = useLeaveGuard(form.hasChanges);
  const withFreshCode = useWithFreshCode();
  const [setAccount] = useSetPayoutAccountMutation();
  const isChange = usePayoutAccountQuery().data?.account?.status === 'registered';

  async function save({ repeatedAccountNo, ...details }) {
    const { data, error } = await withFreshCode(() => setAccount(details));
    if (error) throw error;
    showSuccess(data.change ? 'Your new account is waiting to start' : 'Payout account saved');
    allowLeaving();
    navigation.goBack();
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
        {isChange && (
          <Notice icon="clock" title={`A new account starts after ${WAIT_HOURS} hours`}>
            Until then, money goes to your present one unless you pause payments. We tell your
            tenants of the change.
          </Notice>
        )}
        <TextField
          control={form.control}
          name="name"
          label="Account holder"
          hint="As on your bank account"
          isRequired
          autoCapitalize="words"
        />
        <BankFields control={form.control} isRequired />
        <IdentityFields control={form.control} needs={needs} />
        <Notice icon="lock">
          People who pay you see this name, the bank and its IFSC, and only the last four digits of
          the account.
        </Notice>
      </Body>
    </Screen>
  );
}
