import { capitalise } from '#domain/basics/words.js';
import { PROPOSAL_KINDS } from '#domain/enquiries/proposals.js';
import { useKeyed } from '../../hooks/useKeyed';
import { useProposeMutation } from '../../redux/api/enquiriesApi';
import { haptics } from '../../services/haptics';
import { Pill, Sheet, Text } from '../kit';
import { OfferForm } from './OfferForm';
import { ProposalActions } from './ProposalActions';
import { PROPOSAL_WORDING } from './proposalWording';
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

/** A thread's visit or offer with its actions or, when `isEditing`, the form for a new one. */
export function ProposalSheet({ enquiry, kind, isEditing, isOpen, onEdit, onClose }) {
  const { lifecycle, describe } = PROPOSAL_KINDS[kind];

  return (
    <Sheet
      title={isEditing ? PROPOSAL_WORDING[kind].start : capitalise(kind)}
      isOpen={isOpen}
      onClose={onClose}
    >
      {isEditing ? (
        <NewProposal enquiry={enquiry} kind={kind} onSent={onClose} />
      ) : (
        <>
          <Pill {...lifecycle.states[enquiry[kind].status]} />
          <Text variant="heading">{describe(enquiry[kind], enquiry.listing)}</Text>
          <ProposalActions enquiry={enquiry} kind={kind} onRevise={onEdit} onLeave={onClose} />
        </>
      )}
    </Sheet>
  );
}
