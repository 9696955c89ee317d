import { View } from 'react-native';
import { capitalise } from '#domain/basics/words.js';
import { isAgreed, isInPlay } from '#domain/enquiries/proposals.js';
import { Chip, Sideways } from '../kit';
import { PROPOSAL_WORDING } from './proposalWording';

/** How a thread's visit or offer stands, in a few words. */
function headlineOf(enquiry, kind) {
  const proposal = enquiry[kind];
  if (!isInPlay(proposal)) return PROPOSAL_WORDING[kind].start;
  if (isAgreed(proposal)) return `${capitalise(kind)} ${proposal.status}`;
  return `${capitalise(kind)} ${proposal.fromId === enquiry.otherParty.id ? 'to answer' : 'pending'}`;
}

/** Keeps the visit and the offer within reach, however far the talk has moved on. */
export function ProposalShortcuts({ enquiry, onOpen }) {
  const kinds = Object.keys(PROPOSAL_WORDING).filter(
    (kind) => enquiry.listing.status !== 'closed' || isInPlay(enquiry[kind]),
  );
  return (
    <View className="-mx-4 -my-1">
      <Sideways>
        {kinds.map((kind) => (
          <Chip
            key={kind}
            icon={PROPOSAL_WORDING[kind].icon}
            title={headlineOf(enquiry, kind)}
            onPress={() => onOpen(kind)}
          />
        ))}
      </Sideways>
    </View>
  );
}
