import { useState } from 'react';
import { useSearchInfiniteQuery } from '../../redux/api/searchApi';
import { isSameSearch } from '../../redux/slices/recentSearchesSlice';

/**
 * A search's query. When another order cannot be loaded, the results stay in the one that they
 * had, and `isInEarlierOrder` says so.
 */
export function useResults(search) {
  const query = useSearchInfiniteQuery(search);
  const { currentData, fulfilledTimeStamp, isError } = query;
  const [loaded, setLoaded] = useState();
  if (currentData && currentData !== loaded?.currentData)
    setLoaded({ currentData, fulfilledTimeStamp, originalArgs: search });

  const isInEarlierOrder = isError && !currentData && isSameSearch(search, loaded?.originalArgs);
  return isInEarlierOrder ? { ...query, ...loaded, hasNextPage: false, isInEarlierOrder } : query;
}
