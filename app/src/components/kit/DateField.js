import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { DateInput } from './DateInput';
import { Field } from './Field';
import { IconButton } from './IconButton';

/** A day, kept as `YYYY-MM-DD`. One that is not required can be cleared. */
export function DateField({ control, name, min, max, ...fieldProps }) {
  const { label, isRequired } = fieldProps;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <DateInput
            {...{ label, min, max }}
            value={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        </View>
        {Boolean(field.value) && !isRequired && (
          <IconButton icon="x" label={`Clear ${label}`} onPress={() => field.onChange('')} />
        )}
      </View>
    </Field>
  );
}
