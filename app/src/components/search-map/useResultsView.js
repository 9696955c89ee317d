import { useState } from 'react';
import { cityById } from '#domain/basics/cities.js';
import { distanceKm } from '#domain/basics/geo.js';
import { findLocality } from '#domain/localities.js';
import { valuesOf } from '#domain/search/comma-lists.js';
import { boxHoldingCircles } from '../common/map/viewport/circles';
import { ZOOM, boxHolding, isSameView, viewShowing } from '../common/map/viewport/views';
import { searchedBox } from './searchedBox';

// Keeps a marker whole, and clear of the buttons at the map's top and foot.
const MARGINS = { width: 80, height: 160 };
// Any closer, and a few results would show nothing of the area around them.
const CLOSEST_FIT = ZOOM.locality + 1;
const CENTRAL_SHARE = 0.8;

function viewFitting(box, { width, height }, margins = MARGINS) {
  const view = viewShowing(box, { width: width - margins.width, height: height - margins.height });
  return { ...view, zoom: Math.min(view.zoom, CLOSEST_FIT) };
}

// A circle's rim may touch the map's edge, or pass beneath a button.
const viewOfCircles = (circles, size) =>
  viewFitting(boxHoldingCircles(circles), size, { width: 0, height: 0 });

/** Of more results than a map can show, a few far-flung ones would shrink the rest to one marker. */
function withoutOutskirts(pins) {
  const meanOf = (axis) => pins.reduce((sum, pin) => sum + pin[axis], 0) / pins.length;
  const middle = { lat: meanOf('lat'), lng: meanOf('lng') };
  return pins
    .map((pin) => ({ ...pin, km: distanceKm(pin, middle) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, Math.ceil(pins.length * CENTRAL_SHARE));
}

const listedLocalities = ({ cityId, locality }) =>
  valuesOf(locality).flatMap((name) => findLocality(cityId, name) ?? []);

function openingView(filters, circles, size) {
  if (circles.length > 0) return viewOfCircles(circles, size);
  if (filters.bbox) return viewFitting(searchedBox(filters), size);
  const listed = listedLocalities(filters);
  if (listed.length > 1) return viewFitting(boxHolding(listed), size);
  const { lat, lng } = listed[0] ?? cityById(filters.cityId);
  return { lat, lng, zoom: listed[0] ? ZOOM.locality : ZOOM.city };
}

/** The circles, or else the pins and, of several localities, also any that has none. */
function viewOfResults({ items, isPartial }, filters, circles, size) {
  if (circles.length > 0) return viewOfCircles(circles, size);
  const listed = listedLocalities(filters);
  const points = [...(isPartial ? withoutOutskirts(items) : items), ...(listed[1] ? listed : [])];
  return points.length > 0 ? viewFitting(boxHolding(points), size) : undefined;
}

/**
 * The map's view, its setter, and whether the user has moved it. Until then it fits itself to each
 * search's results.
 */
export function useResultsView({ currentData }, filters, circles, size) {
  const [view, setView] = useState(() => openingView(filters, circles, size));
  const [fitted, setFitted] = useState({ view });
  const occasion = JSON.stringify([filters, size.width, size.height]);
  // A screen beneath another has no size in a browser.
  const hasRoom = size.width > MARGINS.width && size.height > MARGINS.height;
  const isMoved = !isSameView(view, fitted.view);
  const isToFit = hasRoom && fitted.occasion !== occasion && !isMoved;
  if (isToFit && currentData) {
    const fitting = viewOfResults(currentData, filters, circles, size) ?? view;
    setFitted({ occasion, view: fitting });
    setView(fitting);
  }
  return [view, setView, isMoved];
}
