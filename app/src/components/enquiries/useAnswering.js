import { PROPOSAL_KINDS } from '#domain/enquiries/proposals.js';
import { useAnswerProposalMutation } from '../../redux/api/enquiriesApi';
import { withToast } from '../../services/toasts';
import { useConfirm } from '../kit';
import { wordingIn } from './proposalWording';

/** Gives the props of the button for a move on a proposal. One that cannot be undone asks first. */
export function useAnswering(enquiry, proposal) {
  const { kind, id } = proposal;
  const { describe, agreeingMove } = PROPOSAL_KINDS[kind];
  const confirm = useConfirm();
  const [answerProposal, { isLoading }] = useAnswerProposalMutation();

  return (move) => {
    const { button, question } = wordingIn(enquiry, kind)[move];
    async function onPress() {
      const message = describe(proposal, enquiry.listing);
      const isDestructive = move !== agreeingMove;
      if (question && !(await confirm({ ...question, message, isDestructive }))) return;
      await withToast(answerProposal({ kind, id, move }));
    }
    return { title: button, disabled: isLoading, onPress };
  };
}
