import { formatPhone } from '#domain/accounts/accounts.js';
import { SAMPLE_OWNER, SAMPLE_SEEKER, STAFF_ACCOUNTS } from '../logins/people.js';

const numberOf = ({ phoneE164 }) => formatPhone(phoneE164);

export const TOUR = `
A five-minute tour (each sign-in code is printed here):

  1. Seeker  ${numberOf(SAMPLE_SEEKER)}  Tap Rent, filter, open a home and contact its owner.
  2. Owner   ${numberOf(SAMPLE_OWNER)}  Answer an enquiry, then post a property.
  3. Staff   ${numberOf(STAFF_ACCOUNTS[0])}  Open Profile > Staff desk and approve it.
  4. Seeker again: tap Pay. Use any account number with IFSC HDFC0001234, and the
     card 4111 1111 1111 1111 with any future expiry and CVV. Amounts ending in 13 fail.
     The card 4000 0000 0000 3220 opens a pretend bank page. Start with --card-page to
     type every card on the gateway's own page.
  5. Both: open Profile > My tenancies. The seeker answers a proposal and pays by UPI,
     and the owner confirms it from the inbox.
`;
