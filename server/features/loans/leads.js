import { and, eq } from 'drizzle-orm';
import { HOUR, later } from '#domain/basics/time.js';
import { MAX_LOAN_REQUESTS_A_DAY } from '#domain/loans/input.js';
import { HOURS_TO_RESPOND, LOAN_LIFECYCLE } from '#domain/loans/lifecycle.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { conflict, notFound, unavailable } from '../../plumbing/errors.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { refuseIfStale } from '../../plumbing/versions.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { withAccountHeld } from '../accounts/hold.js';
import { withOwnedRow } from '../accounts/owned-row.js';
import { notify } from '../notifications/notify.js';
import { actAsStaff } from '../staff/actions.js';
import { requestQueue } from '../staff/request-queue.js';
import { loans } from './tables.js';

const { noun } = LOAN_LIFECYCLE;

const DAILY_LIMIT = {
  name: 'loan',
  max: MAX_LOAN_REQUESTS_A_DAY,
  cause: `You can send ${MAX_LOAN_REQUESTS_A_DAY} loan requests a day`,
};

const tellCustomer = (services, { id, userId, status }) =>
  notify(services, { userId, kind: `loan_${status}`, about: { loanId: id } });

const areOf = (user) => eq(loans.userId, user.id);

export const loanQueue = requestQueue(loans, noun);

export function listShelf(services, { shelf, ...query }) {
  if (shelf === 'waiting') return loanQueue.list(services, query);
  const by = { respondedAt: loans.respondedAt, id: loans.id };
  return loanQueue.listWhere(services, query, { where: eq(loans.status, shelf), by });
}

function consentedLender({ config: { lenderName } }, named = lenderName) {
  if (!lenderName) throw unavailable('loans_unavailable', 'Loans are unavailable');
  if (named === lenderName) return lenderName;
  throw conflict('lender_changed', `Our lender is now ${lenderName}. Check that you still agree.`);
}

export const submitLoan = (services, user, { income, amount, lenderName: named }) =>
  withAccountHeld(services, user, async (services) => {
    const lenderName = consentedLender(services, named);
    await spendDailyAllowance(services, user, DAILY_LIMIT);
    const createdAt = services.clock.now();
    const [loan] = await services.db
      .insert(loans)
      .values({
        income,
        amount,
        lenderName,
        userId: user.id,
        cityId: user.cityId,
        status: 'submitted',
        createdAt,
        dueAt: later(createdAt, HOURS_TO_RESPOND * HOUR),
      })
      .returning();
    await tellCustomer(services, loan);
    return loan;
  });

export const listLoans = ({ db }, user, query) =>
  pageOf(
    db.select().from(loans),
    { where: areOf(user), by: { createdAt: loans.createdAt, id: loans.id } },
    query,
  );

export async function findLoan({ db }, user, id) {
  const [loan] = await db
    .select()
    .from(loans)
    .where(and(areOf(user), eq(loans.id, id)));
  if (!loan) throw notFound(noun);
  return loan;
}

/** @param {{ move: 'contact' | 'decline', note: string, version?: number }} response */
export const recordResponse = (services, staff, id, { move, note, version }) =>
  withOwnedRow(services, { table: loans, noun, id }, async (services, loan) => {
    await actAsStaff(services, staff, {
      kind: `loan_request_marked_${LOAN_LIFECYCLE.moves[move].to}`,
      values: { note },
      itemId: id,
      ownerId: loan.userId,
    });
    const status = statusAfter(LOAN_LIFECYCLE, loan.status, move, 'staff');
    refuseIfStale(loan, version, 'A colleague has just recorded a response. Read it first.');
    await services.db
      .update(loans)
      .set({
        status,
        note,
        respondedAt: services.clock.now(),
        dueAt: null,
        version: loan.version + 1,
      })
      .where(eq(loans.id, id));
    await tellCustomer(services, { ...loan, status });
  });

export const removeLoansOfAccount = ({ db }, { user }) => db.delete(loans).where(areOf(user));
