import { CHANGE_KINDS } from '#domain/accounts/waiting-changes.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate, formatInstant, istTime } from '#domain/basics/time.js';
import { PROPOSAL_KINDS } from '#domain/enquiries/proposals.js';
import { MOST_COUNTED } from '#domain/home/waiting.js';
import { headlineOf } from '../deals/dealSteps';
import { dayLabel, partyName } from '../enquiries/threadText';
import { addVisitToCalendar } from '../enquiries/visitInCalendar';
import { IconButton } from '../kit';
import { linkToProposal } from '../tenancies/Changes';
import { linkToInvitation } from '../tenancies/Invitation';
import { PayRentButton } from '../tenancies/PayRentButton';
import { StopChangeButton, warningOf } from '../waiting-changes/WaitingChange';
import { UpiAnswers, upiQuestionOf } from './UpiQuestion';

function rentLine({ rent }) {
  const { tenancyId, address, left, disputed, toPay, dueDate, state, upi } = rent;
  const isUrgent = state === 'overdue';
  const amount = left - disputed;
  const button = <PayRentButton rent={rent} isSmall title="Pay" />;
  return {
    icon: 'key',
    isUrgent,
    title: isUrgent
      ? `Rent overdue since ${formatDate(dueDate)}`
      : `Next rent due ${formatDate(dueDate)}`,
    detail:
      toPay > amount
        ? `${formatRupees(amount)}, and ${formatRupees(toPay)} is due in all`
        : formatRupees(amount),
    note: address,
    opens: ['Tenancy', { id: tenancyId }],
    // With UPI there are two buttons.
    ...(upi ? { children: button } : { action: button }),
  };
}

const PROPOSALS = {
  visit: { icon: 'calendar', title: (name) => `${name} proposes a visit` },
  offer: { icon: 'tag', title: (name) => `${name} has made an offer` },
};

function enquiriesTitle(count) {
  if (count === 1) return 'One enquiry to read';
  return count < MOST_COUNTED ? `${count} enquiries to read` : `${count} or more enquiries to read`;
}

/** For each kind in `WAITING_ORDER`, the props of its Line. */
export const LINES = {
  account_change: ({ change }) => ({
    icon: 'shield',
    title: CHANGE_KINDS[change.kind],
    detail: warningOf(change),
    children: <StopChangeButton change={change} />,
  }),
  unfinished_payment: ({ id, amount, expiresAt }) => ({
    icon: 'credit-card',
    title: `Finish paying ${formatRupees(amount)}`,
    detail: `You have until ${formatInstant(expiresAt)}.`,
    opens: ['Receipt', { id }],
  }),
  upi_question: ({ payment }) => ({
    icon: 'smartphone',
    ...upiQuestionOf(payment),
    children: <UpiAnswers payment={payment} />,
  }),
  visit: (visit, now) => ({
    icon: 'map-pin',
    title: `Visit with ${partyName(visit.otherParty)}`,
    detail: `${dayLabel(visit.startsAt, now)}, ${istTime(visit.startsAt)} IST`,
    note: visit.listing.title,
    opens: ['Thread', { id: visit.enquiryId }],
    action: (
      <IconButton
        icon="calendar"
        label="Add to calendar"
        onPress={() => addVisitToCalendar(visit, visit)}
      />
    ),
  }),
  proposal: ({ id, proposal, listing, otherParty }) => ({
    icon: PROPOSALS[proposal.kind].icon,
    title: PROPOSALS[proposal.kind].title(partyName(otherParty)),
    detail: PROPOSAL_KINDS[proposal.kind].describe(proposal, listing),
    note: listing.title,
    opens: ['Thread', { id }],
  }),
  enquiries: ({ count, listing }) => ({
    icon: 'message-circle',
    title: enquiriesTitle(count),
    note: listing.title,
    opens: ['ListingEnquiries', { id: listing.id }],
  }),
  replies: ({ id, listing, otherParty }) => ({
    icon: 'message-circle',
    title: `${partyName(otherParty)} has replied`,
    note: listing.title,
    opens: ['Thread', { id }],
  }),
  still_available: ({ title }) => ({
    icon: 'refresh-cw',
    title: 'Say whether your listing is still available',
    note: title,
    opens: ['MyListings', { status: 'live' }],
  }),
  rejected_listing: ({ id, title }) => ({
    icon: 'edit-2',
    title: 'Your listing needs changes',
    note: title,
    opens: ['PostListing', { id }],
  }),
  place_suggestion: ({ id, title }) => ({
    icon: 'map-pin',
    title: 'We suggest a better locality or pin',
    note: title,
    opens: ['ListingDetail', { id }],
  }),
  deal: (deal) => ({
    icon: 'file-text',
    title: headlineOf(deal),
    detail: 'The agreement and the rent book come next.',
    note: deal.listing.title,
    opens: ['Deal', { id: deal.listingId }],
  }),
  rent_due: rentLine,
  rent_overdue: rentLine,
  overdue_to_landlord: ({ overdue, overdueCount }) => ({
    icon: 'alert-circle',
    title: `${formatRupees(overdue)} is overdue to you`,
    detail: overdueCount === 1 ? 'In one tenancy' : `In ${overdueCount} tenancies`,
    opens: ['Lettings', { only: 'overdue' }],
  }),
  rent_entries({ toConfirm, toAnswer }) {
    const count = toConfirm + toAnswer;
    return {
      icon: 'check-circle',
      title: count === 1 ? 'One entry waits for you' : `${count} entries wait for you`,
      detail:
        toAnswer > 0
          ? 'See what your tenants recorded or dispute'
          : 'Confirm what your tenants recorded',
      opens: ['Lettings', { only: 'waiting' }],
    };
  },
  tenancy_change: ({ proposal }) => linkToProposal(proposal),
  tenancy_invitation: ({ invitation }) => linkToInvitation(invitation),
  unsubmitted_listing: ({ progress }) => ({
    icon: 'home-plus-outline',
    title: 'Continue posting',
    detail: progress,
    opens: ['PostListing'],
  }),
};
