import { View } from 'react-native';
import { Text } from './Text';

/** A name and its value on one line, as on a receipt. Nothing is drawn without a value. */
export function Fact({ label, value, isTotal, color = 'ink' }) {
  if (value === null || value === undefined || value === false) return null;
  return (
    <View
      className={`flex-row justify-between gap-4 ${isTotal ? 'border-t border-line pt-3' : ''}`}
    >
      <Text
        variant={isTotal ? 'heading' : 'body'}
        color={isTotal ? 'ink' : 'muted'}
        className="max-w-[60%]"
      >
        {label}
      </Text>
      <Text
        selectable
        variant={isTotal ? 'heading' : 'label'}
        color={color}
        className="flex-1 text-right"
      >
        {value}
      </Text>
    </View>
  );
}
