import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Builds the app with a Google Maps key or without one, which only Android minds. */
export function setMapKey(hasAndroidMapKey, { isInExpoGo = false } = {}) {
  Constants.expoConfig.extra = { hasAndroidMapKey };
  Constants.executionEnvironment = isInExpoGo ? 'storeClient' : 'bare';
}

/** Drags the sketch that stands in for a map, by so many points. */
export const dragSketch = (translationX, translationY) =>
  act(() => fireGestureHandler(getByGestureTestId('sketch'), [{ translationX, translationY }]));

/** Drags the map to a new centre. */
export async function moveMap({ lat, lng }) {
  const map = await screen.findByTestId('map');
  const { longitudeDelta } = map.props.shown;
  fireEvent(map, 'move', { latitude: lat, longitude: lng, longitudeDelta });
}

export const Marker = (props) => <View accessible testID="marker" {...props} />;

export const Circle = (props) => <View testID="circle" {...props} />;

/** Like a real map, it settles after every move, its first layout too, and never quite exactly. */
export default function MapView({
  ref,
  initialRegion,
  onMapReady,
  onRegionChangeComplete,
  ...props
}) {
  const [shown, setShown] = useState(null);
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => setShown(region) }));

  const load = useEffectEvent(() => {
    onMapReady();
    setShown(initialRegion);
  });
  const settle = useEffectEvent(onRegionChangeComplete);
  useEffect(() => void Promise.resolve().then(() => load()), []);
  useEffect(() => {
    if (shown) settle({ ...shown, latitude: shown.latitude + shown.longitudeDelta / 1000 });
  }, [shown]);

  return shown && <View testID="map" shown={shown} onMove={setShown} {...props} />;
}
