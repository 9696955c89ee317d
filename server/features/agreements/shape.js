import * as z from 'zod';
import { AGREEMENT_LIFECYCLE } from '#domain/agreements/lifecycle.js';
import { USES, isOverdue } from '#domain/agreements/rules.js';

export const agreementShape = z.object({
  id: z.string(),
  userId: z.string(),
  listingId: z.string().nullable(),
  status: z.enum(Object.keys(AGREEMENT_LIFECYCLE.states)),
  version: z.int(),
  landlordName: z.string(),
  tenantName: z.string(),
  address: z.string(),
  cityId: z.string().nullable(),
  use: z.enum(Object.keys(USES)).nullable(),
  rent: z.int(),
  yearlyRise: z.number().nullable(),
  deposit: z.int(),
  startDate: z.string(),
  termMonths: z.int(),
  lockInMonths: z.int(),
  noticeMonths: z.int(),
  pdfUrl: z.string().nullable(),
  isPdfOutdated: z.boolean(),
  overdue: z.boolean(),
  cancelReason: z.string().nullable(),
  isErased: z.boolean(),
  createdAt: z.date(),
  dueAt: z.date(),
  takenUpAt: z.date().nullable(),
  deliveredAt: z.date().nullable(),
  cancelledAt: z.date().nullable(),
});

export const hasPdf = ({ edition, isErased }) => edition > 0 && !isErased;

export const showAgreement = ({ clock }, agreement) => ({
  ...agreement,
  pdfUrl: hasPdf(agreement) ? `/agreements/${agreement.id}/pdf` : null,
  overdue: isOverdue(agreement, clock.now()),
});

export const showPage = (services, page) => ({
  ...page,
  items: page.items.map((agreement) => showAgreement(services, agreement)),
});
