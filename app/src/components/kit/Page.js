import { View } from 'react-native';
import { WIDTHS } from '../../constants/theme';
import { PageMargin, marginAround, useRoom } from './room';

/** A Screen's white ground and centred column, which need no navigator around them. */
export function Page({ width = 'column', children }) {
  const margin = marginAround(WIDTHS[width], useRoom());
  return (
    <PageMargin value={margin}>
      <View className="flex-1 bg-white" style={{ paddingHorizontal: margin }}>
        {children}
      </View>
    </PageMargin>
  );
}
