import { Checkbox } from 'expo-checkbox';
import { useController } from 'react-hook-form';
import { Pressable } from 'react-native';
import { colors } from '../../constants/theme';
import { Field } from './Field';
import { Text } from './Text';

export function CheckboxField({ control, name, label, hint }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field hint={hint} error={fieldState.error?.message}>
      {/* The whole line toggles, while assistive technology meets only the box. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => field.onChange(!field.value)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      >
        <Checkbox
          aria-label={label}
          value={Boolean(field.value)}
          onValueChange={field.onChange}
          color={field.value ? colors.brand : colors.outline}
          style={{ width: 24, height: 24, borderRadius: 6 }}
        />
        <Text aria-hidden color="label" className="flex-1">
          {label}
        </Text>
      </Pressable>
    </Field>
  );
}
