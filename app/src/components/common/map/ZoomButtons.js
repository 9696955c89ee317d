import { View } from 'react-native';
import { IconButton } from '../../kit';
import { ZOOM } from './viewport/views';

/** Zooming for one thumb or a mouse, in a map's top corner. */
export function ZoomButtons({ zoom, onChange }) {
  const stepBy = (step) =>
    onChange(Math.max(ZOOM.widest, Math.min(ZOOM.closest, Math.round(zoom) + step)));
  return (
    <View className="absolute right-3 top-3 gap-2">
      <IconButton isRaised icon="plus" label="Zoom in" isRepeatable onPress={() => stepBy(1)} />
      <IconButton isRaised icon="minus" label="Zoom out" isRepeatable onPress={() => stepBy(-1)} />
    </View>
  );
}
