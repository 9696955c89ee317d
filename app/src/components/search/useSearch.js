import { useEffect, useMemo, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ANYWHERE, searchFromLink } from '#domain/search/changes.js';
import { queryOf } from '#domain/search/filters.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useUser } from '../../hooks/useUser';
import {
  searchRan,
  searchShown,
  searched,
  selectLastSearch,
} from '../../redux/slices/recentSearchesSlice';
import { onServerClock } from '../../services/serverClock';
import { useResults } from './useResults';

/** The search that a route's params hold, or else the last one, with its results and a way to replace it. */
export function useSearch({ params }, navigation) {
  const dispatch = useDispatch();
  const { cityId } = useUser();
  const asked = useSelector((state) => params ?? selectLastSearch(state, cityId));
  const search = useMemo(() => searchFromLink(asked, cityId), [asked, cityId]);
  const query = useResults(search);
  // The list would see to this, but the map may be standing in for it.
  useRefreshOnReturn(query);

  const isWorthKeeping = Boolean(params && query.currentData && !query.isInEarlierOrder);
  const hasResults = query.currentData?.pages[0].total > 0;
  useEffect(() => {
    if (!isWorthKeeping) return;
    dispatch(searchShown({ search, cityId }));
    if (hasResults) dispatch(searched(search));
  }, [cityId, dispatch, hasResults, isWorthKeeping, search]);

  // A copy has no such time, and results that load behind another screen have not been seen.
  const loadedAt = query.isSuccess && !query.isFetching && query.fulfilledTimeStamp;
  useEffect(() => {
    if (!loadedAt || !navigation.isFocused()) return;
    dispatch(searchRan({ filters: search, since: onServerClock(loadedAt).toISOString() }));
  }, [dispatch, loadedAt, navigation, search]);

  const followedCity = useRef(cityId);
  useEffect(() => {
    if (followedCity.current === cityId) return;
    followedCity.current = cityId;
    if (params) navigation.replaceParams(queryOf({ ...params, ...ANYWHERE, cityId }));
  }, [cityId, navigation, params]);

  return { search, query, onChange: (next) => navigation.replaceParams(queryOf(next)) };
}
