import { useEffect, useEffectEvent, useRef } from 'react';
import { placeText } from '#domain/listings/wording.js';
import { addressTitle } from '#domain/places/addresses.js';
import { placeValues } from '#domain/places/place.js';
import { useUser } from '../../hooks/useUser';
import { PlaceFields } from '../common/place/PlaceFields';
import { Chips, Field, Notice } from '../kit';

export const NEW_ADDRESS = 'new';

/**
 * Fills a form's place from a known one, or lets it be typed.
 * @param {{ places: object[], value: string }} props `value` is a place's id, or NEW_ADDRESS.
 */
export function AddressChoice({ form, places, value, onChange }) {
  const { cityId } = useUser();
  const typed = useRef({ cityId });
  const chosen = places.find(({ id }) => id === value);
  const chosenContent = chosen && JSON.stringify(placeValues(chosen));

  function fillFrom(place) {
    for (const [name, entry] of Object.entries(placeValues(place))) {
      form.setValue(name, entry);
      form.clearErrors(name);
    }
  }

  // The chosen place can itself change, when a fresh copy follows the one that was cached.
  const followChosen = useEffectEvent(() => void (chosen && fillFrom(chosen)));
  useEffect(() => followChosen(), [chosenContent]);

  function choose(id) {
    if (!chosen) typed.current = form.getValues();
    if (id === NEW_ADDRESS) fillFrom(typed.current);
    onChange(id);
  }

  const options = {
    ...Object.fromEntries(places.map((place) => [place.id, addressTitle(place)])),
    [NEW_ADDRESS]: 'Another address',
  };
  return (
    <>
      {places.length > 0 && (
        <Field isRequired label="Where">
          <Chips label="Where" options={options} value={value} onChange={choose} />
          {chosen && (
            <Notice icon="map-pin" title={chosen.address}>
              {placeText(chosen)}
            </Notice>
          )}
        </Field>
      )}
      {!chosen && <PlaceFields form={form} />}
    </>
  );
}
