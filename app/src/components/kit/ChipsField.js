import { memo } from 'react';
import { useController } from 'react-hook-form';
import { Chips } from './Chips';
import { Field } from './Field';

export const ChipsField = memo(function ChipsField({ control, name, options, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Chips
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
});
