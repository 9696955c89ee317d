import { and, eq, exists, inArray, or, sql } from 'drizzle-orm';
import { termsOf } from '#domain/enquiries/fit.js';
import { isUnderWay } from '../enquiries/closing.js';
import { enquiries, proposals } from '../enquiries/tables.js';

const said = (part) => sql`(${enquiries.introduction} ->> ${sql.raw(`'${part}'`)})`;

/**
 * A part that was left out gives null, which is neither met nor missed. With `is true` in place of
 * `coalesce` the planner expects almost no rows, and sorts them all instead of reading the newest.
 */
const anyOf = (conditions) =>
  sql`coalesce(${or(sql`false`, ...conditions.filter(Boolean))}, false)`;

/** The verdicts of `fitOf`, for the database. A test holds the two together. */
function verdictsFor(listing, today) {
  const { households, allowsPets, freeFrom } = termsOf(listing, today);
  const isWelcome = households && inArray(said('household'), households);
  const misses = anyOf([
    households && sql`not ${isWelcome}`,
    freeFrom && sql`${said('moveIn')} >= ${today} and ${said('moveIn')} < ${freeFrom}`,
  ]);
  const meets = anyOf([
    isWelcome,
    allowsPets && sql`${said('hasPets')} = 'true'`,
    freeFrom && sql`${said('moveIn')} >= ${freeFrom}`,
  ]);
  return { fits: sql`${meets} and not (${misses})`, differs: misses };
}

export const isProposalOf = (kind, statuses) =>
  and(
    eq(proposals.enquiryId, enquiries.id),
    eq(proposals.kind, kind),
    inArray(proposals.status, statuses),
  );

/** The condition of each of `ENQUIRY_FILTERS`, among a listing's enquiries. */
export function filtersFor({ db }, listing, today) {
  const isAbout = eq(enquiries.listingId, listing.id);
  const underWay = (condition) => and(isAbout, isUnderWay, condition);
  const { fits, differs } = verdictsFor(listing, today);
  const visitsInPlay = db
    .select({ id: proposals.id })
    .from(proposals)
    .where(isProposalOf('visit', ['proposed', 'confirmed']));
  return {
    all: underWay(),
    fits: underWay(fits),
    differs: underWay(differs),
    unanswered: and(isAbout, eq(enquiries.status, 'open')),
    visits: underWay(exists(visitsInPlay)),
    starred: underWay(eq(enquiries.mark, 'starred')),
    unlikely: underWay(eq(enquiries.mark, 'unlikely')),
    closed: and(isAbout, eq(enquiries.status, 'closed')),
  };
}
