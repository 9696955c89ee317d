// The clauses that carry what the parties agreed: the term, the money and how either can leave.
import { addMonths } from '#domain/basics/months.js';
import { risen } from '#domain/basics/rupees.js';
import { formatDate } from '#domain/basics/time.js';
import { bold, money, months, rich } from './terms.js';

export const grant = ({ owner, occupant, isLicence, termMonths, firstDay, lastDay }) => [
  isLicence ? 'Licence and term' : 'Letting and term',
  isLicence
    ? `The ${owner} gives the ${occupant} leave and licence to use and occupy the Premises, with their fixtures and fittings.`
    : `The ${owner} lets the Premises, with their fixtures and fittings, to the ${occupant}, who takes them on these terms.`,
  rich`The term is ${months(termMonths)}, from ${bold(firstDay)} to ${bold(lastDay)}, both days included. It can be renewed only by a new written agreement.`,
  `The ${owner} confirms having the right to make this agreement. While keeping to it, the ${occupant} may use the Premises without disturbance.`,
  isLicence &&
    `This agreement is a licence only. It creates no tenancy, lease or other interest in the Premises, and legal possession stays with the ${owner}.`,
];

function yearlyRiseOf({ rentWord, rent, yearlyRise, startDate, termMonths }) {
  const steps = [];
  for (let count = 12, amount = rent; count < termMonths; count += 12) {
    amount = risen(amount, yearlyRise);
    steps.push(
      rich`From ${bold(formatDate(addMonths(startDate, count)))} it is ${money(amount)} a month.`,
    );
  }
  return steps.length > 0
    ? [
        rich`The ${rentWord} rises by ${bold(`${yearlyRise}%`)} after every twelve months of the term.`,
        ...steps,
      ]
    : [rich`If this agreement is renewed, the ${rentWord} rises by ${bold(`${yearlyRise}%`)}.`];
}

export const payment = ({ owner, occupant, rentWord, rent, yearlyRise, isCommercial, ...term }) => [
  `Monthly ${rentWord}`,
  ...(yearlyRise
    ? [
        rich`The ${occupant} will pay the ${owner} a ${rentWord} of ${money(rent)} a month.`,
        ...yearlyRiseOf({ rentWord, rent, yearlyRise, ...term }),
      ]
    : [
        rich`The ${occupant} will pay the ${owner} a ${rentWord} of ${money(rent)} a month. It stays the same throughout the term.`,
      ]),
  `The ${rentWord} is paid in advance, by the first day of each month of the term. The ${owner} will give a receipt when asked.`,
  isCommercial &&
    `The ${occupant} bears any goods and services tax that is due on the ${rentWord}. Where the law requires tax to be deducted at source, the ${occupant} will deduct and deposit it, and give the ${owner} the certificate.`,
];

export const securityDeposit = ({ owner, occupant, rentWord, deposit }) => [
  'Security deposit',
  ...(deposit === 0
    ? ['No security deposit is payable.']
    : [
        rich`By the first day of the term, the ${occupant} will pay the ${owner} a refundable deposit of ${money(deposit)}. It earns no interest.`,
        `The ${owner} will return the deposit on the day that the ${occupant} hands back the vacant Premises and their keys.`,
        `The ${owner} may deduct only unpaid ${rentWord}, unpaid bills and the reasonable cost of mending damage beyond ordinary wear and tear, and will list each deduction in writing.`,
      ]),
];

export const lockIn = ({ owner, occupant, rentWord, lockInMonths, lastLockedDay }) => [
  'Lock-in',
  ...(lockInMonths === 0
    ? ['There is no lock-in period.']
    : [
        rich`The lock-in period is ${months(lockInMonths)} from the start of the term, and its last day is ${bold(lastLockedDay)}. Neither party may end this agreement sooner, except for the other’s breach or where the Premises cannot be used.`,
        `If the ${occupant} leaves sooner for any other reason, the ${rentWord} stays payable until the lock-in period ends or the ${owner} finds a new occupant, whichever comes first.`,
      ]),
];

function leavingEarly({ termMonths, lockInMonths, noticeMonths }) {
  if (lockInMonths === termMonths) {
    const ofNotRenewing = rich` A party who does not wish to renew will say so in writing at least ${months(noticeMonths)} before the term ends.`;
    return rich`The lock-in period covers the whole term, so neither party may end this agreement early by notice.${noticeMonths > 0 ? ofNotRenewing : ''}`;
  }
  const period = noticeMonths > 0 ? rich` of ${months(noticeMonths)}` : ', with no minimum period';
  const limit =
    lockInMonths > 0 ? ' A notice cannot take effect before the lock-in period ends.' : '';
  return rich`Either party may end this agreement early by giving the other written notice${period}.${limit}`;
}

export const notice = (terms) => [
  'Notice',
  leavingEarly(terms),
  'A notice may be handed over, sent by registered post, or sent to an email address or mobile number that the other party has given for the purpose. It counts from the day it is received.',
];
