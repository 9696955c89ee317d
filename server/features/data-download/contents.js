import { ACCOUNT_PARTS, profileOf } from './parts/account.js';
import { CONVERSATION_PARTS } from './parts/conversations.js';
import { HELP_PARTS } from './parts/help.js';
import { MONEY_PARTS } from './parts/money.js';
import { PROPERTY_PARTS } from './parts/property.js';
import { REQUEST_PARTS } from './parts/requests.js';
import { TENANCY_PARTS } from './parts/tenancies.js';

/** @type {Record<string, import('./parts/reading.js').Part>} */
export const PARTS = {
  ...ACCOUNT_PARTS,
  ...PROPERTY_PARTS,
  ...CONVERSATION_PARTS,
  ...MONEY_PARTS,
  ...TENANCY_PARTS,
  ...REQUEST_PARTS,
  ...HELP_PARTS,
};

/** A user's data. Each list is read only as it is written out, a page at a time. */
export const contentsFor = (services, user) => ({
  summary: { exportedAt: services.clock.now(), profile: profileOf(user) },
  lists: Object.entries(PARTS).map(([name, part]) => ({ name, pages: part.read(services, user) })),
});
