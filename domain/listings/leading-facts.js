import { FACTS, KEY_FACTS, factLabel, factText } from './facts.js';
import { AREA_KIND_CHOICES, isLetByTheRoom, isSizedInBhk } from './kinds.js';

const MOST_LEADING = 6;

/** What seekers ask first. A kind states only its own, so one order serves them all. */
const ASKED_FIRST = [
  ...['gender', 'sharing', 'meals', 'bedsFree', 'hasOwnBathroom'],
  ...['rooms', 'areaSqft', 'lengthFt', 'roadWidthFt', 'isCorner', 'approvedBy'],
  ...['bathrooms', 'floor', 'frontageFt', 'seats', 'hasWashroom'],
  ...['furnishing', 'possession', 'availableFrom'],
].map((name) => FACTS[name]);

/** "Built-up area" above "1,600 sq ft", since half a page is too narrow for both in one line. */
const measuredArea = ({ areaKind, ...listing }) => ({
  label: `${AREA_KIND_CHOICES[areaKind].label} area`,
  value: factText(FACTS.areaSqft, listing),
});

/**
 * The facts that a page states: the few that lead it, and the rest in the table's order.
 * @returns {Record<'leading' | 'others', { icon: string, label: string, value: string }[]>}
 */
export function statedFacts(listing, now) {
  const stated = KEY_FACTS.filter(
    (fact) => (listing.status === 'live' || !fact.isOnlyWhileLive) && factText(fact, listing, now),
  );
  // A lodger takes one room or one bed, however many the house has.
  const leads = (fact) =>
    stated.includes(fact) && !(fact === FACTS.rooms && isLetByTheRoom(listing.type));
  const leading = ASKED_FIRST.filter(leads).slice(0, MOST_LEADING);
  const worded = (fact) => ({
    icon: fact.icon,
    label: factLabel(fact, listing),
    value: factText(fact, listing, now),
    ...(fact === FACTS.areaSqft &&
      listing.areaKind &&
      isSizedInBhk(listing.type) &&
      measuredArea(listing)),
  });
  return {
    leading: leading.map(worded),
    others: stated.filter((fact) => !leading.includes(fact)).map(worded),
  };
}
