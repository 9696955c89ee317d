import { View } from 'react-native';
import { CentrePin } from './CentrePin';
import { MapCanvas } from './MapCanvas';
import { useHasStreets } from './mapSupport';
import { StillSketch } from './sketch/StillSketch';
import { ZOOM } from './viewport/views';

/** A still picture of where something is. */
export function PinMap({ lat, lng, cityId, className = 'h-[200px]' }) {
  const hasStreets = useHasStreets();
  return (
    <View
      accessible
      role="img"
      aria-label="Map of the location"
      className={`overflow-hidden rounded-[25px] bg-fill ${className}`}
      style={{ pointerEvents: 'none' }}
    >
      {hasStreets ? (
        <MapCanvas mode="still" cityId={cityId} view={{ lat, lng, zoom: ZOOM.street - 1 }} />
      ) : (
        <StillSketch cityId={cityId} view={{ lat, lng, zoom: ZOOM.locality }} />
      )}
      <CentrePin />
    </View>
  );
}
