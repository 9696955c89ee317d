import { View } from 'react-native';
import { reasonSchema } from '#domain/staff/desk.js';
import { Button } from './Button';
import { Chip } from './Chips';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { useSheetForm } from './useSheetForm';

function ReasonForm({ message, suggestions = [], confirmTitle, onSubmit }) {
  const form = useSheetForm(reasonSchema, { reason: '' });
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
 */
export function ReasonSheet({ isOpen, onClose, title, ...formProps }) {
  return (
    <Sheet {...{ isOpen, onClose, title }}>
      <ReasonForm {...formProps} />
    </Sheet>
  );
}
