// A gateway may want to know who a payee is, and may take days to check.
import { NO_PAN } from '../input/pan.js';

export const PAYEE_STATUSES = {
  pending: { label: 'Being checked', tone: 'waiting' },
  registered: { label: 'Checked', tone: 'good' },
  refused: { label: 'Refused', tone: 'bad' },
};

export const NO_REASON_GIVEN = 'This payee cannot be paid';

/** A copy that the phone kept from before payees were checked has no status. */
export const canBePaid = ({ status = 'registered' }) => status === 'registered';

const MISSING = { phone: 'Enter their mobile number', pan: NO_PAN };

export const PAYEE_NEEDS = Object.keys(MISSING);

/** Those of a gateway's `payeeNeeds` to ask an owner for: we know their own number. */
export const needsOfOwner = (needs) => needs.filter((name) => name !== 'phone');

/** A sentence for each of the gateway's `payeeNeeds` that these details lack. */
export const unmetNeeds = (details, needs) =>
  Object.fromEntries(needs.filter((name) => !details[name]).map((name) => [name, MISSING[name]]));
