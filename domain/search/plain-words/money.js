// Works out what each amount is for. Labels may come before or after: "rent 25k, 1 lakh deposit".
import { has, past, withPhrases } from './phrases.js';
import { endsOf } from './spans.js';

const HIGHEST_MAINTENANCE = 10_000;

const isAmount = (term) => has(term, ['rupees', 'months']);
const isBetween = (term) => has(term, ['filler', 'colon', 'of', 'from', 'in', 'bound']);

/** In "25k rent 1 lakh deposit" the labels follow their amounts, but not in "25k deposit 1 lakh". */
function labelAfter(terms, at) {
  const label = past(terms, at + 1, 1, isBetween);
  if (!terms[label]?.is.charge) return undefined;
  const next = past(terms, label + 1, 1, isBetween);
  return !isAmount(terms[next]) || labelAfter(terms, next) ? label : undefined;
}

function wishFor(charge, { rupees, months }) {
  const { min, max } = endsOf(rupees ?? months);
  if (charge === 'deposit')
    return max !== undefined && { [rupees ? 'depositMax' : 'depositMonths']: max };
  if (!rupees || ![undefined, 'rent', 'price'].includes(charge)) return undefined;
  // A bare amount is a maximum.
  const budget = rupees.values ? { priceMax: max } : { priceMin: min, priceMax: max };
  return charge === 'rent' ? { ...budget, purpose: 'rent' } : budget;
}

function amountAt(terms, start) {
  const { charge } = terms[start].is;
  const at = charge ? past(terms, start + 1, 1, isBetween) : start;
  if (!isAmount(terms[at])) return undefined;
  // "Budget" and "rent" give way to a label that has no amount of its own: "for rent 1 lakh deposit".
  const label = [undefined, 'price', 'rent'].includes(charge) ? labelAfter(terms, at) : undefined;
  const takesLabel = label && (!charge || !isAmount(terms[past(terms, label + 1, 1, isBetween)]));
  const wish = wishFor(takesLabel ? terms[label].is.charge : charge, terms[at].is);
  return { is: wish ? { wish } : { unread: true }, end: (takesLabel ? label : at) + 1 };
}

/** "Including maintenance" makes the budget a total, and "plus maintenance" changes nothing. */
function maintenanceAt(terms, at) {
  const [term, next] = [terms[at], terms[at + 1]];
  const remark =
    term.is.charge === 'maintenance' ? next : next?.is.charge === 'maintenance' && term;
  const says =
    remark && (remark.is.maintenanceIs ?? (remark === term && remark.is.plus && 'apart'));
  if (!says || (remark === next && terms[at + 2]?.is.amenity)) return undefined;
  // "With maintenance under 3000" limits the maintenance, and "under 30k" the whole.
  const amount = remark === term && terms[past(terms, at + 2, 1, isBetween)]?.is.rupees;
  if (amount && endsOf(amount).max < HIGHEST_MAINTENANCE) return undefined;
  return { is: says === 'inside' ? { inTotal: true } : { filler: true }, end: at + 2 };
}

export function withMoneyWishes(spans) {
  const terms = withPhrases(spans, (at) => maintenanceAt(spans, at));
  return withPhrases(terms, (at) => amountAt(terms, at));
}
