import { termsOf } from '../vocabulary/terms.js';
import { amountsIn } from './ads/amounts.js';
import { withoutAsides } from './ads/asides.js';
import { readFeatures } from './ads/features.js';
import { readKind } from './ads/kind.js';
import { asPricedBy, readMoney, readPurpose, withoutLeaseSums } from './ads/money.js';
import { readPlace } from './ads/place.js';
import { readRecords } from './ads/records.js';
import { readSize } from './ads/size.js';
import { isWantedAd } from './ads/wanted.js';
import { ALL_FACTS, suitedValue } from './facts.js';
import { PRICE_LIMITS, contradictions, listingProblems } from './input.js';
import { hasRooms, isOfferedFor } from './kinds.js';

/** What is left once each fact has faced the listing's own rules. */
function accepted(found) {
  // An ad that does not say is most likely of a flat to let.
  const offer = { ...found, type: found.type ?? 'apartment', purpose: found.purpose ?? 'rent' };
  const listing = {};
  for (const fact of ALL_FACTS.filter(({ name }) => found[name] !== undefined)) {
    const { success, data } = fact.schema.safeParse(suitedValue(fact, offer));
    if (success && data.length !== 0) listing[fact.name] = data;
  }
  const problems = { ...listingProblems(listing), ...contradictions(listing) };
  // Either of the two may be the one that was misread.
  if (problems.floor) problems.totalFloors = problems.floor;
  return Object.fromEntries(Object.entries(listing).filter(([name]) => !problems[name]));
}

/**
 * The listing fields that an ad states, in English, Hinglish or Hindi. A field is left out when the
 * ad is unclear about it, or when it does not suit the type. An ad from someone who wants a place
 * states none. Time follows the text's length.
 * @param {string} text
 * @param {string} cityId Where to look for the locality. If the ad names a place in another city,
 *   the answer has that `cityId`.
 * @returns {object} Part of a listing, as `listingDraftSchema` takes it.
 */
export function readAd(text, cityId) {
  const records = readRecords(text);
  const words = termsOf(records.rest);
  if (isWantedAd(words)) return {};
  const place = readPlace(withoutAsides(words), cityId);
  const { terms } = place;
  const { facts: kind, offersSeveral } = readKind(terms);
  const { facts: size, exactSqft } = readSize(terms, kind.type);
  const amounts = hasRooms(kind.type)
    ? withoutLeaseSums(terms, amountsIn(terms))
    : amountsIn(terms);
  const isShared = !isOfferedFor(kind.type, 'sale');
  const purpose = isShared ? 'rent' : readPurpose(terms, amounts, kind.type);
  return accepted({
    purpose,
    ...kind,
    ...place.facts,
    ...size,
    ...readMoney(asPricedBy(isShared || !kind.type, amounts), {
      purpose,
      limits: PRICE_LIMITS,
      offersSeveral,
      exactSqft,
    }),
    ...readFeatures(terms),
    ...records.facts,
  });
}
