import { ROLES } from '../tenancies/parties.js';
import { noticeKinds, pageOf } from './entries.js';
import { COUNT, DATE, MONTH, RUPEES } from './values.js';

const TO_A_TYPED_ACCOUNT = 'This was a card payment to an account that your tenant typed in.';

export const TENANCY_NOTICES = noticeKinds(
  {
    topic: 'tenancies',
    opens: pageOf('Tenancy', 'tenancyId'),
    values: {
      role: { say: (role) => ROLES[role].toLowerCase() },
      amount: RUPEES,
      month: MONTH,
      dueDate: DATE,
      lastDay: DATE,
      days: COUNT,
    },
  },
  {
    tenancy_invitation: {
      title: 'You are invited to share a rent book',
      body: 'Accept or decline within {days} days.',
      sms: 'You are invited to share a rent book with {person}. Accept or decline within {days} days.',
      variants: {
        renewal: {
          title: 'You are invited to renew a tenancy',
          sms: 'You are invited to renew a tenancy with {person}. Accept or decline within {days} days.',
        },
        // Anyone can have this sent to any number, so it carries nobody's words.
        to_newcomer: {
          linksTo: 'tenancies',
          sms: 'You are invited to share a rent book on Chaabi. Sign in with this number within {days} days to see it.',
        },
      },
    },
    tenancy_accepted: {
      title: 'Your invitation was accepted',
      body: 'Check that it is your {role} who joined.',
    },
    tenancy_declined: {
      title: 'Your invitation was declined',
      body: 'The rent book still works for you alone.',
    },
    tenancy_removed: {
      title: 'You were removed from a rent book',
      body: 'Whoever invited you has stopped sharing it.',
      opens: null,
      ownPage: {
        text: 'If this was a mistake, ask them to invite you again. You can also keep a rent book of your own.',
        next: 'Open tenancies',
        opens: ['Tenancies'],
      },
    },
    tenancy_pan_changed: {
      title: 'Your {role} changed the PAN on the rent receipts',
      body: 'Open the tenancy to check it.',
    },
    tenancy_notice: {
      title: 'Your {role} has given notice',
      body: 'The last day is {lastDay}.',
      sms: 'We have notice from {person} to end your tenancy. The last day is {lastDay}.',
    },
    tenancy_notice_withdrawn: {
      title: 'Your {role} has withdrawn their notice',
      body: 'The term runs until {lastDay}.',
      sms: 'The notice to end your tenancy was withdrawn by {person}. The term runs until {lastDay}.',
    },
    tenancy_expiring: {
      topic: 'reminders',
      title: 'Your tenancy ends on {lastDay}',
      body: 'You can renew it from the rent book.',
    },
    rent_due_soon: {
      topic: 'reminders',
      title: 'Rent for {month} is due soon',
      body: '{amount} is due on {dueDate}.',
      sms: 'Rent for {month} is due soon. The rent book shows {amount} due on {dueDate}.',
    },
    rent_due: {
      topic: 'reminders',
      title: 'Rent for {month} is due',
      body: '{amount} is due on {dueDate}.',
      sms: 'Rent for {month} is due. The rent book shows {amount} due on {dueDate}.',
    },
    rent_overdue: {
      topic: 'reminders',
      title: 'Rent for {month} is overdue',
      body: '{amount} was due on {dueDate}.',
      sms: 'Rent for {month} is overdue. The rent book shows {amount} due on {dueDate}.',
    },
    rent_book_changed: {
      body: 'Open the rent book to check it.',
      variants: {
        outside: { title: 'Your {role} recorded {amount} as rent paid' },
        tax_withheld: { title: 'Your {role} recorded {amount} as tax withheld' },
        deduction: { title: 'Your {role} recorded {amount} as a deduction from the deposit' },
        deposit_return: { title: 'Your {role} recorded {amount} of the deposit as returned' },
        confirmed: { title: 'Your {role} confirmed {amount}' },
        reversed: { title: 'Your {role} took back an entry of {amount}' },
        card_paid: { title: '{amount} of the rent for {month} was paid', body: TO_A_TYPED_ACCOUNT },
        card_refunded: {
          title: '{amount} of the rent for {month} was refunded',
          body: TO_A_TYPED_ACCOUNT,
        },
      },
    },
  },
);
