import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar, Icon, Text, Touchable, useIsTextLarge } from '../kit';

/**
 * One thing that waits.
 * @param {object} props `children` go beneath it, and `action` beside it.
 * @param {[screen: string, params?: object]} [props.opens]
 */
export function Line({ icon, title, detail, note, isUrgent, opens, action, children }) {
  const navigation = useNavigation();
  const Box = opens ? Touchable : View;
  const layout = useIsTextLarge() ? '' : 'flex-row items-center';
  return (
    <View className="gap-2.5 py-3">
      <View className={`gap-2 ${layout}`}>
        <Box
          className="shrink grow flex-row items-center gap-3"
          {...(opens && { onPress: () => navigation.navigate(...opens) })}
        >
          <Avatar icon={icon} size={40} />
          <View className="flex-1">
            <Text variant="label" color={isUrgent ? 'bad' : 'ink'}>
              {title}
            </Text>
            {Boolean(detail) && <Text color="label">{detail}</Text>}
            {Boolean(note) && (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {note}
              </Text>
            )}
          </View>
          {opens && !action && <Icon name="chevron-right" color="outline" />}
        </Box>
        {action}
      </View>
      {children}
    </View>
  );
}
