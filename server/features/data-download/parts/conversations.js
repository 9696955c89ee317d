import { and, eq, exists, inArray } from 'drizzle-orm';
import { users } from '../../accounts/tables.js';
import { blocks } from '../../blocks/tables.js';
import { involves } from '../../enquiries/parties.js';
import { enquiries, introductions, messages, proposals, reveals } from '../../enquiries/tables.js';
import { seenBy, selectAs } from '../../enquiries/views.js';
import { quickReplies } from '../../quick-replies/tables.js';
import { reports } from '../../reports/tables.js';
import { nameOf, titleOf } from './naming.js';
import { allBut, byAge, eachPageOf, only, ownRows } from './reading.js';

const readEnquiries = (services, user) =>
  eachPageOf(
    () => selectAs(services, user, { createdAt: enquiries.createdAt }),
    { where: involves(user.id), by: byAge(enquiries) },
    ({ enquiry, listing, other }) => ({
      with: nameOf(other),
      listing: titleOf(listing),
      ...only('id', 'listingId', 'status', 'createdAt', 'activeAt')(enquiry),
      ...only('introduction', 'sharesPhone', 'mark')(seenBy(user, { enquiry, listing, other })),
    }),
  );

/** What both sides put in the user's threads, one thread after another. */
const saidIn = (table, order, view) => ({
  follows: [table.fromId],
  async *read(services, user) {
    for await (const threads of readEnquiries(services, user)) {
      const others = new Map(threads.map((thread) => [thread.id, thread.with]));
      yield* eachPageOf(
        () => services.db.select().from(table),
        {
          where: inArray(table.enquiryId, [...others.keys()]),
          by: { enquiryId: table.enquiryId, ...order },
        },
        (row) => ({
          [row.fromId === user.id ? 'to' : 'from']: others.get(row.enquiryId),
          ...view(row),
          enquiryId: row.enquiryId,
        }),
      );
    }
  },
});

/** A block follows a number to its next holder, who is a stranger, and so goes unnamed. */
const peopleIn = (owner, otherId) => ({
  follows: [owner],
  read({ db }, user) {
    const sharedThreads = db
      .select()
      .from(enquiries)
      .where(and(involves(user.id), involves(otherId)));
    return eachPageOf(
      () =>
        db
          .select({ otherId, other: users })
          .from(owner.table)
          .leftJoin(users, and(eq(users.id, otherId), exists(sharedThreads))),
      { where: eq(owner, user.id), by: { otherId } },
      ({ other }) => ({ name: other ? nameOf(other) : 'Someone you have no conversation with' }),
    );
  },
});

export const CONVERSATION_PARTS = {
  enquiries: { follows: [enquiries.seekerId, enquiries.ownerId], read: readEnquiries },
  yourIntroduction: ownRows(introductions.userId, allBut('userId'), {
    by: { userId: introductions.userId },
  }),
  quickReplies: ownRows(quickReplies.userId, only('text', 'createdAt')),
  messages: saidIn(messages, { number: messages.number }, only('text', 'at')),
  visitsAndOffers: {
    ...saidIn(
      proposals,
      { id: proposals.id },
      only('kind', 'status', 'startsAt', 'price', 'deposit', 'startDate'),
    ),
    follows: [proposals.fromId, proposals.toId],
  },
  ownersWhoseNumberYouSaw: peopleIn(reveals.seekerId, reveals.ownerId),
  peopleYouBlocked: peopleIn(blocks.blockerId, blocks.blockedId),
  reportsYouMade: ownRows(
    reports.reporterId,
    only('id', 'listingId', 'enquiryId', 'reason', 'note', 'status', 'createdAt'),
  ),
};
