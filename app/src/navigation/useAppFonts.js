import { useFonts } from 'expo-font';
import { ICON_FONTS } from '../components/kit/Icon';
import { TEXT_FONTS } from '../constants/textFonts';

const FONTS = { ...TEXT_FONTS, ...ICON_FONTS };

/** True once the fonts have loaded, or failed to: the system's font beats a blank screen. */
export function useAppFonts() {
  const [haveLoaded, error] = useFonts(FONTS);
  return haveLoaded || Boolean(error);
}
