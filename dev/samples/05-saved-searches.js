import { DAY, later } from '#domain/basics/time.js';
import { findLandmark } from '#domain/places/landmarks.js';
import { searchSchema } from '#domain/search/filters.js';
import { pointText } from '#domain/search/near.js';
import { saveSearch } from '../../server/features/saved-searches/searches.js';

// Before the oldest sample listing, so that their matches are new for Home's For you.
const SAVED_AGO = 21 * DAY;

const WORK = pointText(findLandmark('bangalore', 'Manyata Tech Park'));

const WISHES = [
  { purpose: 'sale', locality: 'HSR Layout', type: 'apartment', rooms: '3' },
  { purpose: 'rent', locality: 'Whitefield', type: 'apartment', rooms: '2', priceMax: '23000' },
  { purpose: 'rent', near: WORK, withinKm: '4', type: 'apartment', rooms: '2', totalMax: '36000' },
];

/** These come before the listings, a few of which then reach the seeker's inbox. */
async function add(services, { seeker }) {
  const clock = { now: () => later(services.clock.now(), -SAVED_AGO) };
  for (const wish of WISHES) {
    await saveSearch(
      { ...services, clock },
      seeker,
      searchSchema.parse({ cityId: 'bangalore', ...wish }),
    );
  }
}

export default { label: 'saved searches', add };
