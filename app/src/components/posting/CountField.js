import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Chips, Field, Input } from '../kit';

const MOST_ON_A_CHIP = 5;
const CHOICES = { 1: '1', 2: '2', 3: '3', 4: '4', 5: '5', more: 'More' };

/** A small number as chips. Unless it is required, pressing the chosen chip clears it. */
export function CountField({ control, name, ...fieldProps }) {
  const { label, isRequired } = fieldProps;
  const { field, fieldState } = useController({ control, name });
  const [isTyped, setIsTyped] = useState(Boolean(field.value) && !(field.value in CHOICES));
  const chosen = isTyped ? 'more' : field.value;

  function press(chip) {
    const choice = chip === chosen && !isRequired ? '' : chip;
    setIsTyped(choice === 'more');
    field.onChange(choice === 'more' ? String(MOST_ON_A_CHIP + 1) : choice);
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Chips label={label} options={CHOICES} value={chosen} onChange={press} />
      {isTyped && (
        <Input
          label={`Number of ${label.toLowerCase()}`}
          inputMode="numeric"
          value={field.value}
          onChangeText={field.onChange}
          isInvalid={fieldState.invalid}
        />
      )}
    </Field>
  );
}
