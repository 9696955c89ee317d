import { useState } from 'react';
import { cityById } from '#domain/basics/cities.js';
import { distanceKm } from '#domain/basics/geo.js';
import { findLocality } from '#domain/localities.js';
import { valuesOf } from '#domain/search/comma-lists.js';
import { ZOOM, boxHolding, isSameView, viewShowing } from '../common/map/viewport/views';
import { searchedBox } from './searchedBox';

// Keeps a marker whole, and clear of the buttons at the map's top and foot.
const MARGINS = { width: 80, height: 160 };
// Any closer, and a few results would show nothing of the area around them.
const CLOSEST_FIT = ZOOM.locality + 1;
const CENTRAL_SHARE = 0.8;

function viewFitting(box, { width, height }) {
  const view = viewShowing(box, { width: width - MARGINS.width, height: height - MARGINS.height });
  return { ...view, zoom: Math.min(view.zoom, CLOSEST_FIT) };
}

/** Of more results than a map can show, a few far-flung ones would shrink the rest to one marker. */
function withoutOutskirts(pins) {
  const meanOf = (axis) => pins.reduce((sum, pin) => sum + pin[axis], 0) / pins.length;
  const middle = { lat: meanOf('lat'), lng: meanOf('lng') };
  return pins
    .map((pin) => ({ ...pin, km: distanceKm(pin, middle) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, Math.ceil(pins.length * CENTRAL_SHARE));
}

function openingView(filters, size) {
  if (filters.bbox) return viewFitting(searchedBox(filters), size);
  const listed = findLocality(filters.cityId, valuesOf(filters.locality)[0] ?? '');
  const { lat, lng } = listed ?? cityById(filters.cityId);
  return { lat, lng, zoom: listed ? ZOOM.locality : ZOOM.city };
}

/** The map's view and its setter. It fits itself to each search's results until the user moves it. */
export function useResultsView({ currentData }, filters, size) {
  const [view, setView] = useState(() => openingView(filters, size));
  const [fitted, setFitted] = useState({ view });
  const occasion = JSON.stringify([filters, size.width, size.height]);
  // A screen beneath another has no size in a browser.
  const hasRoom = size.width > MARGINS.width && size.height > MARGINS.height;
  const isToFit = hasRoom && fitted.occasion !== occasion && isSameView(view, fitted.view);
  if (isToFit && currentData) {
    const pins = currentData.isPartial ? withoutOutskirts(currentData.items) : currentData.items;
    const fitting = pins.length > 0 ? viewFitting(boxHolding(pins), size) : view;
    setFitted({ occasion, view: fitting });
    setView(fitting);
  }
  return [view, setView];
}
