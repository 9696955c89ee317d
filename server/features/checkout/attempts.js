import { and, desc, eq, gte, inArray, isNotNull, or } from 'drizzle-orm';
import { UNNAMED } from '#domain/accounts/names.js';
import { later } from '#domain/basics/time.js';
import { CARD_EXPIRED, CARD_MISSING, hasExpired, networkOf } from '#domain/payments/card.js';
import { duplicateWarning } from '#domain/payments/duplicates.js';
import { DUPLICATE_WINDOW, PENDING_STATUSES } from '#domain/payments/lifecycle.js';
import { priceOf } from '#domain/payments/pricing.js';
import { conflict, invalid } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { requireGateway } from '../../plumbing/gateway.js';
import { keyedHash } from '../../plumbing/secret.js';
import { transaction } from '../../plumbing/services.js';
import { lockAccount } from '../accounts/hold.js';
import { payees } from '../payees/tables.js';
import { isOpen } from '../payments/actions.js';
import { chargeCard } from '../payments/charges.js';
import { waitingFrom } from '../payments/rows.js';
import { payments } from '../payments/tables.js';
import { tenancies } from '../tenancies/tables.js';
import { isAttempt, refuseIfClosed } from './keys.js';
import { resolveRecipient } from './recipient.js';

/** Who is paid and how much. How it is paid may differ between the tries of one attempt. */
const termsHashOf = (config, { cashbackUsed, confirmDuplicate, payoutAccountId, ...terms }) =>
  keyedHash(
    config,
    'payment terms',
    JSON.stringify(terms, (key, value) => value ?? undefined),
  );

/**
 * A payment that is still unresolved counts however old it is, one that waited at the bank's page
 * counts from when it left it, and an owner is the same payee after changing their account: all are
 * moments at which people pay a second time.
 */
async function refuseDuplicate({ db, clock }, user, { payee, recipientId }, request) {
  const isUnresolved = and(
    isNotNull(payments.waitingSince),
    inArray(payments.status, PENDING_STATUSES),
  );
  const now = clock.now();
  const since = later(now, -DUPLICATE_WINDOW);
  const isJustPaid = and(
    or(gte(payments.createdAt, since), gte(payments.actedAt, since)),
    eq(payments.status, 'settled'),
  );
  const [earlier] = await db
    .select({ createdAt: payments.createdAt, month: payments.month, action: payments.action })
    .from(payments)
    .innerJoin(payees, eq(payees.id, payments.payeeId))
    .where(
      and(
        eq(payments.userId, user.id),
        eq(payments.amount, request.amount),
        or(isUnresolved, isJustPaid),
        or(
          eq(payees.fingerprint, payee.fingerprint),
          recipientId && eq(payments.recipientId, recipientId),
        ),
      ),
    )
    .orderBy(desc(payments.createdAt))
    .limit(1);
  if (!earlier) return;
  const canContinue = isOpen(earlier.action, now);
  throw conflict('duplicate_payment', duplicateWarning({ ...earlier, canContinue }, request, now));
}

async function addressOf({ db }, { tenancyId }) {
  if (!tenancyId) return null;
  const [{ address }] = await db.select().from(tenancies).where(eq(tenancies.id, tenancyId));
  return address;
}

/** The columns that say which card paid, of which there are none until a provider's page has taken it. */
function checkedCard({ gateway, clock }, card) {
  if (gateway.collectsCard) {
    if (card) throw invalid({ card: 'Send no card: it is typed on the payment provider’s page' });
    return {};
  }
  if (!card) throw invalid({ card: CARD_MISSING });
  if (hasExpired(card.expiry, clock.now())) throw invalid({ 'card.expiry': CARD_EXPIRED });
  return { cardNetwork: networkOf(card.number), cardLast4: card.number.slice(-4) };
}

async function recordAttempt(services, user, idempotencyKey, { card, ...request }, origin) {
  const { db, clock, config } = services;
  await lockAccount(services, user);
  const termsHash = termsHashOf(config, request);
  const [earlier] = await db.select().from(payments).where(isAttempt(user, idempotencyKey));
  if (earlier?.termsHash === termsHash) return { payment: earlier, isNew: false };
  if (earlier) throw conflict('idempotency_key_reused', 'That key belongs to another payment');
  await refuseIfClosed(services, user, idempotencyKey);

  const now = clock.now();
  const price = priceOf(request.amount, request.cashbackUsed);
  const cardColumns = checkedCard(services, card);
  if (price.cashbackUsed > price.fee) throw invalid({ cashbackUsed: 'Cashback pays only the fee' });
  const recipient = await resolveRecipient(services, user, request);
  if (!request.confirmDuplicate) await refuseDuplicate(services, user, recipient, request);

  const { payee, ...purpose } = recipient;
  const [payment] = await db
    .insert(payments)
    .values({
      ...purpose,
      ...price,
      ...cardColumns,
      ...waitingFrom(now),
      userId: user.id,
      payeeId: payee.id,
      status: 'initiated',
      address: await addressOf(services, purpose),
      origin,
      idempotencyKey,
      termsHash,
      createdAt: now,
    })
    .returning();
  await announce(services, 'paymentStarting', { payment });
  return { payment, isNew: true };
}

/**
 * Pays once for each key. The row commits before the gateway hears of it, and only the call that
 * made the row charges, so neither a repeat nor a crash can charge twice.
 * @param {{ origin: string, ip: string, userAgent: string }} caller `origin` is where they reach us.
 * @returns {Promise<{ id: string, isNew: boolean }>}
 */
export async function pay(services, user, idempotencyKey, request, caller) {
  requireGateway(services);
  const { origin, ...device } = caller;
  const { payment, isNew } = await transaction(services, (services) =>
    recordAttempt(services, user, idempotencyKey, request, origin),
  );
  const { id, name, phoneE164: phone, email } = user;
  const payer = { id, name: name ?? UNNAMED, phone, email, ...device };
  if (isNew) await chargeCard(services, payment, { card: request.card, payer });
  return { id: payment.id, isNew };
}
