import * as z from 'zod';
import * as field from '../input/fields.js';

export const PAPER_KINDS = { tax_receipt: 'Property tax receipt', power_bill: 'Power bill' };

export const PAPER_LIMITS = { megabytes: 10, longestEdge: 3200, keptDays: 14, targetHours: 48 };

export const PAPERS_SEEN = 'Owner’s papers seen';

/**
 * A paper has a file only while it is waiting.
 * @type {import('../basics/lifecycle.js').Lifecycle}
 */
export const PAPER_LIFECYCLE = {
  noun: 'paper',
  states: {
    waiting: { label: 'With our staff', tone: 'waiting' },
    accepted: { label: 'Accepted', tone: 'good' },
    refused: { label: 'Not accepted', tone: 'bad' },
    lapsed: { label: 'Erased unchecked', tone: 'neutral' },
  },
  moves: {
    accept: { from: ['waiting'], to: 'accepted', by: ['staff'] },
    refuse: { from: ['waiting'], to: 'refused', by: ['staff'] },
    lapse: { from: ['waiting'], to: 'lapsed', by: ['system'] },
  },
};

/** Staff choose one and type nothing, so that no words of a paper outlast it. */
export const PAPER_REFUSALS = {
  unreadable: 'It is too blurred or cut off to read',
  other_name: 'The name on it is not the name on the account',
  other_address: 'The address on it is not the listing’s',
  too_old: 'It is more than two years old',
  wrong_kind: 'It is not a tax receipt or a power bill',
};

export const paperKind = field.choice(PAPER_KINDS, 'Choose a tax receipt or a power bill');

export const paperRefusalSchema = z.strictObject({
  refusal: field.choice(PAPER_REFUSALS, 'Choose a reason'),
});

export const takesPapers = ({ status }) => ['pending_verification', 'live'].includes(status);
