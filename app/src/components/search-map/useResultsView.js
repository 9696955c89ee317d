import { useState } from 'react';
import { cityById } from '#domain/basics/cities.js';
import { findLocality } from '#domain/localities.js';
import { usePinsQuery } from '../../redux/api/searchApi';
import { ZOOM, boxHolding, isSameView, viewShowing } from '../shared/map/viewport/views';
import { searchedBox } from './searchedBox';

// Keeps a marker whole, and clear of the buttons along the map's edges.
const MARGIN = 64;
// Any closer, and a few results would show nothing of the area around them.
const CLOSEST_FIT = ZOOM.locality + 1;

function viewFitting(box, { width, height }) {
  const view = viewShowing(box, { width: width - 2 * MARGIN, height: height - 2 * MARGIN });
  return { ...view, zoom: Math.min(view.zoom, CLOSEST_FIT) };
}

function openingView(filters, size) {
  if (filters.bbox) return viewFitting(searchedBox(filters), size);
  const listed = findLocality(filters.cityId, filters.locality ?? '');
  const { lat, lng } = listed ?? cityById(filters.cityId);
  return { lat, lng, zoom: listed ? ZOOM.locality : ZOOM.city };
}

/** The map's view and its setter. It fits itself to each search's results until the user moves it. */
export function useResultsView(filters, size) {
  const [view, setView] = useState(() => openingView(filters, size));
  const [fitted, setFitted] = useState({ view });
  const occasion = JSON.stringify([filters, size.width, size.height]);
  // A screen beneath another has no size in a browser.
  const hasRoom = Math.min(size.width, size.height) > 2 * MARGIN;
  const isToFit = hasRoom && fitted.occasion !== occasion && isSameView(view, fitted.view);
  const { currentData } = usePinsQuery(
    { ...filters, bbox: searchedBox(filters).join() },
    { skip: !isToFit },
  );
  if (isToFit && currentData) {
    const { items } = currentData;
    const fitting = items.length > 0 ? viewFitting(boxHolding(items), size) : view;
    setFitted({ occasion, view: fitting });
    setView(fitting);
  }
  return [view, setView];
}
