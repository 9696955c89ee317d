import { PROPOSAL_KINDS } from '#domain/enquiries/proposals.js';
import { useAnswerProposalMutation } from '../../redux/api/enquiriesApi';
import { withToast } from '../../services/toasts';
import { useConfirm } from '../kit';
import { wordingIn } from './proposalWording';

/** Gives the props of the button for a move on a proposal. A move that ends it asks first. */
export function useAnswering(enquiry, proposal) {
  const { kind, id } = proposal;
  const confirm = useConfirm();
  const [answerProposal, { isLoading }] = useAnswerProposalMutation();

  return (move) => {
    const { button, question } = wordingIn(enquiry, kind)[move];
    async function onPress() {
      const message = PROPOSAL_KINDS[kind].describe(proposal, enquiry.listing);
      if (question && !(await confirm({ ...question, message, isDestructive: true }))) return;
      await withToast(answerProposal({ kind, id, move }));
    }
    return { title: button, disabled: isLoading, onPress };
  };
}
