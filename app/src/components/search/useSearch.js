import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { ANYWHERE } from '#domain/search/changes.js';
import { queryOf } from '#domain/search/filters.js';
import { useCityId, useCityOfLink } from '../../hooks/useCityId';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { searchRan, searchShown, searched } from '../../redux/slices/recentSearchesSlice';
import { onServerClock } from '../../services/serverClock';
import { useResults } from './useResults';
import { useSearchAddress } from './useSearchAddress';

/** A route's search and view, with its results and ways to replace each. */
export function useSearch(route, navigation) {
  const dispatch = useDispatch();
  const cityId = useCityId();
  const { asked, search, view, onView } = useSearchAddress(route, navigation, cityId);
  useCityOfLink(search.cityId);
  const query = useResults(search);
  // The list would see to this, but the map may be standing in for it.
  useRefreshOnReturn(query);

  const isWorthKeeping = Boolean(asked && query.currentData && !query.isInEarlierOrder);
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
    if (asked && asked.cityId !== cityId)
      navigation.replaceParams(queryOf({ ...asked, ...ANYWHERE, cityId }));
  }, [asked, cityId, navigation]);

  const onChange = (next) => navigation.replaceParams(queryOf(next));
  return { search, query, view, onChange, onView };
}
