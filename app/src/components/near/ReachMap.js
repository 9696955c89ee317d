import { View } from 'react-native';
import { MapCanvas } from '../common/map/MapCanvas';
import { placeMarker } from '../common/map/placeMarkers';
import { boxHoldingCircles, circlesAround } from '../common/map/viewport/circles';
import { useSize } from '../common/map/viewport/useSize';
import { viewShowing } from '../common/map/viewport/views';

const HEIGHT = 240;

/** A still picture of the places, and of the ground within `km` of each. */
export function ReachMap({ cityId, places, km }) {
  const [{ width }, onLayout] = useSize();
  const circles = circlesAround(places, km);
  // Names would hide the ground that the circles share.
  const markers = places.map((place) => placeMarker(place, false));
  // A screen beneath another has no size in a browser.
  const view = viewShowing(boxHoldingCircles(circles), { width: width || HEIGHT, height: HEIGHT });
  return (
    <View
      accessible
      role="img"
      aria-label="Map of the places and their circles"
      className="overflow-hidden rounded-[25px] bg-fill"
      style={{ height: HEIGHT, pointerEvents: 'none' }}
      onLayout={onLayout}
    >
      <MapCanvas mode="still" {...{ cityId, view, markers, circles }} />
    </View>
  );
}
