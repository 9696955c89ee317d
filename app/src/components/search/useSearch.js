import { useEffect, useMemo, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { readSearch } from '#domain/search/changes.js';
import { queryOf } from '#domain/search/filters.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useUser } from '../../hooks/useUser';
import { useSearchInfiniteQuery } from '../../redux/api/searchApi';
import { searched } from '../../redux/slices/recentSearchesSlice';

/** The search that a route's params hold, with its results and a way to replace it. */
export function useSearch({ params }, navigation) {
  const dispatch = useDispatch();
  const { cityId } = useUser();
  const search = useMemo(() => readSearch(params, cityId), [params, cityId]);
  const query = useSearchInfiniteQuery(search);
  // A refresh fetches every loaded page again, which someone deep in a list did not ask for.
  useRefreshOnReturn(query, query.currentData?.pages.length === 1);

  const isWorthKeeping = Boolean(params && query.currentData?.pages[0].total);
  useEffect(() => {
    if (isWorthKeeping) dispatch(searched(search));
  }, [dispatch, isWorthKeeping, search]);

  const followedCity = useRef(cityId);
  useEffect(() => {
    if (followedCity.current === cityId) return;
    followedCity.current = cityId;
    if (params)
      navigation.replaceParams(queryOf({ ...params, cityId, locality: null, bbox: null }));
  }, [cityId, navigation, params]);

  return { search, query, onChange: (next) => navigation.replaceParams(queryOf(next)) };
}
