import { and, eq, exists, or, sql } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { addresses } from '../addresses/tables.js';
import { agreements } from '../agreements/tables.js';
import { bookings } from '../bookings/tables.js';
import { enquiries, introductions } from '../enquiries/tables.js';
import { estimates } from '../estimates/tables.js';
import { helpRequests } from '../help/tables.js';
import { listings } from '../listings/tables.js';
import { loans } from '../loans/tables.js';
import { notifications } from '../notifications/tables.js';
import { payees, upiIds } from '../payees/tables.js';
import { payments } from '../payments/tables.js';
import { quickReplies } from '../quick-replies/tables.js';
import { reports } from '../reports/tables.js';
import { savedSearches } from '../saved-searches/tables.js';
import { shortlist } from '../shortlist/tables.js';
import { tenancies } from '../tenancies/tables.js';

/** Each column that makes a row somebody's, and which of its rows count if not all do. */
const HOLDINGS = [
  [addresses.userId],
  [agreements.userId],
  [bookings.userId],
  [enquiries.ownerId],
  [enquiries.seekerId],
  [estimates.userId],
  [introductions.userId],
  [helpRequests.userId],
  [listings.ownerId],
  [loans.userId],
  [notifications.userId, sql`${notifications.about} <> '{}'`],
  [payees.userId],
  [payments.userId],
  [quickReplies.userId],
  [reports.reporterId],
  [savedSearches.userId],
  [shortlist.userId],
  [tenancies.landlordId],
  [tenancies.tenantId],
  [upiIds.userId],
];

/** Whether an account has more to it than a name and a city. */
export async function holdsAnythingPrivate({ db }, account) {
  if (account.email || account.isStaff) return true;
  const holds = ([holder, counts]) =>
    exists(
      db
        .select({ holder })
        .from(holder.table)
        .where(and(eq(holder, account.id), counts)),
    );
  return (await db.$count(users, and(eq(users.id, account.id), or(...HOLDINGS.map(holds))))) > 0;
}
