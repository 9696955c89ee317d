import { and, or, sql } from 'drizzle-orm';
import { filterOn } from '#domain/search/fact-filters.js';
import { NO_FILTERS } from './criteria.js';
import { kmToFirst, kmToSecond } from './distances.js';
import { FILTERED_FACTS, STORED_FILTERS } from './stored-filters.js';
import { liveListings as live } from './tables.js';

const onFacts = (names) => ({
  criteria: names.flatMap((name) => Object.keys(STORED_FILTERS[name].criteria)),
  sql: (wanted) => and(...names.map((name) => STORED_FILTERS[name].passes(live[name], wanted))),
});

// A statement leaves out each condition that its search does not use. That saves a test on every
// row, but doubles the statements to plan, so facts share a few conditions.
const KIND = ['type', 'rooms'];
const DETAILS = ['areaSqft', 'availableFrom', 'amenities', 'furnishing'];
const OTHER_FACTS = FILTERED_FACTS.filter((name) => !['price', ...KIND, ...DETAILS].includes(name));

const CONDITIONS = {
  market: { sql: ({ market }) => sql`${live.market} = ${market}` },
  price: onFacts(['price']),
  family: {
    criteria: ['families'],
    sql: ({ families }) => sql`(${live.family} = any(${families})) is not false`,
  },
  locality: {
    criteria: ['localities'],
    sql: ({ localities }) =>
      sql`(${live.locality} = any(${localities}) or ${live.family} = any(${localities})) is not false`,
  },
  society: {
    criteria: ['society'],
    sql: ({ society }) => sql`(${live.society} = ${society}) is not false`,
  },
  box: {
    criteria: ['west', 'south', 'east', 'north'],
    sql: ({ west, south, east, north }) =>
      sql`${live.lat} between ${south} and ${north} and ${live.lng} between ${west} and ${east}`,
  },
  details: onFacts(DETAILS),
  otherFacts: onFacts(OTHER_FACTS),
  kind: onFacts(KIND),
  circles: {
    criteria: ['withinKm'],
    sql: (wanted) =>
      sql`(${kmToFirst(wanted)} <= ${wanted.withinKm}
        and ${kmToSecond(wanted)} <= ${wanted.withinKm}) is not false`,
  },
};

const OFTEN_UNUSED = ['family', 'locality', 'society', 'box', 'circles', 'details', 'otherFacts'];

/** Names conditions that every listing meets, because the search does not use their filters. */
export const unusedConditions = (criteria) =>
  OFTEN_UNUSED.filter((condition) =>
    CONDITIONS[condition].criteria.every((name) => criteria[name] === NO_FILTERS[name]),
  );

/**
 * The one definition of a row of `live_listings` meeting a search.
 *
 * @param {Record<keyof NO_FILTERS, import('drizzle-orm').SQLWrapper>} wanted Where the criteria
 *   are: placeholders, to find the listings of one search, or the columns of a table of stored
 *   criteria, to find the searches of one listing.
 * @param {string[]} [alreadyMet] Conditions that are known to hold, and so need no testing.
 */
export function meets(wanted, alreadyMet = []) {
  const tested = Object.keys(CONDITIONS).filter((name) => !alreadyMet.includes(name));
  return and(...tested.map((name) => CONDITIONS[name].sql(wanted)));
}

/** The conditions that test the facts which an owner may leave out. */
export const ON_OPTIONAL_FACTS = ['details', 'otherFacts'];

const OPTIONAL = [...DETAILS, ...OTHER_FACTS];

/**
 * Whether a row would meet those conditions but for facts that it does not state, of which this is
 * the first. Asking about one fact at a time lets an index skip the rows that state it.
 */
export function omitsFirst(omitted, wanted) {
  const tests = OPTIONAL.map((name, place) => {
    const { passes, isUnstated } = STORED_FILTERS[name];
    if (name === omitted) return isUnstated(live[name]);
    const mayBeOmitted = place > OPTIONAL.indexOf(omitted) && filterOn(name).leavesOutUnstated;
    return or(passes(live[name], wanted), mayBeOmitted ? isUnstated(live[name]) : undefined);
  });
  return and(...tests);
}
