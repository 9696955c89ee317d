import { searchSchema } from '#domain/search/filters.js';
import { saveSearch } from '../../server/features/saved-searches/searches.js';

const WISHES = [
  { purpose: 'sale', locality: 'HSR Layout', type: 'apartment', rooms: '3' },
  { purpose: 'rent', locality: 'Whitefield', type: 'apartment', rooms: '2', priceMax: '23000' },
];

/** These come before the listings, a few of which then reach the seeker's inbox. */
async function add(services, { seeker }) {
  for (const wish of WISHES) {
    await saveSearch(services, seeker, searchSchema.parse({ cityId: 'bangalore', ...wish }));
  }
}

export default { label: 'saved searches', add };
