import { CHANGE_KINDS } from '../tenancies/changes.js';
import { ROLES } from '../tenancies/parties.js';
import { noticeKinds, pageOf } from './entries.js';
import { COUNT, DATE, MONTH, RUPEES, TEXT } from './values.js';

const TO_A_TYPED_ACCOUNT = 'This was a card payment to an account that your tenant typed in.';

const TERM_STANDS = 'The present term and its deposit stay as they were.';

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
      change: { say: (kind) => CHANGE_KINDS[kind].label },
      // The name as the book has it, which outlives its account there too.
      party: { ...TEXT, inSms: (name) => TEXT.inSms(name) ?? 'the other party' },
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
      variants: {
        renewal: {
          title: 'Your renewal was accepted',
          body: 'The deposit has moved to the new term.',
        },
      },
    },
    tenancy_declined: {
      title: 'Your invitation was declined',
      body: 'The rent book still works for you alone.',
      variants: {
        renewal: { title: 'Your renewal was declined', body: TERM_STANDS },
        renewal_expired: { title: 'Your renewal was not answered in time', body: TERM_STANDS },
      },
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
    tenancy_copied: {
      title: 'Your {role} has stopped sharing a rent book',
      body: 'You keep a copy of it, with every entry and receipt.',
      sms: 'A rent book is no longer shared with you by {person}. You keep a copy of it.',
    },
    tenancy_change_proposed: {
      title: 'Your {role} proposes a change: {change}',
      body: 'Nothing changes unless you accept it.',
      sms: 'A change to your tenancy is proposed by {person}. Nothing changes unless you accept it.',
    },
    tenancy_change_accepted: {
      title: 'Your {role} accepted your proposal: {change}',
      body: 'The rent book now follows it.',
      sms: 'The change that you proposed to your tenancy was accepted by {person}.',
    },
    tenancy_change_declined: {
      title: 'Your {role} declined your proposal: {change}',
      body: 'The terms stay as they were.',
    },
    tenancy_change_withdrawn: {
      title: 'Your {role} withdrew their proposal: {change}',
      body: 'The terms stay as they were.',
    },
    tenancy_follows_agreement: {
      title: 'Your corrected agreement has been proposed in its rent book',
      body: 'The book changes once the other party accepts the new terms.',
      variants: {
        applied: {
          title: 'Your rent book follows the corrected agreement',
          body: 'Open the tenancy to check its new terms.',
        },
        unfit: {
          title: 'Your rent book could not follow the corrected agreement',
          body: 'It has been renewed, ended or changed since. Open the tenancy to correct it yourself.',
        },
      },
    },
    tenancy_pan_changed: {
      title: 'Your {role} changed the PAN on the rent receipts',
      body: 'Open the tenancy to check it.',
      variants: { names: { title: 'Your {role} changed the names on the rent receipts' } },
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
      variants: {
        month_to_month: {
          body: 'The tenancy runs on from month to month.',
          sms: 'The notice to end your tenancy was withdrawn by {person}. It runs on from month to month.',
        },
      },
    },
    tenancy_expiring: {
      topic: 'reminders',
      title: 'Your tenancy ends on {lastDay}',
      body: 'From the rent book you can renew it, or stay on from month to month.',
    },
    rent_due_soon: {
      topic: 'reminders',
      title: 'Rent for {month} is due soon',
      body: '{amount} is due on {dueDate} in your tenancy with {party}.',
      sms: 'Rent for your tenancy with {party} is due soon. {amount} is due on {dueDate}.',
    },
    rent_due: {
      topic: 'reminders',
      title: 'Rent for {month} is due',
      body: '{amount} is due on {dueDate} in your tenancy with {party}.',
      sms: 'Rent for your tenancy with {party} is due. {amount} is due on {dueDate}.',
    },
    rent_overdue: {
      topic: 'reminders',
      title: 'Rent for {month} is overdue',
      body: '{amount} was due on {dueDate} in your tenancy with {party}.',
      sms: 'Rent for your tenancy with {party} is overdue. {amount} was due on {dueDate}.',
    },
    rent_book_changed: {
      body: 'Open the rent book to check it.',
      variants: {
        outside: { title: 'Your {role} recorded {amount} as rent paid' },
        tax_withheld: { title: 'Your {role} recorded {amount} as tax withheld' },
        deduction: { title: 'Your {role} recorded {amount} as a deduction from the deposit' },
        deposit_return: { title: 'Your {role} recorded {amount} of the deposit as returned' },
        from_deposit: { title: 'Your {role} recorded {amount} as paid from the deposit' },
        waiver: { title: 'Your {role} waived {amount}' },
        charge: { title: 'Your {role} added a bill of {amount}' },
        disputed: {
          title: 'Your {role} disputes an entry of {amount}',
          body: 'Open the rent book to read why.',
          sms: 'An entry of {amount} in your rent book is disputed by {person}.',
        },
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
