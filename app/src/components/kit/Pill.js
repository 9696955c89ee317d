import { View } from 'react-native';
import { colors } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A short status. A lifecycle's state fits as it is: `<Pill {...LIFECYCLE.states[status]} />`.
 * @param {{ label: string, icon?: string, endIcon?: string, tone?: 'neutral' | 'good' | 'waiting' | 'bad' | 'info' | 'onPhoto' }} props
 */
export function Pill({ label, tone = 'neutral', icon, endIcon }) {
  const [color, fill] = tone === 'onPhoto' ? ['white', 'scrim'] : [tone, `${tone}Tint`];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={14} color={color} />}
    </View>
  );
}
