import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const animateToRegion = jest.fn();

export const Marker = (props) => <View testID="marker" {...props} />;

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="map" {...props} />;
}
