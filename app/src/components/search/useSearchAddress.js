import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { searchFromLink } from '#domain/search/changes.js';
import { queryOf, queryString } from '#domain/search/filters.js';
import { useUser } from '../../hooks/useUser';
import { selectLastSearch } from '../../redux/slices/recentSearchesSlice';

const VIEWS = ['list', 'map'];

const viewIn = (params) => VIEWS.find((view) => view === params?.view);

const partsOf = (params) => queryString(params ?? {}).split('&');
const isSameAddress = (one, other) => String(partsOf(one).sort()) === String(partsOf(other).sort());

/**
 * What a route's params ask for, or else the last search. Whatever they leave out or get wrong is
 * then put right in them, so that the address shows anyone the same search.
 * @returns {{ asked?: object, search: object, view?: 'list' | 'map', onView: Function }} `asked` is
 *   the params as they came. With no `view`, the screen's width decides.
 */
export function useSearchAddress({ params }, navigation, cityId) {
  const [{ asked, view }, setShown] = useState({ asked: params, view: viewIn(params) });
  const source = useSelector((state) => asked ?? selectLastSearch(state, cityId));
  const search = useMemo(() => searchFromLink(source, cityId), [source, cityId]);
  const address = useMemo(() => ({ ...queryOf(search), ...(view && { view }) }), [search, view]);

  const [readParams, setReadParams] = useState(params);
  if (params !== readParams) {
    setReadParams(params);
    if (params !== address) setShown({ asked: params, view: viewIn(params) ?? view });
  }

  // A phone shows no address, but a guest's is the way back from signing in.
  const hasAddress = !useUser() || Platform.OS === 'web';
  useEffect(() => {
    if (hasAddress && !isSameAddress(params, address)) navigation.replaceParams(address);
  }, [address, hasAddress, navigation, params]);

  return { asked, search, view, onView: (next) => setShown((shown) => ({ ...shown, view: next })) };
}
