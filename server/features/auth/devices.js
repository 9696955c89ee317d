// OWASP's device cookies: https://owasp.org/www-community/Slow_Down_Online_Guessing_Attacks_with_Device_Cookies
import Bowser from 'bowser';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import { deviceNameField } from '#domain/accounts/device-fields.js';
import { DEVICES } from '#domain/accounts/devices.js';
import { later } from '#domain/basics/time.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { isSameSecret, keyedHash } from '../../plumbing/secret.js';
import { users } from '../accounts/tables.js';
import { knownDevices } from './tables.js';

/** Says that its holder has signed in before. It opens nothing by itself. */
export const deviceTokenOf = (config, id) => `${id}.${keyedHash(config, 'device', id)}`;

const idIn = (token) => token.split('.')[0];

const isSigned = (config, token) => isSameSecret(token, deviceTokenOf(config, idIn(token)));

/**
 * The id of the caller's device, if it has signed in to the account that now has this number.
 * @param {{ phone: string, deviceTokens?: string[] }} body
 * @returns {Promise<string | undefined>}
 */
export async function knownDeviceOf({ db, clock, config }, { phone, deviceTokens = [] }) {
  const ids = deviceTokens.filter((token) => isSigned(config, token)).map(idIn);
  if (ids.length === 0) return undefined;
  const [device] = await db
    .select({ id: knownDevices.id })
    .from(knownDevices)
    .innerJoin(users, eq(users.id, knownDevices.userId))
    .where(
      and(
        inArray(knownDevices.id, ids),
        eq(users.phoneE164, phone),
        gt(knownDevices.expiresAt, clock.now()),
      ),
    )
    .orderBy(knownDevices.isDisowned);
  return device?.id;
}

/** Notes a sign-in from a device, and says whether the account's owner should hear of it. */
export async function rememberDevice(services, user, deviceTokens) {
  const { db, clock } = services;
  const expiresAt = later(clock.now(), DEVICES.knownFor);
  const knownId = await knownDeviceOf(services, { phone: user.phoneE164, deviceTokens });
  if (knownId) {
    const isKnown = eq(knownDevices.id, knownId);
    const [known] = await db.update(knownDevices).set({ expiresAt }).where(isKnown).returning();
    if (known && !known.isDisowned) return { id: knownId, isNew: false };
    // Its token may have been copied, so it gets another.
    await db.delete(knownDevices).where(isKnown);
  }
  const [{ id }] = await db.insert(knownDevices).values({ userId: user.id, expiresAt }).returning();
  return { id, isNew: true };
}

function browserName(userAgent) {
  if (!userAgent) return undefined;
  const { browser, os } = Bowser.parse(userAgent.slice(0, 300));
  return browser.name && os.name
    ? deviceNameField.safeParse(`${browser.name}, ${os.name}`).data
    : undefined;
}

/** What a request to sign in says of its device, as `startSession` takes it. */
export const deviceOf = ({ body, headers }) => ({
  deviceTokens: body.deviceTokens,
  deviceName: body.deviceName ?? browserName(headers['user-agent']),
});

export const forgetDevices = ({ db }, userId) =>
  db.delete(knownDevices).where(eq(knownDevices.userId, userId));

export const dropExpiredDevices = (services) =>
  purgeRows(services, knownDevices.id, {
    where: lte(knownDevices.expiresAt, services.clock.now()),
  });
