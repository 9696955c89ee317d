import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap from 'react-native-maps';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useRoom } from '../../kit';
import { hasNativeMap } from './mapSupport';
import { Markers } from './Markers';
import { SketchMap } from './sketch/SketchMap';
import { degreesAcross, isSameView, zoomShowing } from './viewport/views';

const GLIDE_MS = 300;

function regionOf({ lat, lng, zoom }, width) {
  const longitudeDelta = degreesAcross(width, zoom);
  // The map fits the whole region, so a flat one lets the width decide the zoom.
  return { latitude: lat, longitude: lng, longitudeDelta, latitudeDelta: longitudeDelta / 10 };
}

function SteeredMap({ view, mode, label, markers = [], circles, onSettle, onPress }) {
  const { lat, lng, zoom } = view;
  const width = useRoom();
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
      {isReady && <Markers {...{ markers, circles }} />}
    </NativeMap>
  );
}

/** Out of sight, Android's map puts its markers aside, and later brings back even removed ones. */
function MapWhileInSight(props) {
  const isInSight = [useIsFocused(), useIsForeground()].every(Boolean);
  return isInSight && <SteeredMap {...props} />;
}

/**
 * The one map, filling its parent.
 * @param {object} props
 * @param {import('./viewport/views').MapView} props.view The map moves when this changes.
 * @param {(view: import('./viewport/views').MapView) => void} [props.onSettle] After every move, ours too.
 * @param {'still' | 'field' | 'page'} props.mode A picture, a form's control, or a screen of its own.
 * @param {{ key: string, lat: number, lng: number, label: string, face: import('react').ReactNode,
 *   onPress?: () => void, isBeneath?: boolean, isAbove?: boolean }[]} [props.markers] A new face
 *   needs a new key. One with no `onPress` is only a picture.
 * @param {import('./viewport/circles').MapCircle[]} [props.circles]
 * @param {string} props.cityId Whose localities are sketched where there are no streets.
 */
export function MapCanvas(props) {
  if (!hasNativeMap()) return <SketchMap {...props} />;
  const Canvas = Platform.OS === 'android' && props.markers ? MapWhileInSight : SteeredMap;
  return <Canvas {...props} />;
}
