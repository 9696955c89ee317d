import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../../constants/theme';

/** A decorative glyph: Feather's if it has one by that name, and otherwise Material's. */
export function Icon({ name, size = 20, color = 'ink' }) {
  const Glyph = name in Feather.glyphMap ? Feather : MaterialCommunityIcons;
  return <Glyph aria-hidden name={name} size={size} color={colors[color]} />;
}
