import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { FOR_YOU } from '#domain/search/for-you.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useForYouQuery } from '../../redux/api/forYouApi';
import { selectAbsence } from '../../redux/slices/absentListingsSlice';
import { selectIsSeen } from '../../redux/slices/browsingSlice';
import { isSameSearch, selectRecentRuns } from '../../redux/slices/recentSearchesSlice';
import { serverNow } from '../../services/serverClock';

/** An answer may be an old copy, and its searches may have been run again or cleared since. */
function isStillNew({ listedAt, search }, runs) {
  const ranBefore = ({ filters, since }) =>
    since < listedAt && isSameSearch(filters, search.filters);
  const isRecent = serverNow() - new Date(listedAt) < FOR_YOU.newForMs;
  return isRecent && (search.isSaved || runs.some(ranBefore));
}

/** The cards of For you, each with the `search` that it meets. */
export function useNewMatches() {
  const query = useForYouQuery();
  useRefreshOnReturn(query);
  const runs = useSelector(selectRecentRuns);
  const matches = useMemo(
    () => query.data?.items.filter((match) => isStillNew(match, runs)) ?? [],
    [query.data, runs],
  );
  return useSelector(
    (state) =>
      matches
        .filter(({ id }) => !selectIsSeen(state, id) && !selectAbsence(state, id))
        .slice(0, FOR_YOU.shown),
    shallowEqual,
  );
}
