// What an owner is told of how their listing is doing. Every fix rests on a figure.
import { formatRupeesShort } from '../basics/rupees.js';
import { DAY } from '../basics/time.js';
import { countOf } from '../basics/words.js';
import { similarOnes, standingOf } from '../estimates/market.js';
import { FACTS, appliesTo, factLabel, suitedValue } from '../listings/facts.js';
import { FACT_FILTERS } from '../search/fact-filters.js';

export const CHARTED_DAYS = 14;
export const MEASURES = { views: 'Views', saves: 'Saves', contacts: 'Contacts' };

/** A smaller number of people could give away one person's budget. */
export const FEWEST_SEEKERS = 5;

const DEEPEST_CUT = 0.2;
/** A deeper cut is advised only if it reaches this many times as many people. */
const WORTH_A_DEEPER_CUT = 1.5;
const ENOUGH_PHOTOS = 5;
const NEW_FOR = 3 * DAY;
const ENOUGH_VIEWS = 20;

/** The round prices a little beneath this one, highest first. No exact budget is ever among them. */
export function lowerPrices(price) {
  const magnitude = 10 ** (String(price).length - 2);
  const step = price < 20 * magnitude ? magnitude / 2 : magnitude;
  const prices = [];
  let lower = (Math.ceil(price / step) - 1) * step;
  for (; lower >= price * (1 - DEEPEST_CUT); lower -= step) prices.push(lower);
  return prices;
}

/**
 * The smallest cut that is worth making, if any is.
 * @param {{ price: number, seekers: number }[]} reach Highest price first.
 */
function bestCut(reach, { purpose }) {
  const allowed = reach.filter(
    ({ price, seekers }) => seekers >= FEWEST_SEEKERS && price >= FACTS.price.limits[purpose].min,
  );
  const most = Math.max(...allowed.map(({ seekers }) => seekers));
  return allowed.find(({ seekers }) => seekers * WORTH_A_DEEPER_CUT > most);
}

function isUnstated(fact, listing) {
  const value = suitedValue(fact, listing);
  return fact.isList ? value.length === 0 : value === null;
}

const isWholeBuilding = ({ type }) => type === 'house';

/** The facts without which a filter leaves this listing out. */
const unstatedFacts = (listing) =>
  FACT_FILTERS.filter(({ leavesOutUnstated }) => leavesOutUnstated)
    .map(({ fact }) => fact)
    .filter((fact) => appliesTo(fact, listing) && fact.suiting?.(listing.type).length !== 0)
    .filter(
      (fact) => isUnstated(fact, listing) && !(fact === FACTS.floor && isWholeBuilding(listing)),
    )
    .map(({ name }) => name);

/**
 * What would help a live listing, the likeliest first.
 * @param {object} evidence
 * @param {import('../estimates/market.js').Market | null} evidence.market
 * @param {{ price: number, seekers: number }[]} evidence.reach How many more people's saved
 *   searches it would meet at each of `lowerPrices`.
 */
export function fixesFor(listing, { market, reach }) {
  const cut = bestCut(reach, listing);
  const facts = unstatedFacts(listing);
  const photos = listing.photos.length;
  return [
    market && listing.price > market.high && { kind: 'above_market', price: market.mid },
    cut && { kind: 'saved_searches', ...cut },
    photos < ENOUGH_PHOTOS && { kind: 'few_photos', photos },
    facts.length > 0 && { kind: 'unstated_facts', facts },
    !listing.isPublic && { kind: 'members_only' },
  ].filter(Boolean);
}

/** How each fix reads, given the fix and the listing's `type`, `purpose` and `price`. */
export const FIX_WORDS = {
  above_market: ({ price }, listing) => ({
    title: `${standingOf(listing.price, { mid: price })} ${similarOnes(listing.type)}`,
    detail: `You ask ${formatRupeesShort(listing.price)}. They usually ask about ${formatRupeesShort(price)}.`,
  }),
  saved_searches: ({ price, seekers }) => ({
    title: `At ${formatRupeesShort(price)} you would meet ${seekers} more saved searches`,
    detail: 'Those people want a place like yours, and only its price keeps it from them.',
  }),
  few_photos: ({ photos }) => ({
    title: `Only ${countOf(photos, 'photo')}`,
    detail: `With ${ENOUGH_PHOTOS} or more, people can judge it before they write.`,
  }),
  unstated_facts: ({ facts }, listing) => ({
    title: 'Some filters leave it out',
    detail: `It does not state: ${facts.map((name) => factLabel(FACTS[name], listing)).join(', ')}.`,
  }),
  members_only: () => ({
    title: 'Only members can see it',
    detail: 'Search engines cannot find it, and a shared link asks people to sign in first.',
  }),
};

export const QUIET_REASONS = {
  not_live: 'It is not in search at the moment, so nobody new can find it.',
  just_listed: 'It went live less than 3 days ago, which is too soon to tell.',
  few_views:
    'Few people have opened it lately. In search they judge it by its first photo and its price.',
  views_only: 'People open it but do not write, so something on its page may be putting them off.',
};

/** Why a listing has had no enquiry: one of `QUIET_REASONS`. */
export function quietReasonOf({ status, listedAt }, recentViews, now) {
  if (status !== 'live') return 'not_live';
  if (recentViews >= ENOUGH_VIEWS) return 'views_only';
  return now - listedAt < NEW_FOR ? 'just_listed' : 'few_views';
}
