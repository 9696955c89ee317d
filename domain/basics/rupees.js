import { capitalise, groupDigits } from './words.js';

export const THOUSAND = 1_000;
export const LAKH = 1_00_000;
export const CRORE = 1_00_00_000;

const BELOW_TWENTY = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = Object.entries({ crore: CRORE, lakh: LAKH, thousand: THOUSAND, hundred: 100 });

/** The exact figure: "₹1,25,000". */
export const formatRupees = (amount) => `${amount < 0 ? '−' : ''}₹${groupDigits(Math.abs(amount))}`;

/** The figure as a card shows it: "₹25,000", "₹85 L", "₹1.25 Cr". */
export function formatRupeesShort(amount) {
  if (amount < LAKH) return formatRupees(amount);
  const inUnitsOf = (unit) => Math.round(amount / (unit / 100)) / 100;
  // Rounding comes before the choice of unit, so that 99,99,999 is never "₹100 L".
  return inUnitsOf(LAKH) < 100 ? `₹${inUnitsOf(LAKH)} L` : `₹${inUnitsOf(CRORE)} Cr`;
}

export function numberInWords(number) {
  if (number < 20) return BELOW_TWENTY[number];
  if (number < 100) {
    const tens = TENS[Math.floor(number / 10)];
    return number % 10 ? `${tens}-${BELOW_TWENTY[number % 10]}` : tens;
  }
  const [name, size] = SCALES.find(([, scale]) => number >= scale);
  const head = `${numberInWords(Math.floor(number / size))} ${name}`;
  return number % size ? `${head} ${numberInWords(number % size)}` : head;
}

/** "Twenty thousand three hundred rupees". */
export const rupeesInWords = (amount) =>
  `${capitalise(numberInWords(amount))} ${amount === 1 ? 'rupee' : 'rupees'}`;

/** An amount after a rise in per cent, to the nearest rupee. */
export const risen = (rupees, percent) => Math.round((rupees * (100 + percent)) / 100);
