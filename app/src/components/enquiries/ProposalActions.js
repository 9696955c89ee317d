import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { canMove } from '#domain/basics/lifecycle.js';
import { takesToken } from '#domain/enquiries/offers.js';
import { PROPOSAL_KINDS, roleIn } from '#domain/enquiries/proposals.js';
import { absenceOf } from '#domain/shortlist/rules.js';
import { useUser } from '../../hooks/useUser';
import { Button } from '../kit';
import { PROPOSAL_WORDING } from './proposalWording';
import { toPayToken, toRequestAgreement } from './stepsAfterOffer';
import { useAnswering } from './useAnswering';
import { addVisitToCalendar } from './visitInCalendar';

/** What the user can do about a visit or offer in play. `onLeave` runs before another screen opens. */
export function ProposalActions({ enquiry, proposal, onRevise, onLeave }) {
  const { listing, seekerId } = enquiry;
  const { id, kind, status } = proposal;
  const navigation = useNavigation();
  const user = useUser();
  const answering = useAnswering(enquiry, proposal);
  if (enquiry.status === 'closed') return null;

  const { lifecycle, agreeingMove } = PROPOSAL_KINDS[kind];
  const moves = Object.keys(lifecycle.moves).filter((move) =>
    canMove(lifecycle, status, move, roleIn(proposal, user.id)),
  );
  const isAsked = moves.includes(agreeingMove);
  const isAccepted = status === 'accepted';
  const paysToken = isAccepted && user.id === seekerId && takesToken(listing, isAccepted);
  const opening = (screenFor) => () => {
    onLeave?.();
    navigation.navigate(...screenFor(listing.id, proposal));
  };

  const buttons = [
    paysToken && { title: 'Pay token', onPress: opening(toPayToken) },
    isAccepted &&
      listing.purpose === 'rent' && {
        kind: paysToken ? 'secondary' : 'primary',
        title: 'Request agreement',
        onPress: opening(toRequestAgreement),
      },
    status === 'confirmed' && {
      title: 'Add to calendar',
      writes: false,
      onPress: () => addVisitToCalendar(proposal, enquiry),
    },
    ...(onRevise && absenceOf(listing) !== 'gone'
      ? [
          isAsked && answering(agreeingMove),
          {
            kind: 'secondary',
            title: PROPOSAL_WORDING[kind][isAsked ? 'counter' : 'change'],
            onPress: onRevise,
          },
        ]
      : []),
    ...moves
      .filter((move) => move !== agreeingMove)
      .map((move) => ({ ...answering(move), kind: 'quietDanger' })),
  ].filter(Boolean);

  return (
    <View key={id} className="flex-row flex-wrap gap-2">
      {buttons.map((button) => (
        <Button key={button.title} isSmall writes className="grow" {...button} />
      ))}
    </View>
  );
}
