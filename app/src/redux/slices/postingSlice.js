import { createSlice, nanoid } from '@reduxjs/toolkit';

/**
 * @typedef {object} FormPhoto It waits its turn until it has a `url` or a `problem`.
 * @property {string} key
 * @property {string} [name] What to call it if it fails.
 * @property {string} [uri] Its file on this device.
 * @property {boolean} [isShrunk]
 * @property {string} [url] Its path on the server.
 * @property {string} [problem] Why its upload failed.
 *
 * @typedef {object} Work What has been entered for one listing, and the server does not have yet.
 * @property {number} step
 * @property {object} edits The fields that differ from the saved listing, as typed.
 * @property {FormPhoto[] | null} photos Null while they are the saved ones.
 * @property {string[]} unreadable Names of picked files that were not photos.
 * @property {object} [ad] A pasted ad's `text`, and what it filled.
 * @property {boolean} [isFilledIn] It began with answers from elsewhere, such as another listing.
 * @property {string | null} [key] The idempotency key of a new listing, from its first try at saving.
 */

export const NEW_LISTING = 'new';

const freshWork = () => ({ step: 0, edits: {}, photos: null, unreadable: [] });
const NO_WORK = freshWork();

const urlsOf = (photos) => JSON.stringify(photos.map(({ url }) => url));
const unlessSame = (photos, saved) => (urlsOf(photos) === urlsOf(saved) ? null : photos);

/** @returns {FormPhoto[]} */
export const savedPhotosOf = ({ photos = [] }) => photos.map((url) => ({ key: url, url }));

/** Work by listing id. It is stored on the phone, so that leaving or a killed app loses nothing. */
export const postingSlice = createSlice({
  name: 'posting',
  initialState: {},
  reducers: {
    workChanged(works, { payload: { id, ...changes } }) {
      works[id] = { ...(works[id] ?? freshWork()), ...changes };
    },
    /** @param {{ payload: { step: number, edits: object, photos?: string[] } }} action */
    newListingStarted(works, { payload: { photos, ...start } }) {
      const copied = unlessSame(savedPhotosOf({ photos }), []);
      works[NEW_LISTING] = { ...freshWork(), ...start, photos: copied, isFilledIn: true };
    },
    workForgotten(works, { payload: id }) {
      delete works[id];
    },
    /** Only photos that had not uploaded in time outlive a save. */
    workSaved(works, { payload: { id, listing } }) {
      const work = works[id];
      delete works[id];
      if (work?.photos && unlessSame(work.photos, savedPhotosOf(listing))) {
        works[listing.id] = { ...work, edits: {} };
      }
    },
    /** Puts a photo at `index`, from elsewhere or anew. With no index, it is removed. */
    photoPlaced(works, { payload: { id, saved, photo, index } }) {
      const work = works[id] ?? freshWork();
      const photos = (work.photos ?? saved).filter(({ key }) => key !== photo.key);
      if (index !== undefined) photos.splice(index, 0, photo);
      works[id] = { ...work, photos: unlessSame(photos, saved) };
    },
    photosPicked(works, { payload: { id, saved, picked } }) {
      const work = works[id] ?? freshWork();
      works[id] = { ...work, unreadable: [], photos: [...(work.photos ?? saved), ...picked] };
    },
    photoChanged(works, { payload: { id, key, ...changes } }) {
      const photo = works[id]?.photos?.find((other) => other.key === key);
      if (photo) Object.assign(photo, changes);
    },
    photoWasUnreadable(works, { payload: { id, key, name } }) {
      const work = works[id];
      if (!work?.photos?.some((photo) => photo.key === key)) return;
      work.photos = work.photos.filter((photo) => photo.key !== key);
      work.unreadable.push(name);
    },
  },
  selectors: { selectWork: (works, id) => works[id] ?? NO_WORK },
});

export const {
  newListingStarted,
  photoChanged,
  photoPlaced,
  photoWasUnreadable,
  photosPicked,
  workChanged,
  workForgotten,
  workSaved,
} = postingSlice.actions;
export const { selectWork } = postingSlice.selectors;

/** Gives the new listing's key, which lasts as long as the work that it saves. */
export const newListingKey = () => (dispatch, getState) => {
  const key = selectWork(getState(), NEW_LISTING).key ?? nanoid();
  dispatch(workChanged({ id: NEW_LISTING, key }));
  return key;
};

export const newListingKeyTaken = () => workChanged({ id: NEW_LISTING, key: null });

export const holdsChanges = ({ edits, photos }) => photos !== null || Object.keys(edits).length > 0;

export const isWaiting = ({ url, problem }) => !url && !problem;
