import { Fragment, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Circle, Marker } from 'react-native-maps';
import { shallowEqual } from 'react-redux';
import { CIRCLE_LOOK, keyOfCircle } from './viewport/circles';

const MIDDLE = { x: 0.5, y: 0.5 };
const PAINT_MS = 500;

function FaceMarker({ marker: { lat, lng, label, face, onPress, isBeneath } }) {
  // Android copies a tracked marker into a bitmap on every frame.
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsPainted, PAINT_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={MIDDLE}
      tracksViewChanges={!isPainted}
      zIndex={isBeneath ? 0 : 1}
      stopPropagation
      onPress={onPress}
    >
      {/* A marker is cut to its first native view, and one that only pads would be optimised away. */}
      <View collapsable={false}>{face}</View>
    </Marker>
  );
}

const Ring = ({ circle: { lat, lng, km } }) => (
  <Circle
    center={{ latitude: lat, longitude: lng }}
    radius={km * 1000}
    fillColor={CIRCLE_LOOK.fill}
    strokeColor={CIRCLE_LOOK.stroke}
    strokeWidth={CIRCLE_LOOK.strokeWidth}
  />
);

function useArrivalOrder(markers) {
  const [earlier, setEarlier] = useState([]);
  const byKey = new Map(markers.map((marker) => [marker.key, marker]));
  const keys = [...new Set([...earlier.filter((key) => byKey.has(key)), ...byKey.keys()])];
  if (!shallowEqual(keys, earlier)) setEarlier(keys);
  return keys.map((key) => byKey.get(key));
}

/**
 * A native map's markers and circles. On Android one that is inserted before another overwrites it in
 * the map's list, and that other can then never be removed. So new markers only ever join at the end.
 */
export function Markers({ markers, circles = [] }) {
  // React Native puts a lower zIndex first, so all start afresh when anything arrives beneath.
  const beneath = markers.filter(({ isBeneath }) => isBeneath).map(({ key }) => key);
  return (
    <Fragment key={[...circles.map(keyOfCircle), ...beneath].join()}>
      {circles.map((circle) => (
        <Ring key={keyOfCircle(circle)} circle={circle} />
      ))}
      {useArrivalOrder(markers).map((marker) => (
        <FaceMarker key={marker.key} marker={marker} />
      ))}
    </Fragment>
  );
}
