import { useUser } from '../../hooks/useUser';
import { useRoom, useWidthClass } from '../kit';

const LIST_BESIDE_MAP = { share: 0.58, least: 580 };

/**
 * Which of the list and the map show. A laptop has both, unless its view is the list alone, and a
 * guest never has the map.
 * @param {'list' | 'map'} [view]
 * @returns {{ hasList: boolean, hasMap: boolean, listWidth: number, otherView?: 'list' | 'map' }}
 *   `otherView` shows the map if it is hidden, and hides it if it shows.
 */
export function usePanes(view) {
  const room = useRoom();
  const isMember = Boolean(useUser());
  if (useWidthClass() !== 'laptop') {
    const hasMap = isMember && view === 'map';
    return { hasList: !hasMap, hasMap, listWidth: room, otherView: hasMap ? undefined : 'map' };
  }
  const hasMap = isMember && view !== 'list';
  const { share, least } = LIST_BESIDE_MAP;
  const listWidth = hasMap ? Math.max(least, Math.round(room * share)) : room;
  return { hasList: true, hasMap, listWidth, otherView: hasMap ? 'list' : undefined };
}
