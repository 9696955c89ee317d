import { useState } from 'react';
import { View } from 'react-native';
import { cityById } from '#domain/basics/cities.js';
import { CentrePin } from './CentrePin';
import { MapCanvas } from './MapCanvas';
import { useHasStreets } from './mapSupport';
import { ZOOM, isCentredOn, isSameView } from './viewport/views';
import { ZoomButtons } from './ZoomButtons';

/**
 * A map that is dragged beneath a fixed pin. Until there is a `pin`, it shows the place that the pin
 * will be `around`, or else the whole city.
 */
export function PinPicker({ cityId, pin, around, icon, onChange }) {
  const closeZoom = useHasStreets() ? ZOOM.street : ZOOM.locality;
  const [chosenZoom, setChosenZoom] = useState(null);
  const spot = pin ?? around;
  const { lat, lng } = spot ?? cityById(cityId);
  const view = { lat, lng, zoom: chosenZoom ?? (spot ? closeZoom : ZOOM.city) };

  // A map also settles by itself, a hair off. Moving the pin for that would unlist a live listing.
  function follow(settled) {
    if (isSameView(settled, view)) return;
    setChosenZoom(settled.zoom);
    if (!isCentredOn(settled, view)) onChange({ lat: settled.lat, lng: settled.lng });
  }

  return (
    <View className="h-60 overflow-hidden rounded-[25px] bg-fill">
      <MapCanvas mode="field" label="Map beneath the pin" {...{ cityId, view }} onSettle={follow} />
      <CentrePin isPlaced={Boolean(pin)} icon={icon} />
      <ZoomButtons zoom={view.zoom} onChange={setChosenZoom} />
    </View>
  );
}
