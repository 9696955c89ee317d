import { UNNAMED } from '#domain/accounts/names.js';
import { dealWordsFor } from './dealWording';

export function headlineOf({ listing, isOwner, otherParty }) {
  const words = dealWordsFor(listing);
  if (!isOwner) return words.toYou;
  return otherParty ? words.to(otherParty.name ?? UNNAMED) : words.done;
}

/** Without an accepted offer, the forms start from the listing's own terms. */
const formParamsOf = ({ listingId, enquiryId, offer }) => ({
  listingId,
  ...(enquiryId && { enquiryId }),
  ...(offer && {
    rent: String(offer.price),
    deposit: String(offer.deposit ?? 0),
    startDate: offer.startDate,
  }),
});

function lettingSteps(deal) {
  const { agreementId, tenancyId, isOwner } = deal;
  const role = isOwner ? 'landlord' : 'tenant';
  return [
    agreementId
      ? { icon: 'file-text', title: 'See the agreement', to: ['Agreement', { id: agreementId }] }
      : {
          icon: 'file-text',
          title: 'Request agreement',
          detail: 'Filled in with these terms, and ready within a day',
          to: ['RequestAgreement', formParamsOf(deal)],
        },
    tenancyId
      ? { icon: 'key', title: 'See the rent book', to: ['Tenancy', { id: tenancyId }] }
      : {
          icon: 'key',
          title: 'Start the rent book',
          detail: 'Reminders, payments and receipts on these terms',
          to: ['NewTenancy', { role, ...formParamsOf(deal) }],
        },
  ];
}

/** What follows a deal, each with the arguments of `navigate`. */
export const stepsAfter = (deal) => [
  ...(deal.listing?.purpose === 'sale' ? [] : lettingSteps(deal)),
  ...(deal.enquiryId
    ? [
        {
          icon: 'message-circle',
          title: 'Open conversation',
          to: ['Thread', { id: deal.enquiryId }],
        },
      ]
    : []),
];
