import { createSlice } from '@reduxjs/toolkit';
import { HOUR } from '#domain/basics/time.js';

/**
 * What a guest began with a tap of their own, and needs an account to finish. It is kept on the
 * device and never in an address, so that no link can set one going.
 * @typedef {{ kind: string, subject?: unknown, begunAt: number }} Errand
 */

// Long enough to find a passbook for a dormant account. After it, the tap may be someone else's.
const ERRAND_LASTS = HOUR;

/** All that outlives sign-in: a guest's city, the screens that they had open, and their errand. */
export const guestSlice = createSlice({
  name: 'guest',
  initialState: { cityId: null, routes: [], errand: null },
  reducers: {
    guestCityChosen(guest, { payload: cityId }) {
      guest.cityId = cityId;
    },
    leftOff: ({ cityId }, { payload: { routes, errand = null } }) => ({ cityId, routes, errand }),
    errandEnded(guest) {
      guest.errand = null;
    },
  },
  selectors: {
    selectGuestCityId: ({ cityId }) => cityId,
    selectRoutesLeft: ({ routes }) => routes,
    selectErrand: ({ errand }) =>
      errand && Date.now() - errand.begunAt < ERRAND_LASTS ? errand : null,
  },
});

export const { errandEnded, guestCityChosen, leftOff } = guestSlice.actions;
export const { selectErrand, selectGuestCityId, selectRoutesLeft } = guestSlice.selectors;

/** Gives the errand to the first who asks, and nothing to anyone after. */
export const takeErrand = () => (dispatch, getState) => {
  const errand = selectErrand(getState());
  if (errand) dispatch(errandEnded());
  return errand;
};
