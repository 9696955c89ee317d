import { View } from 'react-native';
import { reasonSchema } from '#domain/staff/desk.js';
import { Button } from './Button';
import { CheckboxField } from './CheckboxField';
import { Chip } from './Chips';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { useSheetForm } from './useSheetForm';

function ReasonForm({
  message,
  suggestions = [],
  checkboxes = [],
  schema = reasonSchema,
  values,
  confirmTitle,
  onSubmit,
}) {
  const form = useSheetForm(schema, { reason: '', ...values });
  return (
    <>
      {message && <Text color="label">{message}</Text>}
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map((reason) => (
            <Chip
              key={reason}
              title={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </View>
      )}
      <TextField control={form.control} name="reason" label="Reason" isRequired multiline />
      {checkboxes.map((checkbox) => (
        <CheckboxField key={checkbox.name} control={form.control} {...checkbox} />
      ))}
      <Button
        kind="danger"
        title={confirmTitle}
        writes
        isBusy={form.isSubmitting}
        onPress={form.submit(onSubmit)}
      />
    </>
  );
}

/**
 * Asks why, before rejecting, refunding or cancelling.
 * @param {{ message?: string, suggestions?: string[], confirmTitle: string,
 *   onSubmit: (values: { reason: string }) => Promise<unknown> }} props Also takes Sheet's.
 *   To ask for more, give the props of `checkboxes`, a wider `schema` and the starting `values`.
 */
export function ReasonSheet({ isOpen, onClose, title, ...formProps }) {
  return (
    <Sheet {...{ isOpen, onClose, title }}>
      <ReasonForm {...formProps} />
    </Sheet>
  );
}
