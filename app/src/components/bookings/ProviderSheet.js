import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { assignmentSchema, quoteSchema } from '#domain/bookings/input.js';
import { AmountField, Button, Sheet, SheetBody, TextField, useSheetForm } from '../kit';
import { NearestProviders } from './NearestProviders';

function ProviderForm({ booking, isQuote, onSubmit }) {
  const form = useSheetForm(isQuote ? quoteSchema : assignmentSchema, {
    providerName: booking.providerName ?? '',
    ...(isQuote && { quote: '' }),
  });
  const { control } = form;
  const [picked, setPicked] = useState({});
  const typedName = useWatch({ control, name: 'providerName' });
  const providerId = picked.name === typedName ? picked.id : undefined;

  function choose(provider) {
    setPicked(provider);
    form.setValue('providerName', provider.name, { shouldValidate: true });
  }

  const submit = form.submit((values) => onSubmit({ ...values, providerId }));
  return (
    <SheetBody
      footer={
        <Button
          title={isQuote ? 'Send quote' : 'Assign'}
          writes
          isBusy={form.isSubmitting}
          onPress={submit}
        />
      }
    >
      {isQuote && <AmountField isRequired control={control} name="quote" label="Price" />}
      <TextField
        isRequired
        control={control}
        name="providerName"
        label="Provider"
        placeholder="Pick below, or type a name"
        autoCapitalize="words"
      />
      <NearestProviders bookingId={booking.id} chosenId={providerId} onChoose={choose} />
    </SheetBody>
  );
}

/** Chooses a booking's provider and, when `isQuote`, their price. */
export function ProviderSheet({ isOpen, onClose, ...formProps }) {
  const title = formProps.isQuote ? 'Provider and quote' : 'Assign a provider';
  return (
    <Sheet isTall {...{ title, isOpen, onClose }}>
      <ProviderForm {...formProps} />
    </Sheet>
  );
}
