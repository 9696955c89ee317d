import { ACCOUNT_NOTICES } from './accounts.js';
import { AGREEMENT_NOTICES } from './agreements.js';
import { BOOKING_NOTICES } from './bookings.js';
import { DEVICE_NOTICES } from './devices.js';
import { ENQUIRY_NOTICES } from './enquiries.js';
import { HELP_NOTICES } from './help.js';
import { LISTING_NOTICES } from './listings.js';
import { LOAN_NOTICES } from './loans.js';
import { OPERATING_NOTICES } from './operating.js';
import { PAYEE_NOTICES } from './payees.js';
import { PAYMENT_NOTICES } from './payments.js';
import { PROPOSAL_NOTICES } from './proposals.js';
import { RECOVERY_NOTICES } from './recovery.js';
import { REPORT_NOTICES } from './reports.js';
import { fillSentence, placeholdersIn, storedValues } from './sentences.js';
import { TENANCY_NOTICES } from './tenancies.js';
import { TRUST_NOTICES } from './trust.js';
import { UPI_NOTICES } from './upi.js';
import { PERSON, TEXT } from './values.js';

/**
 * Every kind of notice. Inboxes store kinds, variants and values by name, so none may be renamed or
 * removed, nor a sentence given a new value, without a migration.
 * @type {Record<string, import('./entries.js').NoticeKind>}
 */
export const NOTICES = {
  ...ACCOUNT_NOTICES,
  ...AGREEMENT_NOTICES,
  ...BOOKING_NOTICES,
  ...DEVICE_NOTICES,
  ...ENQUIRY_NOTICES,
  ...HELP_NOTICES,
  ...LISTING_NOTICES,
  ...TRUST_NOTICES,
  ...LOAN_NOTICES,
  ...OPERATING_NOTICES,
  ...PAYEE_NOTICES,
  ...PAYMENT_NOTICES,
  ...PROPOSAL_NOTICES,
  ...RECOVERY_NOTICES,
  ...REPORT_NOTICES,
  ...TENANCY_NOTICES,
  ...UPI_NOTICES,
};

/** The variant of a notice that was stored as finished words. */
export const VERBATIM = {
  values: { title: TEXT, body: TEXT },
  title: '{title}',
  body: '{body}',
  sms: 'There is news for you in your inbox: {title}.',
};

function entryOf({ kind, variant }) {
  if (variant === 'verbatim') return VERBATIM;
  const entry = NOTICES[kind];
  const otherWords = variant ? entry?.variants?.[variant] : {};
  if (!entry || !otherWords) throw new Error(`The catalogue has no ${kind} ${variant ?? 'notice'}`);
  return { ...entry, ...otherWords, values: { ...entry.values, person: PERSON } };
}

export const topicOf = ({ kind, variant }) =>
  NOTICES[kind].variants?.[variant]?.topic ?? NOTICES[kind].topic;

export const isTexted = (notice) => Boolean(entryOf(notice).sms);

export const crossesBlocks = (notice) => Boolean(entryOf(notice).crossesBlocks);

/** Those of a new notice's `values` that its words need, as they are stored. */
export function valuesToStore(notice) {
  const { title, body, sms, values } = entryOf(notice);
  const names = placeholdersIn(title, body, sms).filter((name) => name !== 'person');
  return storedValues(names, values, notice.values ?? {});
}

/**
 * A stored notice's title or body.
 * @param {{ kind: string, variant?: string | null, values: object, person?: object }} notice
 * @param {'title' | 'body'} part
 */
export function noticeText(notice, part) {
  const entry = entryOf(notice);
  return fillSentence(entry[part], entry.values, { ...notice.values, person: notice.person });
}

/**
 * The arguments of `navigate` that open a notice: what it is about, or else its own page.
 * @param {string[]} screens Those that the user has. A former staff member lacks the desk's.
 */
export function screenOfNotice(notice, screens) {
  // A newer server may send kinds that this app lacks.
  const target = NOTICES[notice.kind]?.opens?.(notice);
  return screens.includes(target?.[0]) ? target : ['Notice', { id: notice.id }];
}
