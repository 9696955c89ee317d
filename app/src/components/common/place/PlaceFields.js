import { useState } from 'react';
import { useController } from 'react-hook-form';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { distanceKm } from '#domain/basics/geo.js';
import { findLocality, nearestLocalities } from '#domain/localities.js';
import { SelectField, TextField } from '../../kit';
import { LocalityField } from './LocalityField';
import { PinField } from './PinField';
import { useFormCity } from './useFormCity';

const LOCALITY_REACH_KM = 3;

const toTenCentimetres = (degrees) => Number(degrees.toFixed(6));

const pinOf = ({ lat, lng }) => ([lat, lng].every(Number.isFinite) ? { lat, lng } : null);

const isOn = (pin, centre) => Boolean(pin && centre) && distanceKm(pin, centre) === 0;

const Plain = ({ children }) => children;

/**
 * The `cityId`, `locality`, `address`, `lat` and `lng` of a form. Start the last two as null.
 * @param {Function} [props.Around] Wraps the city and the locality, given `control` and `name`.
 */
export function PlaceFields({ form, Around = Plain }) {
  const { control, getValues, setValue, clearErrors } = form;
  const cityId = useFormCity(form, () => placeOwnPin(null));
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  const pin = pinOf({ lat: lat.field.value, lng: lng.field.value });
  // A pin that the user placed outranks the centre of a locality around it.
  const [ownPin, setOwnPin] = useState(() =>
    isOn(pin, findLocality(cityId, getValues('locality') ?? '')) ? null : pin,
  );

  function setPin(place) {
    lng.field.onChange(place && toTenCentimetres(place.lng));
    lat.field.onChange(place && toTenCentimetres(place.lat));
  }

  function placeOwnPin(place) {
    setOwnPin(place);
    setPin(place);
  }

  const moveToLocality = (centre) =>
    setPin(ownPin && distanceKm(ownPin, centre) < LOCALITY_REACH_KM ? ownPin : centre);

  // A pin that came with a locality goes with it. The next letter may come before it is drawn.
  function leaveLocality(centre) {
    if (isOn(pinOf(getValues()), centre)) setPin(null);
  }

  function moveToPosition(position) {
    placeOwnPin(position);
    const [nearest] = nearestLocalities(cityId, position, 1);
    if (getValues('locality') || nearest.distanceKm > LOCALITY_REACH_KM) return;
    setValue('locality', nearest.name, { shouldDirty: true });
    clearErrors('locality');
  }

  return (
    <>
      <Around control={control} name="cityId">
        <SelectField isRequired control={control} name="cityId" label="City" options={CITY_NAMES} />
      </Around>
      <Around control={control} name="locality">
        <LocalityField
          control={control}
          name="locality"
          cityId={cityId}
          onPick={moveToLocality}
          onUnpick={leaveLocality}
        />
      </Around>
      <TextField
        isRequired
        control={control}
        name="address"
        label="Address"
        placeholder="Number, building and street"
        autoComplete="street-address"
      />
      {Boolean(cityId) && (
        <PinField
          {...{ control, cityId, pin }}
          error={(lat.fieldState.error ?? lng.fieldState.error)?.message}
          onChange={placeOwnPin}
          onLocated={moveToPosition}
        />
      )}
    </>
  );
}
