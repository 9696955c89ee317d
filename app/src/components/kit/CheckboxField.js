import { Checkbox } from 'expo-checkbox';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { colors } from '../../constants/theme';
import { Field } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function CheckboxField({ control, name, label, hint }) {
  const { field, fieldState } = useController({ control, name });
  const isChecked = Boolean(field.value);
  return (
    <Field hint={hint} error={fieldState.error?.message}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={isChecked}
        onPress={() => field.onChange(!isChecked)}
        className="flex-row items-center gap-3"
      >
        {/* The whole line is the control, since on the web the library's own cannot be given a name. */}
        <View aria-hidden inert style={{ pointerEvents: 'none' }}>
          <Checkbox
            value={isChecked}
            color={isChecked ? colors.brand : colors.outline}
            style={{ width: 24, height: 24, borderRadius: 6 }}
          />
        </View>
        <Text color="label" className="flex-1">
          {label}
        </Text>
      </Touchable>
    </Field>
  );
}
