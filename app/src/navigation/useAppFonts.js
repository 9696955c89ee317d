import { useFonts } from 'expo-font';
import Inter_400Regular from '../../generated/Inter_400Regular.ttf';
import Inter_500Medium from '../../generated/Inter_500Medium.ttf';
import Inter_600SemiBold from '../../generated/Inter_600SemiBold.ttf';
import Inter_700Bold from '../../generated/Inter_700Bold.ttf';
import { ICON_FONTS } from '../components/kit/Icon';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...ICON_FONTS,
};

/** True once the fonts have loaded, or failed to: the system's font beats a blank screen. */
export function useAppFonts() {
  const [haveLoaded, error] = useFonts(FONTS);
  return haveLoaded || Boolean(error);
}
