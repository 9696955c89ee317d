import { WAIT_HOURS } from '#domain/accounts/waiting-changes.js';
import { upiIdSchema } from '#domain/payments/upi.js';
import { useSetUpiIdMutation } from '../../redux/api/payeesApi';
import { showSuccess } from '../../services/toasts';
import { useWithFreshCode } from '../common/codes/FreshCode';
import { Button, Notice, Sheet, TextField, useSheetForm } from '../kit';

function UpiIdForm({ isChange, onSubmit }) {
  const form = useSheetForm(upiIdSchema, { upiId: '' });
  return (
    <>
      <TextField
        control={form.control}
        name="upiId"
        label="UPI ID"
        hint="We cannot check it, so copy it from your UPI app"
        placeholder="name@okaxis"
        isRequired
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {isChange ? (
        <Notice icon="clock" title={`A new UPI ID starts after ${WAIT_HOURS} hours`}>
          Until then, your tenants see your present one. We tell them of the change.
        </Notice>
      ) : (
        <Notice icon="lock">Only those who share a rent book with you see it.</Notice>
      )}
      <Button
        title="Save UPI ID"
        writes
        isBusy={form.isSubmitting}
        onPress={form.submit(onSubmit)}
      />
    </>
  );
}

/** Adds the user's UPI ID or, with `isChange`, replaces it. */
export function UpiIdSheet({ isChange, isOpen, onClose }) {
  const withFreshCode = useWithFreshCode();
  const [setUpiId] = useSetUpiIdMutation();

  async function save(values) {
    const { data, error } = await withFreshCode(() => setUpiId(values));
    if (error) throw error;
    showSuccess(data.change ? `Your UPI ID starts in ${WAIT_HOURS} hours` : 'UPI ID saved');
    onClose();
  }

  return (
    <Sheet title={isChange ? 'Change your UPI ID' : 'Add your UPI ID'} {...{ isOpen, onClose }}>
      <UpiIdForm isChange={isChange} onSubmit={save} />
    </Sheet>
  );
}
