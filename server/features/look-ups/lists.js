import { and, eq, ne } from 'drizzle-orm';
import { PERSON_LISTS } from '#domain/trust/look-ups.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { agreements } from '../agreements/tables.js';
import { bookings } from '../bookings/tables.js';
import { helpRequests } from '../help/tables.js';
import { isUndeleted } from '../listings/store.js';
import { listings } from '../listings/tables.js';
import { loans } from '../loans/tables.js';
import { payments } from '../payments/tables.js';
import { reports } from '../reports/tables.js';
import { wasSubmitted } from '../verification/queue.js';

/** For each list, the column that names the person, which rows staff see, and what sorts before age. */
const SOURCES = {
  listings: {
    person: listings.ownerId,
    isShownTo: () => and(isUndeleted, wasSubmitted),
    firstBy: { status: listings.status },
  },
  agreements: { person: agreements.userId },
  bookings: { person: bookings.userId },
  loans: { person: loans.userId },
  payments: { person: payments.userId },
  help: { person: helpRequests.userId },
  'reports-about': { person: reports.userId },
  // Nobody learns who reported them, staff included.
  'reports-by': { person: reports.reporterId, isShownTo: (staff) => ne(reports.userId, staff.id) },
};

export async function listOfPerson({ db }, staff, { personId, list }, paging) {
  const { person, isShownTo, firstBy } = SOURCES[list];
  const { createdAt, id } = person.table;
  const { items, nextPage } = await pageOf(
    db.select().from(person.table),
    { where: and(eq(person, personId), isShownTo?.(staff)), by: { ...firstBy, createdAt, id } },
    paging,
  );
  return {
    items: items.map((item) => ({ ...item, name: PERSON_LISTS[list].nameOf(item) })),
    nextPage,
  };
}
