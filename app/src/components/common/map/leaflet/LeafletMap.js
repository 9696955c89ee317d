import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../../../constants/theme';
import { Text } from '../../../kit';
import { keyOfCircle } from '../viewport/circles';
import { ZOOM, isSameView } from '../viewport/views';
import { CircleLayer, FaceMarker, SketchLayer, TileLayer, viewOf } from './layers';
import { L } from './library';
import { useTiles } from './useTiles';

// The z-index keeps Leaflet's own layers beneath whatever floats over the map.
const FILL = { position: 'absolute', inset: 0, zIndex: 0, background: colors.fill };

const GESTURES = {
  still: { dragging: false, keyboard: false, scrollWheelZoom: false },
  // The wheel scrolls the form, and zooming leaves the pin where it is.
  field: { scrollWheelZoom: false, doubleClickZoom: 'center', touchZoom: 'center', inertia: false },
  page: {},
};

const OPTIONS = {
  minZoom: ZOOM.widest,
  maxZoom: ZOOM.closest,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  // During an animated zoom Leaflet drops further moves, and throws if the map is removed.
  zoomAnimation: false,
};

/** MapCanvas in a browser. */
export function LeafletMap({
  view,
  mode,
  cityId,
  label,
  markers = [],
  circles = [],
  onSettle,
  onPress,
}) {
  const { lat, lng, zoom } = view;
  const element = useRef(null);
  const [map, setMap] = useState(null);
  const tiles = useTiles();
  const animate = !useReducedMotion() && mode === 'page';

  const settle = useEffectEvent(({ target }) => onSettle?.(viewOf(target)));
  const press = useEffectEvent(() => onPress?.());
  const create = useEffectEvent(() =>
    L.map(element.current, { ...OPTIONS, ...GESTURES[mode] }).setView([lat, lng], zoom),
  );

  useEffect(() => {
    const created = create();
    created.on({ moveend: (event) => settle(event), click: () => press() });
    const resizes = new ResizeObserver(() => created.invalidateSize());
    resizes.observe(element.current);
    created.whenReady(() => setMap(created));
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (!map || isSameView(viewOf(map), { lat, lng, zoom })) return;
    map.setView([lat, lng], zoom, { animate });
  }, [map, lat, lng, zoom, animate]);

  return (
    <div ref={element} role="group" aria-label={label} style={FILL}>
      {map && (
        <>
          {tiles.credit && (
            <Text variant="caption" className="absolute bottom-0 right-0 z-[800] bg-white/80 px-4">
              {tiles.credit}
            </Text>
          )}
          {tiles.url ? (
            <TileLayer map={map} url={tiles.url} />
          ) : (
            <SketchLayer map={map} cityId={cityId} />
          )}
          {circles.map((circle) => (
            <CircleLayer key={keyOfCircle(circle)} map={map} {...circle} />
          ))}
          {markers.map(({ key, ...marker }) => (
            <FaceMarker key={key} map={map} {...marker} />
          ))}
        </>
      )}
    </div>
  );
}
