import { View } from 'react-native';
import { shadows } from '../../constants/theme';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';
import { useWidthClass } from './useWidthClass';

/**
 * Shadowed tiles in two columns: one in large text, and three for many on a wide screen.
 * With a `value` (even null) they are a choice.
 * @param {{ tiles: { key: string, title: string, icon: string, detail?: string }[], onPress: (key: string) => void }} props
 */
export function Tiles({ tiles, value, onPress, label, writes }) {
  const isChoice = value !== undefined;
  const usualWidth = useWidthClass() !== 'phone' && tiles.length > 4 ? 'w-1/3' : 'w-1/2';
  const width = useIsTextLarge() ? 'w-full' : usualWidth;
  return (
    <View
      role={isChoice ? 'radiogroup' : 'group'}
      aria-label={label}
      className="-m-1.5 flex-row flex-wrap"
    >
      {tiles.map(({ key, title, detail, icon }) => (
        <View key={key} className={`${width} p-1.5`}>
          <Touchable
            {...(isChoice && { role: 'radio', 'aria-checked': key === value })}
            writes={writes}
            onPress={() => onPress(key)}
            style={shadows.card}
            className={`grow gap-2.5 rounded-[21px] border-2 bg-white p-3.5 ${key === value ? 'border-brand' : 'border-white'}`}
          >
            <View className="flex-row justify-between">
              <Avatar standsAlone icon={icon} size={44} />
              {key === value && <Icon name="check-circle" color="brand" />}
            </View>
            <View>
              <Text variant="row" weight="semibold">
                {title}
              </Text>
              {detail && (
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              )}
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
