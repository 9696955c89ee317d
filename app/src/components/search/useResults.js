import { useState } from 'react';
import { GUEST_DEPTH } from '#domain/search/filters.js';
import { useUser } from '../../hooks/useUser';
import { itemsOf } from '../../redux/api/api';
import { useSearchInfiniteQuery } from '../../redux/api/searchApi';
import { isSameSearch } from '../../redux/slices/recentSearchesSlice';

/**
 * A search's query. When another order cannot be loaded, the results stay in the one that they
 * had, and `isInEarlierOrder` says so. `isCutShort` says that there are more than a guest may see.
 */
export function useResults(search) {
  const query = useSearchInfiniteQuery(search);
  const { currentData, fulfilledTimeStamp, isError } = query;
  const isGuest = !useUser();
  const [loaded, setLoaded] = useState();
  if (currentData && currentData !== loaded?.currentData)
    setLoaded({ currentData, fulfilledTimeStamp, originalArgs: search });

  const isCutShort = isGuest && query.hasNextPage && itemsOf(currentData).length >= GUEST_DEPTH;
  if (isCutShort) return { ...query, hasNextPage: false, isCutShort };

  const isInEarlierOrder = isError && !currentData && isSameSearch(search, loaded?.originalArgs);
  return isInEarlierOrder ? { ...query, ...loaded, hasNextPage: false, isInEarlierOrder } : query;
}
