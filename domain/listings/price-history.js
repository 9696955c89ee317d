// The prices that staff have approved for a listing, oldest first. One that was only typed, or was
// rejected, never counts, so an owner cannot make up a drop.
import { isSameBuilding } from './buildings.js';
import { FACTS } from './facts.js';

const MOST_KEPT = 12;

const WHAT_IS_OFFERED = ['purpose', 'type', 'rooms', 'isStudio', 'sharing'];

/** If not, the old price was for something else. */
const isSameOffer = (vouched, listing) =>
  WHAT_IS_OFFERED.every((name) => (vouched[name] || null) === (listing[name] || null)) &&
  !FACTS.areaSqft.reverify(vouched.areaSqft, listing.areaSqft) &&
  isSameBuilding(vouched, listing);

/** The oldest change gives way, but never the first price, or the low that the latest is judged by. */
function withinLimit(history) {
  if (history.length <= MOST_KEPT) return history;
  const lowest = Math.min(...history.slice(0, -1).map(({ price }) => price));
  const surplus = history[1].price === lowest ? 2 : 1;
  return history.filter((entry, index) => index !== surplus);
}

/**
 * The history of a stored listing once the edit that it holds is approved. There is none until the
 * price first changes, and a relisting starts afresh.
 * @returns {{ price: number, since: string }[] | null}
 */
export function priceHistoryOnApproval(listing, now) {
  const { vouched, listedAt, price, priceHistory } = listing;
  if (!listedAt) return null;
  const latest = { price, since: now.toISOString() };
  if (!isSameOffer(vouched, listing)) return [latest];
  if (price === vouched.price) return priceHistory;
  const earlier = priceHistory ?? [{ price: vouched.price, since: listedAt.toISOString() }];
  return withinLimit([...earlier, latest]);
}

/** How far below its first price a listing is, or nothing. An owner's waiting edit has no drop yet. */
export function priceDropOf({ price, priceHistory }) {
  if (!priceHistory || priceHistory.at(-1).price !== price) return undefined;
  const drop = priceHistory[0].price - price;
  return drop > 0 ? drop : undefined;
}

const withMaintenance = ({ price, maintenance }) => price + (maintenance ?? 0);

/**
 * The lowest price that a listing had, if an approval has just taken it lower. So a rise and a fall
 * back is no news, and nor is rent that has only moved into the maintenance.
 * @param {object} before The stored listing as it waited for that approval.
 */
export function lowBeatenBy(listing, before) {
  const earlier = listing.priceHistory?.slice(0, -1).map(({ price }) => price) ?? [];
  if (earlier.length === 0 || listing.price >= before.vouched.price) return undefined;
  const low = Math.min(...earlier);
  const isCheaper = withMaintenance(listing) < withMaintenance({ ...before.vouched, price: low });
  return listing.price < low && isCheaper ? low : undefined;
}
