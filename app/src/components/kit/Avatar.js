import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** A disc with a person's initial, or with an icon. */
export function Avatar({ name, icon = 'user', size = 48 }) {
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
