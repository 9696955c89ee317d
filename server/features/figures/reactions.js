import { and, eq } from 'drizzle-orm';
import { SECOND } from '#domain/basics/time.js';
import { users } from '../accounts/tables.js';
import { messages } from '../enquiries/tables.js';
import { listings } from '../listings/tables.js';
import { addToFigures } from './sums.js';

const DEALS = { rented: 'lettings', sold: 'sales' };

async function cityIn({ db }, table, id) {
  if (!id) return undefined;
  const [row] = await db.select({ cityId: table.cityId }).from(table).where(eq(table.id, id));
  return row?.cityId;
}

/** That of its listing, if it has one, and otherwise the payer's. */
const cityOfPayment = async (services, { listingId, userId }) =>
  (await cityIn(services, listings, listingId)) ?? (await cityIn(services, users, userId));

export function listingApproved(services, { listing: { cityId, submittedAt, verifiedAt } }) {
  const verifySeconds = Math.round((verifiedAt - (submittedAt ?? verifiedAt)) / SECOND);
  return addToFigures(services, { cityId, amounts: { verified: 1, verifySeconds } });
}

export const listingsClosed = (services, { listings: closed }) =>
  addToFigures(
    services,
    ...closed
      .filter(({ status, closedReason }) => status === 'closed' && DEALS[closedReason])
      .map(({ cityId, closedReason }) => ({ cityId, amounts: { [DEALS[closedReason]]: 1 } })),
  );

const addForEnquiry = async (services, { listingId, createdAt }, amounts) =>
  addToFigures(services, {
    cityId: await cityIn(services, listings, listingId),
    at: createdAt,
    amounts,
  });

export const enquiryOpened = (services, { enquiry }) =>
  addForEnquiry(services, enquiry, { enquiries: 1 });

/** Counts in the week of the enquiry, and not again if it is reopened. */
export async function enquiryAnswered(services, { enquiry }) {
  const isReply = and(eq(messages.enquiryId, enquiry.id), eq(messages.fromId, enquiry.ownerId));
  if ((await services.db.$count(messages, isReply)) > 1) return;
  await addForEnquiry(services, enquiry, { answered: 1 });
}

export const paymentSettled = async (services, { payment }) =>
  addToFigures(services, {
    cityId: await cityOfPayment(services, payment),
    amounts: { payments: 1, paid: payment.amount, fees: payment.fee },
  });

export const paymentRefunded = async (services, { payment }) =>
  addToFigures(services, {
    cityId: await cityOfPayment(services, payment),
    amounts: { refunds: 1, feesRefunded: payment.fee },
  });
