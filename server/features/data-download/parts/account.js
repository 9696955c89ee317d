import { getTableColumns } from 'drizzle-orm';
import { users } from '../../accounts/tables.js';
import { withTypedName } from '../../accounts/users.js';
import { addresses } from '../../addresses/tables.js';
import { listSessions } from '../../auth/signed-in.js';
import { sessions } from '../../auth/tables.js';
import { listNotifications } from '../../notifications/inbox.js';
import { notifications } from '../../notifications/tables.js';
import { formerNumbers, recoveries } from '../../recovery/tables.js';
import { waitingChanges } from '../../waiting-changes/tables.js';
import { allBut, eachPage, only, ownRows } from './reading.js';

const PROFILE = Object.keys(getTableColumns(users)).filter((name) => name !== 'typedName');

export const profileOf = (user) => only(...PROFILE)(withTypedName(user));

export const ACCOUNT_PARTS = {
  devices: {
    follows: [sessions.userId],
    read: (services, user) =>
      eachPage(
        (query) => listSessions(services, user, query),
        only('name', 'signedInAt', 'lastUsedAt'),
      ),
  },
  securityChanges: ownRows(
    waitingChanges.userId,
    only('kind', 'status', 'last4', 'createdAt', 'dueAt'),
  ),
  numberChanges: ownRows(formerNumbers.userId, only('createdAt')),
  recoveryRequests: ownRows(recoveries.userId, only('status', 'createdAt')),
  addresses: ownRows(addresses.userId, allBut('userId')),
  inbox: {
    follows: [notifications.userId],
    read: (services, user) =>
      eachPage(
        (query) => listNotifications(services, user.id, query),
        only('title', 'body', 'createdAt', 'readAt'),
      ),
  },
};
