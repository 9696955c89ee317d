import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import { degreesAcross, isSameView, zoomShowing } from './views';

const MIDDLE = { x: 0.5, y: 0.5 };
const GLIDE_MS = 300;
const PAINT_MS = 500;

function regionOf({ lat, lng, zoom }, width) {
  const longitudeDelta = degreesAcross(width, zoom);
  // The map fits the whole region, so a flat one lets the width decide the zoom.
  return { latitude: lat, longitude: lng, longitudeDelta, latitudeDelta: longitudeDelta / 10 };
}

function FaceMarker({ lat, lng, label, face, onPress, isBeneath }) {
  // Android copies a tracked marker into a bitmap on every frame.
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsPainted, PAINT_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      accessibilityRole="button"
      accessibilityLabel={label}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={MIDDLE}
      tracksViewChanges={!isPainted}
      zIndex={isBeneath ? 0 : 1}
      stopPropagation
      onPress={onPress}
    >
      {face}
    </Marker>
  );
}

/**
 * The one map, filling its parent. Mount it only if `canShowMap()`.
 * @param {object} props
 * @param {import('./views').MapView} props.view The map moves when this changes.
 * @param {(view: import('./views').MapView) => void} [props.onSettle] After every move, ours too.
 * @param {'still' | 'field' | 'page'} props.mode A picture, a form's control, or a screen of its own.
 * @param {{ key: string, lat: number, lng: number, label: string, face: import('react').ReactNode,
 *   onPress: () => void, isBeneath?: boolean }[]} [props.markers] A new face needs a new key.
 * @param {string} props.cityId Whose localities the web twin sketches when it has no tiles.
 */
export function MapCanvas({ view, mode, label, markers = [], onSettle, onPress }) {
  const { lat, lng, zoom } = view;
  const { width } = useWindowDimensions();
  const map = useRef(null);
  const shown = useRef(view);
  const [initialRegion] = useState(() => regionOf(view, width));
  const [isReady, setIsReady] = useState(false);
  const isStill = mode === 'still';

  useEffect(() => {
    const wanted = { lat, lng, zoom };
    if (!isReady || isSameView(shown.current, wanted)) return;
    shown.current = wanted;
    map.current.animateToRegion(regionOf(wanted, width), mode === 'page' ? GLIDE_MS : 0);
  }, [isReady, lat, lng, zoom, width, mode]);

  function settle({ latitude, longitude, longitudeDelta }) {
    if (!isReady || !(longitudeDelta > 0)) return;
    shown.current = { lat: latitude, lng: longitude, zoom: zoomShowing(width, longitudeDelta) };
    onSettle?.(shown.current);
  }

  return (
    <NativeMap
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle="light"
      liteMode={isStill}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
    >
      {markers.map(({ key, ...marker }) => (
        <FaceMarker key={key} {...marker} />
      ))}
    </NativeMap>
  );
}
