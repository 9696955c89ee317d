// What a card says. One that a phone stored earlier may lack any optional fact, and then says less.
import { formatRupees, formatRupeesShort } from '../basics/rupees.js';
import { pricePerSqft, rentingCosts } from './costs.js';
import { FACTS, factText } from './facts.js';
import { TYPES, isLetByTheRoom, isSizedInBhk } from './kinds.js';

const FOR_WHOM = { women: 'For women', men: 'For men', anyone: 'For anyone' };

/** In a card's order. It has no labels, so each text has to stand alone. */
const FACT_TEXTS = {
  gender: (_, { gender }) => FOR_WHOM[gender],
  sharing: (text) => text,
  rooms: (text) => text,
  areaSqft: (text, card) => (isLetByTheRoom(card.type) ? `${text} room` : text),
  floor: (text) => text,
  furnishing: (text) => text,
  possession: (text, { possession }) => (possession === 'ready' ? undefined : text),
};

/**
 * Those of a card's facts that it states, by name.
 * @returns {Partial<Record<keyof FACT_TEXTS, string>>}
 */
export function cardFacts({ areaKind, ...card }) {
  const texts = Object.entries(FACT_TEXTS).map(([name, worded]) => {
    const text = factText(FACTS[name], card);
    return [name, text && worded(text, card)];
  });
  return Object.fromEntries(texts.filter(([, text]) => text));
}

/** What it costs besides its price: a rental's total and deposit as far as stated, or a sale's rate. */
export function cardCosts(card, { isBrief } = {}) {
  const { purpose, maintenance, deposit } = card;
  if (purpose === 'sale') return [`${formatRupees(pricePerSqft(card))} per sq ft`];
  const total = formatRupeesShort(rentingCosts(card).monthly.amount);
  return [
    maintenance > 0 && (isBrief ? `${total} total` : `${total} monthly total`),
    maintenance === 0 && 'No maintenance',
    deposit > 0 && `${formatRupeesShort(deposit)} deposit`,
    deposit === 0 && 'No deposit',
  ].filter(Boolean);
}

/** Whichever of the parts there are, as one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** A compact card's first line. Its end may be cut off, so the type leads unless "BHK" implies it. */
export function kindAndSize(card) {
  const { rooms, areaSqft } = cardFacts(card);
  const type = TYPES[card.type];
  return isSizedInBhk(card.type) ? dotted(rooms, areaSqft, type) : dotted(type, rooms, areaSqft);
}
