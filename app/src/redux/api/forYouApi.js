import { selectRecentRuns } from '../slices/recentSearchesSlice';
import { addEndpoints } from './api';

// A proxy refuses an address of over 8 KB, which six searches in an Indian script can reach.
const MAX_ENCODED_LENGTH = 6000;

/** As JSON, less the oldest of those that would not fit. */
function fitting(runs) {
  const json = JSON.stringify(runs);
  return encodeURIComponent(json).length > MAX_ENCODED_LENGTH ? fitting(runs.slice(0, -1)) : json;
}

export const { useForYouQuery } = addEndpoints([], (build) => ({
  /** The recent searches are not its argument, so one answer and one copy outlast each new search. */
  forYou: build.query({
    queryFn(unused, { getState }, options, send) {
      const runs = selectRecentRuns(getState()).filter(({ since }) => since);
      return send({ url: '/for-you', params: { recent: fitting(runs) } });
    },
    providesTags: ['Search'],
    extraOptions: { keepOffline: 1 },
  }),
}));
