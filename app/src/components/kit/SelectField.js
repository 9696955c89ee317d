import { Picker } from '@react-native-picker/picker';
import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { colors, typography } from '../../constants/theme';
import { Button } from './Button';
import { Field } from './Field';
import { InputButton } from './InputButton';
import { Sheet } from './Sheet';

const DROPDOWN = {
  ...typography.input,
  minHeight: 50,
  color: colors.ink,
  backgroundColor: colors.transparent,
};

function Options({ label, options, value, onChange, placeholder, style }) {
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      selectedValue={String(value ?? '')}
      onValueChange={(key) => onChange(key)}
      style={style}
    >
      {!(value in options) && <Picker.Item label={placeholder} value="" />}
      {Object.entries(options).map(([key, title]) => (
        <Picker.Item key={key} label={title} value={key} />
      ))}
    </Picker>
  );
}

function Dropdown({ isInvalid, ...props }) {
  return (
    <View className={`rounded-xl border web:px-2.5 ${isInvalid ? 'border-bad' : 'border-outline'}`}>
      <Options {...props} style={DROPDOWN} />
    </View>
  );
}

/** On iOS the picker is a tall wheel, so it waits in a sheet. */
function Wheel({ isInvalid, ...props }) {
  const { label, options, value, placeholder } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <InputButton
        {...{ label, placeholder, isInvalid }}
        text={options[value]}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Options {...props} />
        <Button title="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const Select = Platform.OS === 'ios' ? Wheel : Dropdown;

/** @param {{ options: Record<string, string> }} props */
export const SelectField = memo(function SelectField({
  control,
  name,
  options,
  placeholder = 'Choose',
  ...fieldProps
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Select
        {...{ options, placeholder }}
        label={fieldProps.label}
        value={field.value}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
});
