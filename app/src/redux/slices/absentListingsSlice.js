import { createSlice, isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';
import { MAX_SHORTLISTED, absenceOf } from '#domain/shortlist/rules.js';

const MAX_KEPT = MAX_SHORTLISTED + 100;

const ofListing = (listing) => ({ id: listing.id, absence: absenceOf(listing) });
const ofThread = ({ listing }) => ofListing(listing);
const ofResult = ({ id }) => ({ id, absence: null });

/** What each item of an endpoint's answer says about a listing. */
const NEWS_IN = {
  listing: ofListing,
  enquiry: ofThread,
  enquiries: ofThread,
  search: ofResult,
  highlights: ofResult,
  forYou: ofResult,
  shortlist: ({ listingId, absence }) => ({ id: listingId, absence }),
};

/** Loading one more page of a list brings no news of the earlier ones. */
function freshItemsIn(answer, { direction }) {
  const pages = answer.pages?.slice(direction ? -1 : 0) ?? [answer];
  return pages.flatMap((page) => page.items ?? [page]);
}

function withNews(absent, news) {
  const known = new Map(absent.map(({ id, absence }) => [id, absence]));
  const changes = news.filter(({ id, absence }) => (known.get(id) ?? null) !== absence);
  if (changes.length === 0) return absent;
  const others = absent.filter(({ id }) => !changes.some((change) => change.id === id));
  return [...changes.filter(({ absence }) => absence), ...others].slice(0, MAX_KEPT);
}

/**
 * The listings that were off the market when the server last spoke of them, on whichever screen.
 * An older copy or card of one must not say otherwise.
 */
export const absentListingsSlice = createSlice({
  name: 'absentListings',
  initialState: [],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(isFulfilled(), (absent, { payload, meta: { arg } }) => {
        const newsIn = NEWS_IN[arg?.endpointName];
        return newsIn ? withNews(absent, freshItemsIn(payload, arg).map(newsIn)) : absent;
      })
      .addMatcher(isRejectedWithValue(), (absent, { payload, meta: { arg } }) =>
        arg?.endpointName === 'listing' && payload.status === 404
          ? withNews(absent, [{ id: arg.originalArgs, absence: 'gone' }])
          : absent,
      ),
  selectors: { selectAbsence: (absent, id) => absent.find((one) => one.id === id)?.absence },
});

export const { selectAbsence } = absentListingsSlice.selectors;
