import { PROPOSAL_KINDS, isInPlay } from '#domain/enquiries/proposals.js';
import { useKeyed } from '../../hooks/useKeyed';
import { useProposeMutation } from '../../redux/api/enquiriesApi';
import { haptics } from '../../services/haptics';
import { Pill, Sheet, Text } from '../kit';
import { SlotPicker } from '../visits/SlotPicker';
import { VisitForm } from '../visits/VisitForm';
import { OfferForm } from './OfferForm';
import { PROPOSAL_WORDING } from './proposalWording';
import { Standing } from './Standing';
import { useTakesBookings } from './useTakesBookings';

function NewProposal({ enquiry, kind, offersSlots, onSent }) {
  const propose = useKeyed(useProposeMutation());

  async function submit(terms) {
    await propose({ enquiryId: enquiry.id, kind, terms }).unwrap();
    haptics.success();
    onSent();
  }

  const { listingId, visit } = enquiry;
  if (kind === 'offer') return <OfferForm enquiry={enquiry} onSubmit={submit} />;
  if (!offersSlots) return <VisitForm visit={visit} onSubmit={submit} />;
  return <SlotPicker {...{ listingId, visit }} onBooked={onSent} onPropose={submit} />;
}

function Summary({ enquiry, kind, ...handlers }) {
  const { lifecycle, describe } = PROPOSAL_KINDS[kind];
  const proposal = enquiry[kind];
  const terms = describe(proposal, enquiry.listing);
  return (
    <>
      {isInPlay(proposal) && <Pill {...lifecycle.states[proposal.status]} />}
      <Text variant="heading">{terms}</Text>
      <Standing enquiry={enquiry} kind={kind} shownTerms={terms} {...handlers} />
    </>
  );
}

/** A thread's visit or offer with its actions or, when `isEditing`, the form for a new one. */
export function ProposalSheet({ enquiry, kind, isEditing, isOpen, onEdit, onClose }) {
  const { start, book, title } = PROPOSAL_WORDING[kind];
  const offersSlots = useTakesBookings(enquiry) && kind === 'visit';
  const formTitle = offersSlots ? book : start;
  return (
    <Sheet title={isEditing ? formTitle : title} isOpen={isOpen} onClose={onClose}>
      {isEditing ? (
        <NewProposal {...{ enquiry, kind, offersSlots }} onSent={onClose} />
      ) : (
        <Summary enquiry={enquiry} kind={kind} onRevise={onEdit} onLeave={onClose} />
      )}
    </Sheet>
  );
}
