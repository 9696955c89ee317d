import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

/**
 * A disc with a person's initial, or with an icon. It gives its room to large text beside it, unless
 * it `standsAlone`.
 */
export function Avatar({ name, icon = 'user', size = 48, standsAlone }) {
  if (useIsTextLarge() && !standsAlone) return null;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-mint"
      style={{ width: size, height: size }}
    >
      {name ? (
        <Text
          weight="semibold"
          color="forest"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {[...name][0].toUpperCase()}
        </Text>
      ) : (
        <Icon name={icon} size={Math.round(size * 0.46)} color="forest" />
      )}
    </View>
  );
}
