// The lines of a payment as the review, the receipt screen and the PDF all show them.
import { DELETED_ACCOUNT } from '../accounts/accounts.js';
import { formatRupees } from '../basics/rupees.js';
import { formatDay, formatInstant, formatMonth, istDate } from '../basics/time.js';
import { PAYMENT_CATEGORIES } from './categories.js';
import { FEE_PERCENT } from './pricing.js';

/** @returns {{ label: string, value: string }[]} The entries that have a value. */
const lines = (values) =>
  Object.entries(values).flatMap(([label, value]) => (value ? { label, value } : []));

export const nameOrDeleted = (name) => name ?? DELETED_ACCOUNT;

export const describeCard = (network, last4) => `${network ?? 'Card'} ••${last4}`;

export const receiptFileName = ({ id, createdAt }) =>
  `chaabi-receipt-${istDate(createdAt)}-${id.slice(0, 8)}.pdf`;

export const priceLines = ({ amount, fee, cashbackUsed }) =>
  lines({
    Amount: formatRupees(amount),
    [`Card fee (${FEE_PERCENT}%)`]: formatRupees(fee),
    'Cashback used': cashbackUsed && formatRupees(-cashbackUsed),
  });

export const payeeLines = ({ category, payee, listingTitle, address, month }) =>
  lines({
    To: nameOrDeleted(payee?.name),
    For: month ? `Rent for ${formatMonth(month)}` : PAYMENT_CATEGORIES[category],
    Property: address ?? listingTitle,
    Account: payee?.accountNo,
    Bank: payee?.bankName,
    IFSC: payee?.ifsc,
    [category === 'education' ? 'Student ID' : 'Reference']: payee?.reference,
  });

export const recordLines = (payment) =>
  lines({
    From: nameOrDeleted(payment.payerName),
    Card: payment.cardLast4 && describeCard(payment.cardNetwork, payment.cardLast4),
    Date: formatInstant(payment.createdAt),
    'Due at the payee’s bank':
      payment.status !== 'refunded' && payment.arrivesAt && formatDay(payment.arrivesAt),
    'Refunded on': payment.refundedAt && formatInstant(payment.refundedAt),
    'Gateway reference': payment.gatewayRef,
    'Payment ID': payment.id,
  });
