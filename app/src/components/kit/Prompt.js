import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

/** A suggestion, with its buttons as `children`. */
export function Prompt({ title, message, children }) {
  return (
    <Card isOutlined>
      <View className="gap-0.5">
        <Text variant="row" weight="semibold">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      {children}
    </Card>
  );
}
