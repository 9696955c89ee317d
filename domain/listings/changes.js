import { ALL_FACTS, FACTS, blankOf, byFact, suitedValue } from './facts.js';

/** The fields that an owner fills in. */
export const OWN_FIELDS = Object.keys(FACTS);

/** All of a listing's own fields and nothing else, with blanks for those that it lacks. */
export const ownFieldsOf = (listing) => byFact((fact) => listing[fact.name] ?? blankOf(fact));

/** The own fields after an edit. A field that is undefined in `changes` stays as it was. */
export const withChanges = (listing, changes) =>
  ownFieldsOf({
    ...listing,
    ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
  });

/**
 * The same, less what does not apply to the listing as it has become. A tolerated fact stays if this
 * edit sends it, or leaves the type and purpose alone.
 */
export function withSuitedChanges(listing, changes) {
  const edited = withChanges(listing, changes);
  const isSameKind = edited.type === listing.type && edited.purpose === listing.purpose;
  const stays = ({ name, isTolerated }) =>
    isTolerated && (isSameKind || changes[name] !== undefined);
  return byFact((fact) => (stays(fact) ? edited[fact.name] : suitedValue(fact, edited)));
}

/** Another spelling of a locality, order of amenities or hidden number means the same to a seeker. */
function meaningOf({ name, meaning }, listing) {
  const value = listing[name];
  return JSON.stringify(value && meaning ? meaning(value, listing) : value);
}

/**
 * The names of the own fields whose values differ.
 * @param {object} after Values that have passed `listingDraftSchema`. It may be partial.
 */
export function changedFields(before, after) {
  const [was, is] = [ownFieldsOf(before), withChanges(before, after)];
  const changed = ALL_FACTS.filter((fact) => meaningOf(fact, was) !== meaningOf(fact, is));
  return changed.map(({ name }) => name);
}

/**
 * Whether an edit would send a live listing back to staff.
 * @param {object} vouched The own fields as staff last approved them, so that small edits add up.
 */
export const needsReverification = (vouched, edited) =>
  changedFields(vouched, edited).some((name) =>
    FACTS[name].reverify?.(vouched[name], edited[name]),
  );
