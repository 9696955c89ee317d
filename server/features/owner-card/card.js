import { and, desc, eq, gte, sql } from 'drizzle-orm';
import { istDate, later } from '#domain/basics/time.js';
import { JUDGED, replyHabitOf } from '#domain/enquiries/replying.js';
import { users } from '../accounts/tables.js';
import { enquiries, messages } from '../enquiries/tables.js';
import { listings } from '../listings/tables.js';

function latestEnquiries({ db, clock }, ownerId) {
  const firstReply = db
    .select({ at: messages.at })
    .from(messages)
    .where(and(eq(messages.enquiryId, enquiries.id), eq(messages.fromId, enquiries.ownerId)))
    .orderBy(messages.number)
    .limit(1);
  const listingChange = db
    .select({ at: listings.updatedAt })
    .from(listings)
    .where(eq(listings.id, enquiries.listingId));
  return db
    .select({
      createdAt: enquiries.createdAt,
      closedBy: enquiries.closedBy,
      repliedAt: sql`${firstReply}`.mapWith(messages.at),
      listingChangedAt: sql`${listingChange}`.mapWith(listings.updatedAt),
    })
    .from(enquiries)
    .where(
      and(
        eq(enquiries.ownerId, ownerId),
        gte(enquiries.createdAt, later(clock.now(), -JUDGED.within)),
      ),
    )
    .orderBy(desc(enquiries.createdAt))
    .limit(JUDGED.latest);
}

/** An enquiry stops waiting when its listing closes. One that its seeker withdrew needs no answer. */
function waitOf({ createdAt, closedBy, repliedAt, listingChangedAt }, now) {
  const end = repliedAt ?? { seeker: createdAt, system: listingChangedAt }[closedBy] ?? now;
  return { waited: end - createdAt, isAnswered: Boolean(repliedAt) };
}

export async function ownerCardOf(services, { ownerId }) {
  const [owner] = await services.db.select().from(users).where(eq(users.id, ownerId));
  if (owner.deletedAt) return { since: null, replies: null };
  const now = services.clock.now();
  const waits = (await latestEnquiries(services, ownerId)).map((enquiry) => waitOf(enquiry, now));
  return { since: istDate(owner.createdAt).slice(0, 7), replies: replyHabitOf(waits) };
}
