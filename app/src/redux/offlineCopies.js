import AsyncStorage from '@react-native-async-storage/async-storage';
import { isFulfilled, isPending, isRejectedWithValue } from '@reduxjs/toolkit';
import { api } from './api/api';
import { isWithdrawn } from './api/request';
import { upToDate } from './earlierCopies';
import {
  copyKey,
  copyOutdated,
  copySaved,
  copyWithdrawn,
  selectCopy,
} from './slices/offlineCopiesSlice';

const PREFIX = 'chaabi.copy:';
const PAGES_KEPT = 10;
// Android cannot read back a value of over 2 MB.
const MAX_COPY_BYTES = 600_000;

const storageKey = (state, key) => `${PREFIX}${state.session.userId}:${key}`;

const cachedData = (state, { endpointName, originalArgs }) =>
  api.endpoints[endpointName].select(originalArgs)(state).data;

const replaceCachedData = ({ endpointName, originalArgs }, value) =>
  api.util.patchQueryData(endpointName, originalArgs, [{ op: 'replace', path: [], value }]);

const firstPages = (data) =>
  data.pages
    ? { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
    : data;

async function save(query, { savedAt, keep }, { dispatch, getState }) {
  const data = cachedData(getState(), query);
  if (data === undefined) return;
  const json = JSON.stringify(firstPages(data));
  const bytes = new TextEncoder().encode(json).length;
  if (bytes > MAX_COPY_BYTES) return;
  const key = copyKey(query);
  dispatch(copySaved({ key, endpointName: query.endpointName, bytes, savedAt, keep }));
  await AsyncStorage.setItem(storageKey(getState(), key), json);
}

const saveAnswer = ({ meta: { arg, fulfilledTimeStamp, baseQueryMeta } }, store) =>
  save(arg, { savedAt: fulfilledTimeStamp, keep: baseQueryMeta.keepOffline }, store);

async function saveAgain({ payload: query }, store) {
  const copy = selectCopy(store.getState(), copyKey(query));
  if (copy) await save(query, { savedAt: copy.savedAt, keep: Infinity }, store);
}

const isAnswer = (data) => typeof data === 'object' && data !== null;

/** Nothing, for a copy that is damaged or holds a Wi-Fi portal's page, as the first release's can. */
function readCopy({ endpointName }, json) {
  try {
    const data = JSON.parse(json);
    return (data.pages ?? [data]).every(isAnswer) ? upToDate(endpointName, data) : undefined;
  } catch {
    return undefined;
  }
}

async function restore({ meta: { arg: query } }, { dispatch, getState }) {
  const key = copyKey(query);
  const isWanted = () => selectCopy(getState(), key) && cachedData(getState(), query) === undefined;
  if (!isWanted()) return;
  const json = await AsyncStorage.getItem(storageKey(getState(), key));
  if (!json || !isWanted()) return;
  const data = readCopy(query, json);
  dispatch(data ? replaceCachedData(query, data) : copyWithdrawn(key));
}

/** From the cache too, or it would show again when the next request fails for want of a network. */
function withdraw({ meta: { arg: query } }, { dispatch }) {
  dispatch(copyWithdrawn(copyKey(query)));
  dispatch(replaceCachedData(query, undefined));
}

/** Also the wipe at sign-out, which empties the list. */
async function removeUnlisted(action, { getState }) {
  const stored = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));
  const state = getState();
  const listed = new Set(state.offlineCopies.map(({ key }) => storageKey(state, key)));
  await Promise.all(
    stored.filter((name) => !listed.has(name)).map((name) => AsyncStorage.removeItem(name)),
  );
}

const ofQuery = (matches) => (action) => matches(action) && action.meta.arg?.type === 'query';

/**
 * Stores the results of endpoints marked `extraOptions: { keepOffline: count }`, and shows a stored
 * result while its request is under way or after it has failed.
 */
export function keepOfflineCopies({ startListening }) {
  startListening({ predicate: ofQuery(isPending), effect: restore });
  startListening({
    predicate: ofQuery((action) => isFulfilled(action) && action.meta.baseQueryMeta?.keepOffline),
    effect: saveAnswer,
  });
  startListening({ actionCreator: copyOutdated, effect: saveAgain });
  startListening({
    predicate: ofQuery((action) => isRejectedWithValue(action) && isWithdrawn(action.payload)),
    effect: withdraw,
  });
  startListening({
    predicate: (action, state, before) => state.offlineCopies !== before.offlineCopies,
    effect: removeUnlisted,
  });
}
