import { View } from 'react-native';
import { Text } from './Text';

/** A name and its value side by side if they fit, as on a receipt. Nothing is drawn without a value. */
export function Fact({ label, value, isTotal, color = 'ink' }) {
  if (value === null || value === undefined || value === false) return null;
  return (
    <View
      className={`flex-row flex-wrap justify-between gap-x-4 ${isTotal ? 'border-t border-line pt-3' : ''}`}
    >
      <Text
        variant={isTotal ? 'heading' : 'body'}
        color={isTotal ? 'ink' : 'muted'}
        className="max-w-full"
      >
        {label}
      </Text>
      <Text selectable variant={isTotal ? 'heading' : 'label'} color={color} className="max-w-full">
        {value}
      </Text>
    </View>
  );
}
