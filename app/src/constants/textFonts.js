import Inter_400Regular from '../../generated/Inter_400Regular.ttf';
import Inter_500Medium from '../../generated/Inter_500Medium.ttf';
import Inter_600SemiBold from '../../generated/Inter_600SemiBold.ttf';
import Inter_700Bold from '../../generated/Inter_700Bold.ttf';

export const TEXT_FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };
