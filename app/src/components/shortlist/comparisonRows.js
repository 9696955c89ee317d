import { formatRupees, formatRupeesShort } from '#domain/basics/rupees.js';
import { totalText } from '#domain/listings/cost-wording.js';
import { pricePerSqft, rentingCosts } from '#domain/listings/costs.js';
import {
  FACTS,
  KEY_FACTS,
  appliesTo,
  factLabel,
  factText,
  factsIn,
  suitedValue,
} from '#domain/listings/facts.js';
import { isLetPerPerson } from '#domain/listings/kinds.js';
import { FURTHEST_STATION_KM, distanceText, distancesFrom } from '#domain/search/distances.js';
import { statedText } from '../common/listings/wording';

const isRental = ({ purpose }) => purpose === 'rent';

const rentingTotal = (name, label) => ({
  label,
  text: (listing) => isRental(listing) && totalText(rentingCosts(listing)[name]),
  rank(listing) {
    const { amount, isExact } = rentingCosts(listing)[name];
    return isExact ? amount : NaN;
  },
});

const aspectOf = (fact, purpose = 'rent') => ({
  label: factLabel(fact, { purpose }),
  text: (listing, now) => factText(fact, listing, now),
});

const rentalCharge = (fact) => ({
  ...aspectOf(fact),
  text: (listing) => isRental(listing) && statedText(fact, listing),
});

const eachChoiceOf = (fact) =>
  Object.entries(fact.options).map(([key, label]) => ({
    label,
    text: (listing) => suitedValue(fact, listing).includes(key) && 'Yes',
  }));

/** `text` gives nothing where an aspect does not apply. The lowest `rank` is the best. */
const COSTS_AND_SIZE = [
  {
    ...aspectOf(FACTS.price),
    text: (listing) =>
      isRental(listing) &&
      formatRupees(listing.price) + (isLetPerPerson(listing) ? ' per person' : ''),
  },
  {
    ...aspectOf(FACTS.price, 'sale'),
    text: (listing) => !isRental(listing) && formatRupeesShort(listing.price),
    rank: ({ price }) => price,
  },
  {
    ...aspectOf(FACTS.maintenance),
    text: (listing) =>
      appliesTo(FACTS.maintenance, listing) && statedText(FACTS.maintenance, listing),
  },
  rentingTotal('monthly', 'Monthly total'),
  rentalCharge(FACTS.deposit),
  rentingTotal('moveIn', 'Cash to move in'),
  { ...aspectOf(FACTS.areaSqft), rank: ({ areaSqft }) => -areaSqft },
  {
    label: 'Per sq ft',
    // One person's rent says nothing of an area that several share.
    text: (listing) => !isLetPerPerson(listing) && formatRupees(pricePerSqft(listing)),
    rank: (listing) => (isLetPerPerson(listing) ? NaN : pricePerSqft(listing)),
  },
];

const PARTICULARS = [
  aspectOf(FACTS.type),
  ...KEY_FACTS.filter((fact) => fact !== FACTS.areaSqft).map((fact) => aspectOf(fact)),
  ...factsIn('features').flatMap(eachChoiceOf),
];

function distanceFrom(place) {
  const kmOf = (listing) => distancesFrom(listing, [place]).places[0]?.distanceKm;
  return {
    label: `Straight line to ${place.name}`,
    text: (listing) => kmOf(listing) >= 0 && distanceText(kmOf(listing)),
    // Two that read the same are a tie.
    rank: (listing) => Math.round(kmOf(listing) * 10),
  };
}

const NEAREST_STATION = {
  label: 'Straight line to a station',
  text(listing) {
    const { station } = distancesFrom(listing, [], FURTHEST_STATION_KM);
    return station && `${distanceText(station.distanceKm)} from ${station.name}`;
  },
};

/** Nothing is best when all tie, when a figure is unknown, or between a rent and a sale. */
function bestAmong(listings, rank) {
  if (!rank || new Set(listings.map(isRental)).size > 1) return [];
  const ranks = listings.map(rank);
  return ranks.map((own) => own === Math.min(...ranks) && own < Math.max(...ranks));
}

/** @returns {{ label: string, cells: { text?: string, isBest?: boolean }[] }[]} */
export function comparisonRows(listings, now, places) {
  const aspects = [...COSTS_AND_SIZE, ...places.map(distanceFrom), NEAREST_STATION, ...PARTICULARS];
  return aspects
    .map(({ label, text, rank }) => {
      const best = bestAmong(listings, rank);
      const cells = listings.map((listing, column) => ({
        text: text(listing, now),
        isBest: best[column],
      }));
      return { label, cells };
    })
    .filter(({ cells }) => cells.some(({ text }) => text));
}
