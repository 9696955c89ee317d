import { inArray } from 'drizzle-orm';
import { helpMessages, helpRequests } from '../../help/tables.js';
import { allBut, eachPageOf, ownRows } from './reading.js';

const { requestId, position } = helpMessages;

const requests = ownRows(helpRequests.userId, allBut('userId', 'givenPhone', 'version'));

const messages = {
  follows: [requestId],
  async *read(services, user) {
    for await (const page of requests.read(services, user)) {
      const ids = page.map(({ id }) => id);
      yield* eachPageOf(
        () => services.db.select().from(helpMessages),
        { where: inArray(requestId, ids), by: { requestId, position } },
        ({ isFromStaff, text, createdAt, requestId }) => ({
          from: isFromStaff ? 'Chaabi' : 'You',
          text,
          createdAt,
          requestId,
        }),
      );
    }
  },
};

export const HELP_PARTS = { helpRequests: requests, helpMessages: messages };
