import { skipToken } from '@reduxjs/toolkit/query';
import { useDeferredValue } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { publicPin } from '#domain/listings/sight.js';
import { suggestSocieties } from '#domain/listings/societies.js';
import { findLocality } from '#domain/localities.js';
import { useNearbySocietiesQuery } from '../../redux/api/listingsApi';
import { Chip, Field, Input, Sideways } from '../kit';

/** They are fetched once for the place. Without them, as when offline, the name is simply typed. */
function useNearbyNames(control) {
  const [cityId, locality, lat, lng] = useWatch({
    control,
    name: ['cityId', 'locality', 'lat', 'lng'],
  });
  const place = lat ? { lat, lng } : cityId && locality && findLocality(cityId, locality);
  const { currentData } = useNearbySocietiesQuery(
    place ? { cityId, ...publicPin(place) } : skipToken,
  );
  return currentData?.items.map(({ name }) => name) ?? [];
}

/** A society's name, above those of the neighbourhood that match it, nearest first. */
export function SocietyField({ control, name, label, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const suggestions = suggestSocieties(useNearbyNames(control), useDeferredValue(value ?? ''));

  function pick(society) {
    Keyboard.dismiss();
    onChange(society);
  }

  return (
    <Field label={label} error={error?.message} {...fieldProps}>
      <Input
        {...{ ref, label, onBlur }}
        value={value ?? ''}
        onChangeText={onChange}
        isInvalid={Boolean(error)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        // The key scrolls the row back to its start, where the best match is.
        <View key={suggestions[0]} className="-mx-4">
          <Sideways role="group" aria-label="Societies nearby">
            {suggestions.map((society) => (
              <Chip
                key={society}
                icon="home-city-outline"
                title={society}
                isSelected={society === value}
                onPress={() => pick(society)}
              />
            ))}
          </Sideways>
        </View>
      )}
    </Field>
  );
}
