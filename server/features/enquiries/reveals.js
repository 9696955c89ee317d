import { and, eq } from 'drizzle-orm';
import { ENQUIRY_LIFECYCLE } from '#domain/enquiries/lifecycle.js';
import { conflict } from '../../plumbing/errors.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { transaction } from '../../plumbing/services.js';
import { leftToday, spendDailyAllowance } from '../accounts/daily-allowance.js';
import { users } from '../accounts/tables.js';
import { DAILY_REVEALS } from './daily-limits.js';
import { lockContact } from './opening.js';
import { reveals } from './tables.js';

export const hasRevealed = async ({ db }, { seekerId, ownerId }) =>
  (await db.$count(reveals, and(eq(reveals.seekerId, seekerId), eq(reveals.ownerId, ownerId)))) > 0;

/** An owner counts towards the daily limit once, whichever of their listings is asked about. */
export const revealPhone = (services, seeker, listingId) =>
  transaction(services, async (services) => {
    const { enquiry } = await lockContact(services, seeker, listingId);
    if (!enquiry) throw conflict('enquiry_needed', 'Contact the owner first to see their number');
    statusAfter(ENQUIRY_LIFECYCLE, enquiry.status, 'reveal', 'seeker');
    const [isFirstTime] = await services.db
      .insert(reveals)
      .values({ seekerId: seeker.id, ownerId: enquiry.ownerId })
      .onConflictDoNothing()
      .returning();
    if (isFirstTime) await spendDailyAllowance(services, seeker, DAILY_REVEALS);
    const [owner] = await services.db.select().from(users).where(eq(users.id, enquiry.ownerId));
    return {
      phoneE164: owner.phoneE164,
      remainingToday: await leftToday(services, seeker, DAILY_REVEALS),
    };
  });
