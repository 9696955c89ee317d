import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { formatPhone } from '#domain/accounts/accounts.js';
import { assignmentSchema, quoteSchema } from '#domain/bookings/providers.js';
import { AmountField, Button, Sheet, SheetBody, TextField, useSheetForm } from '../kit';
import { NearestProviders } from './NearestProviders';

const [ASSIGNMENT, QUOTE] = [assignmentSchema(), quoteSchema()];

function ProviderForm({ booking, isQuote, onSubmit }) {
  const [assigned] = useState({
    providerName: booking.providerName ?? '',
    providerPhone: formatPhone(booking.providerPhone ?? ''),
  });
  const form = useSheetForm(isQuote ? QUOTE : ASSIGNMENT, {
    ...assigned,
    ...(isQuote && { quote: '' }),
  });
  const { control, getValues, setValue } = form;
  const [picked, setPicked] = useState({});
  const typedName = useWatch({ control, name: 'providerName' });
  const providerId = picked.name === typedName ? picked.id : undefined;

  // The assigned provider's number comes and goes with their name, so that it passes to nobody else.
  const isAssigned = typedName === assigned.providerName;
  useEffect(() => {
    const [from, to] = isAssigned ? ['', assigned.providerPhone] : [assigned.providerPhone, ''];
    if (getValues('providerPhone') === from) setValue('providerPhone', to);
  }, [isAssigned, assigned, getValues, setValue]);

  function choose(provider) {
    setPicked(provider);
    setValue('providerName', provider.name, { shouldValidate: true });
    setValue('providerPhone', '');
  }

  const submit = form.submit(({ providerPhone, ...values }) => {
    // Sending an untouched number back could undo a correction made on the provider list.
    const keepsNumber =
      typedName === booking.providerName && getValues('providerPhone') === assigned.providerPhone;
    return onSubmit({ ...values, providerId, ...(!keepsNumber && { providerPhone }) });
  });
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
      {!providerId && Boolean(typedName) && (
        <TextField
          control={control}
          name="providerPhone"
          label="Provider’s mobile number"
          hint="The customer sees it once they accept the quote"
          inputMode="tel"
        />
      )}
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
