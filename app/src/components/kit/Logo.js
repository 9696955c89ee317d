import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { KEY_MARK_PATH } from '#domain/basics/key-mark.js';
import { colors } from '../../constants/theme';
import { Text } from './Text';

export function Logo({ size = 32, isMarkOnly }) {
  return (
    <View
      accessible
      role="img"
      aria-label="Chaabi"
      className="flex-row items-center"
      style={{ gap: size / 10 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={KEY_MARK_PATH} fill={colors.brand} fillRule="evenodd" />
      </Svg>
      {!isMarkOnly && (
        <Text
          weight="bold"
          color="pine"
          allowFontScaling={false}
          style={{ fontSize: size * 0.7, lineHeight: size, letterSpacing: -size / 50 }}
        >
          Chaabi
        </Text>
      )}
    </View>
  );
}
