import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like an Input, and opens a picker. */
export function InputButton({ label, text, placeholder, icon, isInvalid, onPress }) {
  return (
    <Touchable
      label={label}
      accessibilityHint={text}
      onPress={onPress}
      className={`flex-row items-center gap-2 rounded-xl border p-3.5 ${isInvalid ? 'border-bad' : 'border-outline'}`}
    >
      <Text variant="input" color={text ? 'ink' : 'muted'} className="flex-1">
        {text ?? placeholder}
      </Text>
      <Icon name={icon} color="label" />
    </Touchable>
  );
}
