import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { canMove } from '#domain/basics/lifecycle.js';
import { capitalise } from '#domain/basics/words.js';
import { PROPOSAL_KINDS, isInPlay, roleIn } from '#domain/enquiries/proposals.js';
import { useUser } from '../../hooks/useUser';
import { useAnswerProposalMutation } from '../../redux/api/enquiriesApi';
import { withToast } from '../../services/toasts';
import { Button } from '../kit';
import { PROPOSAL_WORDING } from './proposalWording';
import { stepsAfterOffer } from './stepsAfterOffer';

/** What the user can do about a thread's visit or offer. `onLeave` runs before another screen opens. */
export function ProposalActions({ enquiry, kind, onRevise, onLeave }) {
  const navigation = useNavigation();
  const user = useUser();
  const [answerProposal, { isLoading }] = useAnswerProposalMutation();
  const proposal = enquiry[kind];
  if (enquiry.status === 'closed' || !isInPlay(proposal)) return null;

  const { lifecycle, agreeingMove } = PROPOSAL_KINDS[kind];
  const moves = Object.keys(lifecycle.moves).filter((move) =>
    canMove(lifecycle, proposal.status, move, roleIn(proposal, user.id)),
  );
  const isAsked = moves.includes(agreeingMove);
  const isOnMarket = enquiry.listing.status !== 'closed';
  const answering = (move) => ({
    title: capitalise(move),
    label: `${capitalise(move)} ${kind}`,
    onPress: () => withToast(answerProposal({ kind, id: proposal.id, move })),
  });
  const opening = ({ title, screen, params }, index) => ({
    title,
    kind: index === 0 ? 'primary' : 'secondary',
    onPress() {
      onLeave?.();
      navigation.navigate(screen, params);
    },
  });

  const buttons = [
    ...(proposal.status === 'accepted' ? stepsAfterOffer(enquiry, user).map(opening) : []),
    isOnMarket && isAsked && answering(agreeingMove),
    isOnMarket && {
      kind: 'secondary',
      title: PROPOSAL_WORDING[kind][isAsked ? 'counter' : 'change'],
      onPress: onRevise,
    },
    ...moves
      .filter((move) => move !== agreeingMove)
      .map((move) => ({ ...answering(move), kind: 'quietDanger' })),
  ].filter(Boolean);

  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button) => (
        <Button
          key={button.title}
          isSmall
          writes
          disabled={isLoading}
          className="grow"
          {...button}
        />
      ))}
    </View>
  );
}
