import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { suggestedPlaceSchema, takesSuggestions } from '#domain/trust/place-suggestions.js';
import { useUser } from '../../hooks/useUser';
import { usePlaceSuggestionQuery, useSuggestPlaceMutation } from '../../redux/api/trustApi';
import { showSuccess } from '../../services/toasts';
import { PinPicker } from '../common/map/PinPicker';
import { LocalityField } from '../common/place/LocalityField';
import { Button, Field, Sheet, SheetBody, Text, useSheetForm } from '../kit';

function SuggestionForm({ listing, start: { locality, lat, lng }, onSent }) {
  const { id, version, cityId, address } = listing;
  const [suggestPlace] = useSuggestPlaceMutation();
  const form = useSheetForm(suggestedPlaceSchema, { locality, lat, lng });
  const { control, formState } = form;
  const pin = useWatch({ control, compute: ({ lat, lng }) => ({ lat, lng }) });

  function movePin(spot) {
    for (const name of ['lat', 'lng']) {
      form.setValue(name, Number(spot[name].toFixed(6)), { shouldDirty: true });
    }
  }

  const send = form.submit(async (place) => {
    await suggestPlace({ id, version, ...place }).unwrap();
    showSuccess('Suggested to the owner');
    onSent();
  });

  const footer = (
    <Button title="Send to the owner" writes isBusy={form.isSubmitting} onPress={send} />
  );
  return (
    <SheetBody footer={footer}>
      <Text color="label">{`The address is ${address}. Nothing changes until the owner accepts.`}</Text>
      <LocalityField control={control} name="locality" cityId={cityId} />
      <Field
        label="Pin on the map"
        hint="Drag the map to move it, or leave it where it is"
        error={formState.errors.lat?.message}
      >
        <PinPicker cityId={cityId} pin={pin} onChange={movePin} />
      </Field>
    </SheetBody>
  );
}

/** On a listing's review. */
export function SuggestionPanel({ listing }) {
  const user = useUser();
  const suggestion = usePlaceSuggestionQuery(listing.id).currentData?.suggestion;
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  if (!takesSuggestions(listing) || listing.ownerId === user.id) return null;
  return (
    <>
      <Button
        kind="quiet"
        isSmall
        icon="map-pin"
        title={suggestion ? 'Suggestion sent. Change it' : 'Suggest a locality or pin'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isTall title="A better locality or pin" isOpen={isOpen} onClose={close}>
        <SuggestionForm listing={listing} start={suggestion ?? listing} onSent={close} />
      </Sheet>
    </>
  );
}
