import { newSlotSchema } from '#domain/bookings/input.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button, Sheet, Text } from '../kit';
import { SlotField } from './SlotField';

function NewSlotForm({ price, onSubmit }) {
  const form = useSchemaForm(newSlotSchema, { slotStart: '' });
  return (
    <>
      <Text color="label">{`The time you first chose has passed. The quote of ${price} holds for a new one.`}</Text>
      <SlotField control={form.control} />
      <Button
        title="Accept with this time"
        writes
        isBusy={form.isSubmitting}
        onPress={form.submit(onSubmit)}
      />
    </>
  );
}

export function NewSlotSheet({ isOpen, onClose, ...formProps }) {
  return (
    <Sheet title="Choose a new time" isOpen={isOpen} onClose={onClose}>
      <NewSlotForm {...formProps} />
    </Sheet>
  );
}
