import { View } from 'react-native';
import { Text } from './Text';

/** A titled part of a page. `action` sits at the end of the title's line. */
export function Section({ title, action, className = '', children }) {
  return (
    <View className={`gap-3 ${className}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Text variant="section" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
