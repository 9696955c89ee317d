import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Frosted } from './Frosted';
import { OfflineBanner } from './OfflineBanner';
import { InSidePane, useBleed } from './room';

/** The frosted top of a screen: clear of the status bar, with the offline banner beneath. */
export function TopBar({ children, className = '' }) {
  const { top } = useSafeAreaInsets();
  const bleed = useBleed();
  return (
    <Frosted className={`z-10 ${className}`} style={{ paddingTop: top, ...bleed.outer }}>
      <View style={bleed.inner}>{children}</View>
      {!use(InSidePane) && <OfflineBanner />}
    </Frosted>
  );
}
