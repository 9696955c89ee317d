import { Suspense, lazy } from 'react';
import { StillSketch } from './sketch/StillSketch';

// Leaflet is fetched only when a map is first shown. If that fails, the sketch stays.
const LeafletMap = lazy(() =>
  import('./leaflet/LeafletMap').catch(() => ({ default: StillSketch })),
);

export function MapCanvas(props) {
  return (
    <Suspense fallback={<StillSketch {...props} />}>
      <LeafletMap {...props} />
    </Suspense>
  );
}
