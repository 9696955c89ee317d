import { and, eq, isNull, ne } from 'drizzle-orm';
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

/** Saving the same details again gives the payee that is already there. */
export async function savePayee(services, user, details) {
  const isSame = eq(payees.detailsHash, detailsHashOf(services.config, details));
  const saved = await findSaved(services, user, isSame);
  if (saved) return saved;
  if ((await services.db.$count(payees, savedBy(user))) >= MAX_SAVED_PAYEES) {
    throw limitReached('too_many_payees', `You have ${MAX_SAVED_PAYEES} payees. Remove one first.`);
  }
  const payee = await registerPayee(services, user, details);
  return transaction(services, async (services) => {
    await lockAccount(services, user);
    const savedMeanwhile = await findSaved(services, user, isSame);
    if (savedMeanwhile) return savedMeanwhile;
    await services.db.insert(payees).values(payee);
    return withBankName(payee);
  });
}

export async function removePayee({ db, clock }, user, id) {
  const [payee] = await db
    .update(payees)
    .set({ removedAt: clock.now() })
    .where(savedBy(user, eq(payees.id, id)))
    .returning();
  if (!payee) throw notFound('payee');
  return withBankName(payee);
}
