import createIconSet from '@expo/vector-icons/createIconSet';
import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import materialGlyphs from '../../../generated/material-glyphs.json';
import materialFont from '../../../generated/MaterialIcons.ttf';
import { colors } from '../../constants/theme';

const Material = createIconSet(materialGlyphs, 'material-community', materialFont);

export const ICON_FONTS = { ...Feather.font, ...Material.font };

/**
 * A decorative glyph: Feather's if it has one by that name, and otherwise Material's. Write a name
 * out whole, and restart Metro after adding one: build-fonts.js keeps only those that it finds.
 */
export const Icon = memo(function Icon({ name, size = 20, color = 'ink' }) {
  const Glyph = name in Feather.glyphMap ? Feather : Material;
  return <Glyph aria-hidden name={name} size={size} color={colors[color]} />;
});
