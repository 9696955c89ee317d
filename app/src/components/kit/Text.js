import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, fonts, typography } from '../../constants/theme';

const sheetOf = (property, values) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, { [property]: value }])),
  );

// A browser compiles a sheet's styles once, and any other style each time that it is drawn.
const VARIANTS = StyleSheet.create(typography);
const COLORS = sheetOf('color', colors);
const WEIGHTS = sheetOf('fontFamily', fonts);

/** `variant`, `color` and `weight` are keys of the theme's `typography`, `colors` and `fonts`. */
export function Text({ variant = 'body', color = 'ink', weight, style, ...props }) {
  return (
    <NativeText {...props} style={[VARIANTS[variant], COLORS[color], WEIGHTS[weight], style]} />
  );
}
