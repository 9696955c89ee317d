import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { REJECT_REASONS, toggleReason } from '#domain/listings/reject-reasons.js';
import { reasonSchema } from '#domain/staff/desk.js';
import {
  Chip,
  KeyButton,
  KeyCap,
  Sheet,
  Text,
  TextField,
  useHasKeys,
  useKey,
  useSheetForm,
} from '../kit';

function ReadyReason({ reason: { title, words }, shortcut, form }) {
  const isChosen = useWatch({ control: form.control, name: 'reason' }).includes(words);
  const toggle = () =>
    form.setValue('reason', toggleReason(form.getValues('reason'), words), {
      shouldValidate: form.formState.isSubmitted,
    });
  useKey(shortcut, toggle);
  return (
    <Chip
      role="checkbox"
      aria-checked={isChosen}
      title={title}
      label={undefined}
      prefix={<KeyCap name={shortcut} />}
      isSelected={isChosen}
      onPress={toggle}
    />
  );
}

function RejectForm({ isOpen, onSubmit }) {
  const form = useSheetForm(reasonSchema, { reason: '' });
  const hasKeys = useHasKeys();
  useKey('E', () => form.setFocus('reason'));
  return (
    <>
      <Text color="label">
        The owner sees your reason, and can mend the listing and send it again.
      </Text>
      <View role="group" aria-label="Ready-made reasons" className="flex-row flex-wrap gap-x-2">
        {REJECT_REASONS.map((reason, position) => (
          <ReadyReason
            key={reason.title}
            reason={reason}
            shortcut={String(position + 1)}
            form={form}
          />
        ))}
      </View>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={hasKeys && 'Press E to edit it, and Tab when you have done.'}
        isRequired
        multiline
      />
      <KeyButton
        kind="danger"
        title="Reject listing"
        shortcut="Enter"
        writes
        disabled={!isOpen}
        isBusy={form.isSubmitting}
        onPress={form.submit(onSubmit)}
      />
    </>
  );
}

/** Asks for the owner's reason: any of the ready-made ones, to edit or add to. */
export function RejectSheet({ isOpen, onClose, onSubmit }) {
  return (
    <Sheet title="Reject this listing" {...{ isOpen, onClose }}>
      <RejectForm {...{ isOpen, onSubmit }} />
    </Sheet>
  );
}
