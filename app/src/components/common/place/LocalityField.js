import { memo, startTransition, useDeferredValue, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { findLocality, suggestLocalities } from '#domain/localities.js';
import { Chip, Field, Input, Sideways } from '../../kit';

const UNLISTED = 'Not on our list, so it stays as you typed it';

const Suggestions = memo(function Suggestions({ localities, chosen, onPick }) {
  if (localities.length === 0) return null;
  return (
    // The key scrolls the row back to its start, where the best match is.
    <View key={localities[0].name} className="-mx-4">
      <Sideways role="group" aria-label="Suggestions">
        {localities.map((locality) => (
          <Chip
            key={locality.name}
            icon="map-pin"
            title={locality.name}
            isSelected={locality.name === chosen}
            onPress={() => onPick(locality)}
          />
        ))}
      </Sideways>
    </View>
  );
});

/**
 * A locality, with the listed ones that match in a row beneath, where the keyboard cannot hide them.
 * @param {object} props Also takes Field's.
 * @param {(locality: import('#domain/localities.js').Locality) => void} [props.onPick] Called when
 *   a listed place is tapped or typed in full.
 * @param {Function} [props.onUnpick] Called with that place when it is retyped as an unlisted one.
 */
export function LocalityField({
  control,
  name,
  cityId,
  onPick,
  onUnpick,
  label = 'Locality',
  ...fieldProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const typed = value ?? '';
  // A letter shows at once, and the row of matches follows it.
  const settled = useDeferredValue(typed);
  const [meant, suggestions] = useMemo(
    () => [findLocality(cityId, settled), suggestLocalities(cityId, settled)],
    [cityId, settled],
  );

  function type(text) {
    onChange(text);
    const [was, found] = [typed, text].map((words) => findLocality(cityId, words));
    if (found?.name === was?.name) return;
    startTransition(() => (found ? onPick?.(found) : onUnpick?.(was)));
  }

  const pick = useLatestCallback((locality) => {
    Keyboard.dismiss();
    onChange(locality.name);
    onPick?.(locality);
  });

  return (
    <Field
      isRequired
      label={label}
      hint={
        settled.trim() &&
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
      <Suggestions localities={suggestions} chosen={meant?.name} onPick={pick} />
    </Field>
  );
}
