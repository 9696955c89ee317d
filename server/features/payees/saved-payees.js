import { and, eq, isNotNull, isNull, ne, not } from 'drizzle-orm';
import * as field from '#domain/input/fields.js';
import { MAX_SAVED_PAYEES } from '#domain/payments/payees.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { limitReached, notFound } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { lockAccount } from '../accounts/hold.js';
import { withBankName } from './banks.js';
import { detailsHashOf, registerPayee } from './registration.js';
import { payees } from './tables.js';

const savedBy = (user, condition) =>
  and(
    eq(payees.userId, user.id),
    ne(payees.category, 'payout'),
    isNull(payees.removedAt),
    condition,
  );

async function findSaved({ db }, user, condition) {
  const [payee] = await db.select().from(payees).where(savedBy(user, condition));
  return payee && withBankName(payee);
}

export async function getPayee(services, user, id) {
  // Ids are opaque, so a malformed one is just one that does not exist.
  const payee =
    field.id.safeParse(id).success && (await findSaved(services, user, eq(payees.id, id)));
  if (!payee) throw notFound('payee');
  return payee;
}

export async function listPayees({ db }, user, { category, ...query }) {
  const where = savedBy(user, category && eq(payees.category, category));
  const by = { createdAt: payees.createdAt, id: payees.id };
  const page = await pageOf(db.select().from(payees), { where, by }, query);
  return { ...page, items: page.items.map(withBankName) };
}

async function registerIfRoom(services, user, details) {
  if ((await services.db.$count(payees, savedBy(user))) >= MAX_SAVED_PAYEES) {
    throw limitReached('too_many_payees', `You have ${MAX_SAVED_PAYEES} payees. Remove one first.`);
  }
  return registerPayee(services, user, details);
}

const removeSaved = ({ db, clock }, user, condition) =>
  db
    .update(payees)
    .set({ removedAt: clock.now(), nextCheckAt: null })
    .where(savedBy(user, condition))
    .returning();

/**
 * Saving the same details again gives the payee that is already there. Other details under the same
 * key are a correction, so they replace the payee which that key saved. One that was refused is
 * replaced by any new try at its account.
 */
export async function savePayee(services, user, details, correctionKey) {
  const isRefused = eq(payees.status, 'refused');
  const isSame = and(
    eq(payees.detailsHash, detailsHashOf(services.config, details)),
    not(isRefused),
  );
  const saved = await findSaved(services, user, isSame);
  const payee = saved ?? (await registerIfRoom(services, user, details));
  return transaction(services, async (services) => {
    await lockAccount(services, user);
    if (correctionKey) {
      await removeSaved(services, user, and(eq(payees.correctionKey, correctionKey), not(isSame)));
    }
    const savedByNow = saved ?? (await findSaved(services, user, isSame));
    if (savedByNow) return savedByNow;
    await removeSaved(services, user, and(isRefused, eq(payees.fingerprint, payee.fingerprint)));
    await services.db.insert(payees).values({ ...payee, correctionKey });
    return withBankName(payee);
  });
}

export const keepPaidPayee = ({ db }, { payment }) =>
  db
    .update(payees)
    .set({ correctionKey: null })
    .where(and(eq(payees.id, payment.payeeId), isNotNull(payees.correctionKey)));

export async function removePayee(services, user, id) {
  const [payee] = await removeSaved(services, user, eq(payees.id, id));
  if (!payee) throw notFound('payee');
  return withBankName(payee);
}
