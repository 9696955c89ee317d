import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Text } from './Text';

/**
 * @param {{ icon: string, title: string, message?: string, action?: object, footnote?: string }} props
 *   `action` is a Button's props.
 */
export function EmptyState({ icon, title, message, action, footnote }) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-16">
      <Avatar icon={icon} size={104} />
      <Text variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {message && (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button kind="secondary" isSmall className="mt-3" {...action} />}
      {footnote && (
        <Text selectable variant="caption" color="muted" className="mt-2 text-center">
          {footnote}
        </Text>
      )}
    </View>
  );
}
