import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { INTERIOR_ROOMS } from '#domain/bookings/categories.js';
import { bookingFormSchema } from '#domain/bookings/input.js';
import { MAX_SAVED_ADDRESSES, addressSchema } from '#domain/places/addresses.js';
import { placeValues } from '#domain/places/place.js';
import { useKeyed } from '../../hooks/useKeyed';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import { useSaveAddressMutation } from '../../redux/api/addressesApi';
import { useRequestBookingMutation } from '../../redux/api/bookingsApi';
import { showSuccess, withToast } from '../../services/toasts';
import {
  useLeaveGuard,
  AmountField,
  Body,
  Button,
  CheckboxField,
  ChipsField,
  FieldError,
  Text,
  TextField,
} from '../kit';
import { AddressChoice, NEW_ADDRESS } from './AddressChoice';
import { SlotField } from './SlotField';

const USUAL_WORDING = { notes: 'What needs doing?', submit: 'Request quote' };

const WORDING = {
  interior: {
    intro: 'A designer visits at the time you choose, and plans the rooms within your budget.',
    notes: 'The style you like, and what must stay',
    submit: 'Request consultation',
  },
  property_management: {
    intro:
      'We call you at the time you choose to agree what you need looked after, then send a quote.',
    notes: 'Finding tenants, collecting rent, inspections, repairs',
    submit: 'Request call-back',
  },
};

/** A draft may have no place yet. */
const placesOfListing = (listing) =>
  listing && addressSchema.safeParse(placeValues(listing)).success
    ? [{ ...listing, label: 'This listing' }]
    : [];

export function BookingForm({ category, listing, addresses }) {
  const navigation = useNavigation();
  const { cityId } = useUser();
  const requestBooking = useKeyed(useRequestBookingMutation());
  const [saveAddress] = useSaveAddressMutation();
  const wording = WORDING[category] ?? USUAL_WORDING;
  const isInterior = category === 'interior';

  const places = [...placesOfListing(listing), ...addresses];
  const [pickedId, setPickedId] = useState(places[0]?.id);
  const placeId = places.some(({ id }) => id === pickedId) ? pickedId : NEW_ADDRESS;
  const canSave = placeId === NEW_ADDRESS && addresses.length < MAX_SAVED_ADDRESSES;
  const wishes = useForm({ defaultValues: { savesAddress: addresses.length === 0 } });

  const form = useSchemaForm(bookingFormSchema(category), {
    category,
    listingId: listing?.id ?? null,
    ...placeValues(places[0] ?? { cityId }),
    slotStart: '',
    notes: '',
    ...(isInterior && { budget: '', rooms: [] }),
  });
  const { control, formState } = form;
  const markSaved = useLeaveGuard(form.hasChanges);

  const submit = form.submit(async (request) => {
    const { id } = await requestBooking(request).unwrap();
    showSuccess('Request sent');
    if (canSave && wishes.getValues('savesAddress')) withToast(saveAddress(placeValues(request)));
    markSaved();
    navigation.replace('Booking', { id });
  });

  const footer = (
    <>
      {/* The field at fault may be far out of sight. */}
      <FieldError message={Object.values(formState.errors)[0]?.message} />
      <Button title={wording.submit} writes isBusy={form.isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Body footer={footer}>
      {wording.intro && <Text color="muted">{wording.intro}</Text>}
      {isInterior && (
        <>
          <AmountField isRequired control={control} name="budget" label="Budget" />
          <ChipsField
            isRequired
            control={control}
            name="rooms"
            label="Rooms in scope"
            options={INTERIOR_ROOMS}
          />
        </>
      )}
      <AddressChoice form={form} places={places} value={placeId} onChange={setPickedId} />
      {canSave && (
        <CheckboxField control={wishes.control} name="savesAddress" label="Save this address" />
      )}
      <SlotField control={control} />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder={wording.notes}
        multiline
      />
    </Body>
  );
}
