import { isLetPerPerson } from '../listings/kinds.js';
import { evidenceFrom } from './likeness.js';
import { ENOUGH_COMPARABLES } from './range.js';

/** @typedef {{ low: number, mid: number, high: number }} Market Eight in ten prices lie in the band. */

// Gaps are in logarithms of prices, so 0.22 is about a quarter. Fitted as those of traits.js are.
/** A price this far from the middle pulls on it half as hard. */
const AGREEMENT = 0.22;
/** A wild price widens the band no more than one this far out. */
const WIDEST_COUNTED_GAP = 0.7;
/** Counted as one more comparable's gap, so that a few which agree do not make the band narrow. */
const USUAL_GAP = 0.35;
/** Half the band, in mean gaps. The extra fades as the comparables' total weight grows. */
const BAND_IN_GAPS = { wellKnown: 1.32, extraWhenUnknown: 0.8, extraHalvesAtWeight: 6 };

const SETTLING_ROUNDS = 4;
const IN_LINE_PERCENT = 2;

const PLURALS = { pg: 'PGs', plot: 'plots', shop: 'shops', office: 'offices' };

const COMPARED_BY = {
  society: 'society',
  areaSqft: 'area',
  rooms: 'bedrooms',
  bathrooms: 'bathrooms',
  sharing: 'how many share',
  furnishing: 'furnishing',
  builtYear: 'age',
  floor: 'floor',
  totalFloors: 'the building’s height',
  facilities: 'amenities',
};

const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

function weightedMedian(evidence, totalWeight) {
  let weightSoFar = 0;
  return [...evidence]
    .sort((a, b) => a.logPrice - b.logPrice)
    .find(({ weight }) => (weightSoFar += weight) >= totalWeight / 2).logPrice;
}

/** The weighted median, drawn towards the prices around it so that it does not jump among them. */
function centreOf(evidence, totalWeight) {
  let centre = weightedMedian(evidence, totalWeight);
  const pull = ({ logPrice, weight }) => weight / (1 + ((logPrice - centre) / AGREEMENT) ** 2);
  for (let round = 0; round < SETTLING_ROUNDS; round += 1) {
    centre = sumOf(evidence, (item) => pull(item) * item.logPrice) / sumOf(evidence, pull);
  }
  return centre;
}

/** Wider where prices disagree, where a few listings carry the weight, and where none is close. */
function halfBand(evidence, totalWeight, centre) {
  const gapOf = ({ logPrice }) => Math.min(WIDEST_COUNTED_GAP, Math.abs(logPrice - centre));
  const seenGap = sumOf(evidence, (item) => item.weight * gapOf(item)) / totalWeight;
  const effectiveCount = totalWeight ** 2 / sumOf(evidence, ({ weight }) => weight ** 2);
  const gap = (seenGap * effectiveCount + USUAL_GAP) / (effectiveCount + 1);
  const { wellKnown, extraWhenUnknown, extraHalvesAtWeight } = BAND_IN_GAPS;
  return gap * (wellKnown + extraWhenUnknown / (1 + totalWeight / extraHalvesAtWeight));
}

/**
 * What properties like this one ask, or null with too few to tell.
 * @param {object} property As `evidenceFrom` takes it.
 * @returns {Market | null}
 */
export function marketView(property, comparables) {
  if (comparables.length < ENOUGH_COMPARABLES) return null;
  const evidence = evidenceFrom(comparables, property);
  const totalWeight = sumOf(evidence, ({ weight }) => weight);
  const centre = centreOf(evidence, totalWeight);
  const half = halfBand(evidence, totalWeight, centre);
  const rupees = (logPrice) => Math.round(Number(Math.exp(logPrice).toPrecision(3)));
  return { low: rupees(centre - half), mid: rupees(centre), high: rupees(centre + half) };
}

/** "similar homes", "similar shops". */
export const similarOnes = (type) => `similar ${PLURALS[type] ?? 'homes'}`;

/** "6% below", "12% above" or "In line with", to go before `similarOnes`. */
export function standingOf(price, { mid }) {
  const percent = Math.round((Math.abs(price - mid) / mid) * 100);
  if (percent <= IN_LINE_PERCENT) return 'In line with';
  return `${percent}% ${price < mid ? 'below' : 'above'}`;
}

/** "Compared by location, area and bedrooms.", from what `comparedBy` gives. */
export function comparisonText(traits, property) {
  const words = ['location', ...traits.map((name) => COMPARED_BY[name])];
  const last = words.pop();
  const list = words.length > 0 ? `${words.join(', ')} and ${last}` : last;
  return isLetPerPerson(property)
    ? `Rents are for one person, compared by ${list}.`
    : `Compared by ${list}.`;
}
