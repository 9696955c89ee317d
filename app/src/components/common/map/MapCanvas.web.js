import { Suspense, lazy } from 'react';
import { LeafletMap } from './leaflet/LeafletMap';
import { loadLeaflet } from './leaflet/library';
import { StillSketch } from './sketch/StillSketch';

// Leaflet is fetched only when a map is first shown. If that fails, the sketch stays.
const LiveMap = lazy(() =>
  loadLeaflet().then(
    () => ({ default: LeafletMap }),
    () => ({ default: StillSketch }),
  ),
);

export function MapCanvas(props) {
  return (
    <Suspense fallback={<StillSketch {...props} />}>
      <LiveMap {...props} />
    </Suspense>
  );
}
