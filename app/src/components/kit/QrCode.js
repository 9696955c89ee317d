import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { colors } from '../../constants/theme';

// The margin that the standard asks for, in modules.
const QUIET_ZONE = 4;

export function QrCode({ text, label, size = 240 }) {
  const { data } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label} className="self-center bg-white">
      <Svg width={size} height={size} viewBox={`0 0 ${data.length} ${data.length}`}>
        <Path d={squares.join('')} fill={colors.ink} />
      </Svg>
    </View>
  );
}
