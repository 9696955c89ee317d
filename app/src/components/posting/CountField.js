import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, Field, Input } from '../kit';

// With More, they fill one line of a phone.
const CHIPS = 5;

const Option = ({ isChosen, ...chipProps }) => (
  <Chip role="radio" aria-checked={isChosen} isSelected={isChosen} {...chipProps} />
);

/**
 * A small number as chips. Unless it is required, pressing the chosen chip clears it.
 * @param {object} props Also takes Field's.
 * @param {number} [props.least] The first chip's figure.
 * @param {{ title: string, value: string, isChosen: boolean, onChange: (isChosen: boolean) => void }}
 *   [props.special] A chip before the figures, which gives the count a value and says something more.
 */
export function CountField({ control, name, least = 1, special, ...fieldProps }) {
  const { label, isRequired } = fieldProps;
  const { field, fieldState } = useController({ control, name });
  const figures = Array.from({ length: special ? CHIPS - 1 : CHIPS }, (_, step) =>
    String(least + step),
  );
  // Deleting the 2 of "12" must not take the box away.
  const [lastTyped, setLastTyped] = useState(null);
  const isTyped = field.value === lastTyped || !['', ...figures].includes(field.value ?? '');
  const isSpecial = Boolean(special?.isChosen) && field.value === special.value;
  const isChosen = (figure) => figure === field.value && !isTyped && !isSpecial;

  function set(value, { asTyped = false, asSpecial = false } = {}) {
    setLastTyped(asTyped ? value : null);
    if (special && special.isChosen !== asSpecial) special.onChange(asSpecial);
    field.onChange(value);
  }

  const pressMore = () =>
    isTyped && !isRequired ? set('') : set(String(least + figures.length), { asTyped: true });

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {special && (
          <Option
            title={special.title}
            isChosen={isSpecial}
            onPress={() => set(special.value, { asSpecial: true })}
          />
        )}
        {figures.map((figure) => (
          <Option
            key={figure}
            title={figure}
            isChosen={isChosen(figure)}
            onPress={() => set(isChosen(figure) && !isRequired ? '' : figure)}
          />
        ))}
        <Option title="More" isChosen={isTyped} onPress={pressMore} />
      </View>
      {isTyped && (
        <Input
          label={`Number of ${label.toLowerCase()}`}
          inputMode="numeric"
          value={field.value}
          onChangeText={(typed) => set(typed, { asTyped: true })}
          isInvalid={fieldState.invalid}
        />
      )}
    </Field>
  );
}
