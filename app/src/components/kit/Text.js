import { Text as NativeText } from 'react-native';
import { colors, fonts, typography } from '../../constants/theme';

/** `variant`, `color` and `weight` are keys of the theme's `typography`, `colors` and `fonts`. */
export function Text({ variant = 'body', color = 'ink', weight, style, ...props }) {
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
