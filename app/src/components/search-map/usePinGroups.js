import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { usePinsQuery } from '../../redux/api/searchApi';
import { boxOf } from '../common/map/viewport/views';
import { groupsIn, indexPins } from './clusters';
import { narrowedTo } from './searchedBox';

const PAUSE_BETWEEN_MOVES_MS = 200;
// A marker whose centre is just off the map still shows in part.
const MARGIN = 40;

/**
 * The markers of a view. Only a search with more pins than one answer holds asks again as the map
 * moves, and the previous pins then stay until the answer for the latest box arrives.
 * @param {object} whole The query for the pins of the whole search.
 */
export function usePinGroups(whole, filters, view, { width, height }) {
  const box = boxOf(view, { width: width + 2 * MARGIN, height: height + 2 * MARGIN });
  // The first box waits too, since it is drawn before the map has been measured.
  const bbox = useDebounced(narrowedTo(box, filters).bbox, PAUSE_BETWEEN_MOVES_MS, null);
  const isCrowded = Boolean(bbox && whole.currentData?.isPartial);
  const inView = usePinsQuery({ ...filters, bbox }, { skip: !isCrowded });
  const query = isCrowded ? inView : whole;
  // After a failure the previous pins may belong to other filters.
  const pins = (query.isError ? query.currentData : (query.data ?? whole.data))?.items;
  const { fontScale } = useWindowDimensions();
  const index = useMemo(() => indexPins(pins ?? [], fontScale), [pins, fontScale]);
  return { query, index, groups: groupsIn(index, box, view.zoom) };
}
