// How an introduction compares with a listing. Only what both sides have stated is compared, so
// silence on either side is never held against a seeker.

/**
 * What a listing states that an introduction can meet.
 * @typedef {{ households: string[] | null, allowsPets: boolean, freeFrom: string | null }} Terms
 *
 * @typedef {'fits' | 'differs' | 'unknown'} Verdict
 */

export const VERDICTS = {
  fits: { label: 'Fits your terms', tone: 'good', icon: 'check' },
  differs: { label: 'Differs', tone: 'waiting', icon: 'alert-circle' },
  unknown: { label: 'Nothing to compare', tone: 'neutral' },
};

/** @returns {Terms} */
export const termsOf = ({ welcomes, amenities, availableFrom }, today) => ({
  households: welcomes?.length > 0 ? welcomes : null,
  // An owner can say that pets are allowed, but has no way to say that they are not.
  allowsPets: Boolean(amenities?.includes('pet_friendly')),
  freeFrom: availableFrom && availableFrom > today ? availableFrom : null,
});

function compare(isStatedByBoth, isMet) {
  if (!isStatedByBoth) return 'unknown';
  return isMet ? 'fits' : 'differs';
}

/**
 * @param {import('./introductions.js').Introduction | null} introduction
 * @returns {{ verdict: Verdict, household: Verdict, hasPets: Verdict, moveIn: Verdict }}
 */
export function fitOf(introduction, listing, today) {
  const { household, hasPets, moveIn } = introduction ?? {};
  const { households, allowsPets, freeFrom } = termsOf(listing, today);
  const parts = {
    household: compare(household && households, households?.includes(household)),
    hasPets: compare(hasPets && allowsPets, true),
    moveIn: compare(freeFrom && moveIn && moveIn >= today, moveIn >= freeFrom),
  };
  const found = Object.values(parts);
  const verdict = ['differs', 'fits'].find((each) => found.includes(each)) ?? 'unknown';
  return { verdict, ...parts };
}
