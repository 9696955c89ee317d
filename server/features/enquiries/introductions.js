// An enquiry carries a copy of the introduction, so editing the saved one tells nobody anything new.
// Taking something back does reach every copy.
import { and, eq, isNotNull, or } from 'drizzle-orm';
import { istDate } from '#domain/basics/time.js';
import { introductionFrom, problemsWithMoveIn } from '#domain/enquiries/introductions.js';
import { ENQUIRY_LIFECYCLE } from '#domain/enquiries/lifecycle.js';
import { invalid, notAllowed } from '../../plumbing/errors.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { transaction } from '../../plumbing/services.js';
import { lockAccount } from '../accounts/hold.js';
import { publishChange, withEnquiry } from './parties.js';
import { enquiries, introductions } from './tables.js';

const WITHDRAWN = { introduction: null, sharesPhone: false };

const isIntroduced = or(isNotNull(enquiries.introduction), enquiries.sharesPhone);

const today = ({ clock }) => istDate(clock.now());

/** @param {string} [within] The path of the introduction in its request. */
export function checkMoveIn(services, introduction, within = '') {
  const { moveIn } = problemsWithMoveIn(introduction, today(services));
  if (moveIn) throw invalid({ [`${within}moveIn`]: moveIn });
}

async function changeCopies(services, matching, changes) {
  const changed = await services.db.update(enquiries).set(changes).where(matching).returning();
  await publishChange(services, changed);
}

export const withdrawIntroductions = (services, matching) =>
  changeCopies(services, and(matching, isIntroduced), WITHDRAWN);

/** Puts an introduction on an enquiry that the caller has locked. */
export async function attachIntroduction(services, enquiry, given) {
  statusAfter(ENQUIRY_LIFECYCLE, enquiry.status, 'ask', 'seeker');
  await changeCopies(services, eq(enquiries.id, enquiry.id), {
    introduction: introductionFrom(given, today(services)),
    sharesPhone: given.sharesPhone,
  });
}

export async function savedIntroductionOf({ db }, user) {
  const [saved] = await db.select().from(introductions).where(eq(introductions.userId, user.id));
  return saved ?? null;
}

export const saveIntroduction = (services, user, given) =>
  transaction(services, async (services) => {
    checkMoveIn(services, given);
    const parts = introductionFrom(given, today(services));
    if (!parts && !given.sharesPhone) throw invalid({ household: 'Fill in at least one of these' });
    await lockAccount(services, user);
    const before = await savedIntroductionOf(services, user);
    const row = { household: null, work: null, hasPets: null, moveIn: null, ...given };
    const [saved] = await services.db
      .insert(introductions)
      .values({ ...row, userId: user.id })
      .onConflictDoUpdate({ target: introductions.userId, set: row })
      .returning();
    if (before?.sharesPhone && !saved.sharesPhone) {
      const showingNumber = and(eq(enquiries.seekerId, user.id), enquiries.sharesPhone);
      await changeCopies(services, showingNumber, { sharesPhone: false });
    }
    return saved;
  });

export const forgetSavedIntroduction = ({ db }, user) =>
  db.delete(introductions).where(eq(introductions.userId, user.id));

export const deleteIntroduction = (services, user) =>
  transaction(services, async (services) => {
    await lockAccount(services, user);
    await forgetSavedIntroduction(services, user);
    await withdrawIntroductions(services, eq(enquiries.seekerId, user.id));
  });

const asSeeker = (services, user, enquiryId, work) =>
  withEnquiry(services, user, enquiryId, (services, enquiry) => {
    if (enquiry.seekerId !== user.id) throw notAllowed('Only the person who asked can do that');
    return work(services, enquiry);
  });

export const introduceIn = (services, user, enquiryId, given) =>
  asSeeker(services, user, enquiryId, (services, enquiry) => {
    checkMoveIn(services, given);
    return attachIntroduction(services, enquiry, given);
  });

/** Works in a closed thread too. */
export const withdrawIntroductionIn = (services, user, enquiryId) =>
  asSeeker(services, user, enquiryId, (services) =>
    withdrawIntroductions(services, eq(enquiries.id, enquiryId)),
  );
