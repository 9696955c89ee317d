import { PROPOSAL_KINDS, isInPlay } from '#domain/enquiries/proposals.js';
import { useKeyed } from '../../hooks/useKeyed';
import { useProposeMutation } from '../../redux/api/enquiriesApi';
import { haptics } from '../../services/haptics';
import { Pill, Sheet, Text } from '../kit';
import { OfferForm } from './OfferForm';
import { PROPOSAL_WORDING } from './proposalWording';
import { Standing } from './Standing';
import { VisitForm } from './VisitForm';

const FORMS = { visit: VisitForm, offer: OfferForm };

function NewProposal({ enquiry, kind, onSent }) {
  const propose = useKeyed(useProposeMutation());
  const Form = FORMS[kind];

  async function submit(terms) {
    await propose({ enquiryId: enquiry.id, kind, terms }).unwrap();
    haptics.success();
    onSent();
  }

  return <Form enquiry={enquiry} onSubmit={submit} />;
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
  const { start, title } = PROPOSAL_WORDING[kind];
  return (
    <Sheet title={isEditing ? start : title} isOpen={isOpen} onClose={onClose}>
      {isEditing ? (
        <NewProposal enquiry={enquiry} kind={kind} onSent={onClose} />
      ) : (
        <Summary enquiry={enquiry} kind={kind} onRevise={onEdit} onLeave={onClose} />
      )}
    </Sheet>
  );
}
