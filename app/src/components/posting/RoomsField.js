import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Chips, Field, Input } from '../kit';

const MOST_ON_A_CHIP = 5;
const CHOICES = { 1: '1', 2: '2', 3: '3', 4: '4', 5: '5', more: 'More' };

export function RoomsField({ control }) {
  const { field, fieldState } = useController({ control, name: 'rooms' });
  const [isTyped, setIsTyped] = useState(Boolean(field.value) && !(field.value in CHOICES));

  function choose(choice) {
    setIsTyped(choice === 'more');
    field.onChange(choice === 'more' ? String(MOST_ON_A_CHIP + 1) : choice);
  }

  return (
    <Field isRequired label="Bedrooms" hint="A 1 RK counts as 1" error={fieldState.error?.message}>
      <Chips
        label="Bedrooms"
        options={CHOICES}
        value={isTyped ? 'more' : field.value}
        onChange={choose}
      />
      {isTyped && (
        <Input
          label="Number of bedrooms"
          inputMode="numeric"
          value={field.value}
          onChangeText={field.onChange}
          isInvalid={fieldState.invalid}
        />
      )}
    </Field>
  );
}
