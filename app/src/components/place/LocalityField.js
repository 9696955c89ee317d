import { useDeferredValue, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { findLocality, suggestLocalities } from '#domain/localities.js';
import { Chip, Field, Input, Sideways } from '../kit';

const UNLISTED = 'Not on our list, so it stays as you typed it';

/**
 * A locality, with the listed ones that match in a row beneath, where the keyboard cannot hide them.
 * @param {object} props Also takes Field's.
 * @param {(locality: import('#domain/localities.js').Locality) => void} [props.onPick] Called when
 *   a listed place is tapped or typed in full.
 */
export function LocalityField({
  control,
  name,
  cityId,
  onPick,
  label = 'Locality',
  ...fieldProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const typed = value ?? '';
  const meant = findLocality(cityId, typed);
  // A letter shows at once, and the row of matches follows it.
  const settled = useDeferredValue(typed);
  const suggestions = useMemo(() => suggestLocalities(cityId, settled), [cityId, settled]);

  function type(text) {
    onChange(text);
    const found = findLocality(cityId, text);
    if (found && found.name !== meant?.name) onPick?.(found);
  }

  function pick(locality) {
    Keyboard.dismiss();
    onChange(locality.name);
    onPick?.(locality);
  }

  return (
    <Field
      isRequired
      label={label}
      hint={
        typed.trim() &&
        !meant &&
        (suggestions.length > 0 ? 'Tap a match, or keep what you typed' : UNLISTED)
      }
      error={error?.message}
      {...fieldProps}
    >
      <Input
        {...{ ref, label, onBlur }}
        value={typed}
        onChangeText={type}
        isInvalid={Boolean(error)}
        placeholder="Area, sector or neighbourhood"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        // The key scrolls the row back to its start, where the best match is.
        <View key={suggestions[0].name} className="-mx-4">
          <Sideways role="group" aria-label="Suggestions">
            {suggestions.map((locality) => (
              <Chip
                key={locality.name}
                icon="map-pin"
                title={locality.name}
                isSelected={locality.name === meant?.name}
                onPress={() => pick(locality)}
              />
            ))}
          </Sideways>
        </View>
      )}
    </Field>
  );
}
