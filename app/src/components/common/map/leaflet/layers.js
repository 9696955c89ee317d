import { startTransition, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Sketch } from '../sketch/Sketch';
import { CIRCLE_LOOK } from '../viewport/circles';
import { boxOf } from '../viewport/views';
import { L } from './library';

// The sketch reaches beyond the map's edges, so that a drag uncovers no blank ground.
const SKETCH_SPREAD = 3;

export const viewOf = (map) => ({ ...map.getCenter().wrap(), zoom: map.getZoom() });

function show(layer, map) {
  layer.addTo(map);
  return () => void layer.remove();
}

export function TileLayer({ map, url }) {
  // Tile servers want to know which site is asking, and our pages send no referrer by default.
  useEffect(() => show(L.tileLayer(url, { referrerPolicy: 'origin' }), map), [map, url]);
  return null;
}

function frameOf(map) {
  const { x: width, y: height } = map.getSize().multiplyBy(SKETCH_SPREAD);
  return { ...viewOf(map), width, height };
}

export function SketchLayer({ map, cityId }) {
  const [element] = useState(() => L.SVG.create('svg'));
  const [frame, setFrame] = useState(() => frameOf(map));

  useEffect(() => {
    const redraw = () => startTransition(() => setFrame(frameOf(map)));
    map.on('moveend', redraw);
    return () => void map.off('moveend', redraw);
  }, [map]);

  useLayoutEffect(() => {
    const [west, south, east, north] = boxOf(frame, frame);
    const bounds = L.latLngBounds([south, west], [north, east]);
    // Where tiles would be, and so beneath the circles.
    return show(L.svgOverlay(element, bounds, { pane: 'tilePane' }), map);
  }, [map, element, frame]);

  return createPortal(<Sketch cityId={cityId} {...frame} />, element);
}

const CIRCLE = {
  color: CIRCLE_LOOK.stroke,
  weight: CIRCLE_LOOK.strokeWidth,
  fillColor: CIRCLE_LOOK.fill,
  fillOpacity: 1,
  interactive: false,
};

export function CircleLayer({ map, lat, lng, km }) {
  useEffect(
    () => show(L.circle([lat, lng], { ...CIRCLE, radius: km * 1000 }), map),
    [map, lat, lng, km],
  );
  return null;
}

const CENTRED = { position: 'absolute', width: 'max-content', translate: '-50% -50%' };

export function FaceMarker({ map, lat, lng, label, face, onPress, isBeneath, isAbove }) {
  const [element] = useState(() => document.createElement('div'));
  const press = useEffectEvent(() => onPress?.());
  const interactive = Boolean(onPress);
  const zIndexOffset = isBeneath ? -1000 : isAbove ? 1000 : 0;

  useEffect(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [0, 0] });
    const options = { icon, zIndexOffset, interactive, keyboard: false, riseOnHover: true };
    const marker = L.marker([lat, lng], options);
    marker.on('click', () => press());
    return show(marker, map);
  }, [map, element, lat, lng, zIndexOffset, interactive]);

  const [Tag, kind] = interactive ? ['button', { type: 'button' }] : ['div', { role: 'img' }];
  return createPortal(
    <Tag {...kind} aria-label={label} style={CENTRED}>
      {face}
    </Tag>,
    element,
  );
}
