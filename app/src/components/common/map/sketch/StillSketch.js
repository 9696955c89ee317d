import { View } from 'react-native';
import { useSize } from '../viewport/useSize';
import { Sketch } from './Sketch';

/** The sketch of one view, filling its parent. It needs no map library. */
export function StillSketch({ cityId, view }) {
  const [{ width, height }, onLayout] = useSize();
  return (
    <View className="absolute inset-0 bg-fill" onLayout={onLayout}>
      <Sketch {...{ cityId, width, height }} {...view} />
    </View>
  );
}
