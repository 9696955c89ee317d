import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { DAYS_KEPT, DAYS_TO_CLOSE, daysBefore } from '#domain/help/rules.js';
import { changeRows, purgeRows } from '../../plumbing/db/purge.js';
import { helpRequests } from './tables.js';

const { id, status, updatedAt, userId, version } = helpRequests;

const isUntouchedFor = ({ clock }, days) => lte(updatedAt, daysBefore(clock.now(), days));

export const closeQuietRequests = (services) =>
  changeRows(services, id, {
    where: and(eq(status, 'answered'), isUntouchedFor(services, DAYS_TO_CLOSE)),
    set: { status: 'closed', updatedAt: services.clock.now(), version: sql`${version} + 1` },
  });

export const dropOldRequests = (services) =>
  purgeRows(services, id, {
    where: and(
      eq(status, 'closed'),
      or(
        isUntouchedFor(services, DAYS_KEPT.member),
        and(isNull(userId), isUntouchedFor(services, DAYS_KEPT.guest)),
      ),
    ),
  });

export const requestsOfAccount = { id, of: (accountId) => eq(userId, accountId) };
