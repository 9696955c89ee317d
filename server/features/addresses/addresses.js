import { and, eq } from 'drizzle-orm';
import { MAX_SAVED_ADDRESSES } from '#domain/places/addresses.js';
import { withChangedPlace } from '#domain/places/changes.js';
import { withFullPlace } from '#domain/places/place.js';
import { lockName } from '../../plumbing/db/locks.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { limitReached, notFound } from '../../plumbing/errors.js';
import { withAccountHeld } from '../accounts/hold.js';
import { addresses } from './tables.js';

const areOf = (user) => eq(addresses.userId, user.id);
const isOwn = (user, id) => and(areOf(user), eq(addresses.id, id));

export const listAddresses = ({ db }, user, query) =>
  pageOf(
    db.select().from(addresses),
    { where: areOf(user), by: { createdAt: addresses.createdAt, id: addresses.id }, order: 'asc' },
    query,
  );

export const addAddress = (services, user, fields) =>
  withAccountHeld(services, user, async (services) => {
    const { db, clock } = services;
    await lockName(services, `addresses:${user.id}`);
    if ((await db.$count(addresses, areOf(user))) >= MAX_SAVED_ADDRESSES) {
      const message = `You can save ${MAX_SAVED_ADDRESSES} addresses. Remove one to add another.`;
      throw limitReached('address_limit', message);
    }
    const [address] = await db
      .insert(addresses)
      .values({ ...withFullPlace(fields), userId: user.id, createdAt: clock.now() })
      .returning();
    return address;
  });

export async function changeAddress({ db }, user, id, changes) {
  const [address] = await db
    .update(addresses)
    .set({ id, ...withChangedPlace(changes) })
    .where(isOwn(user, id))
    .returning();
  if (!address) throw notFound('address');
  return address;
}

export const replaceAddress = (services, user, id, fields) =>
  changeAddress(services, user, id, { label: null, ...fields });

export async function removeAddress({ db }, user, id) {
  const [address] = await db.delete(addresses).where(isOwn(user, id)).returning();
  if (!address) throw notFound('address');
  return address;
}

export const removeAddressesOfAccount = ({ db }, { user }) =>
  db.delete(addresses).where(areOf(user));
