import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { invalid } from '../../plumbing/errors.js';
import { notify } from '../notifications/notify.js';
import { providers } from '../providers/tables.js';
import { noticeAbout } from './notices.js';
import { bookings } from './tables.js';

const columnsOf = ({ id, name, phoneE164 }) => ({
  providerId: id,
  providerName: name,
  providerPhone: phoneE164,
});

/**
 * A booking's columns for a listed provider, who cannot be edited until the transaction ends. Call
 * it before locking the booking, as an edit takes the two in that order.
 */
export async function holdListedProvider({ db }, id) {
  const [provider] = await db.select().from(providers).where(eq(providers.id, id)).for('share');
  if (!provider) throw invalid({ providerName: 'That provider is no longer on the list' });
  return columnsOf(provider);
}

/** A booking's columns for a typed provider. Naming the one already assigned changes nothing. */
export function typedProvider(booking, { providerName, providerPhone }) {
  const isAssigned =
    providerName === booking.providerName &&
    [undefined, booking.providerPhone].includes(providerPhone);
  if (isAssigned) return { providerName };
  return { providerId: null, providerName, providerPhone: providerPhone ?? null };
}

/** Carries a corrected name or number to open bookings, and tells customers who had the old one. */
export async function followProvider(services, { provider }) {
  const differs = sql`(${bookings.providerName}, ${bookings.providerPhone})
    is distinct from (${provider.name}, ${provider.phoneE164})`;
  const corrected = await services.db
    .update(bookings)
    .set(columnsOf(provider))
    .where(and(eq(bookings.providerId, provider.id), isNotNull(bookings.dueAt), differs))
    .returning();
  const notices = corrected
    .filter(({ confirmedAt }) => confirmedAt)
    .map((booking) => ({
      ...noticeAbout(booking),
      kind: 'booking_provider_updated',
      userId: booking.userId,
    }));
  await notify(services, notices, { skipLocked: true });
}
