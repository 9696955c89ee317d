import { View } from 'react-native';
import { isAgreed, isInPlay } from '#domain/enquiries/proposals.js';
import { absenceOf } from '#domain/shortlist/rules.js';
import { Chip, Sideways } from '../kit';
import { PROPOSAL_WORDING, wordingIn } from './proposalWording';
import { useTakesBookings } from './useTakesBookings';

/** How a thread's visit or offer stands, in a few words. */
function headlineOf(enquiry, kind, takesBookings) {
  const proposal = enquiry[kind];
  const { start, book = start, agreed, toAnswer, pending } = wordingIn(enquiry, kind);
  if (!isInPlay(proposal)) return takesBookings ? book : start;
  if (isAgreed(proposal)) return agreed;
  return proposal.fromId === enquiry.otherParty.id ? toAnswer : pending;
}

/** Keeps the visit and the offer within reach, however far the talk has moved on. */
export function ProposalShortcuts({ enquiry, onOpen }) {
  const takesBookings = useTakesBookings(enquiry);
  const kinds = Object.keys(PROPOSAL_WORDING).filter(
    (kind) => absenceOf(enquiry.listing) !== 'gone' || isInPlay(enquiry[kind]),
  );
  return (
    <View className="-mx-4 -my-1">
      <Sideways>
        {kinds.map((kind) => (
          <Chip
            key={kind}
            icon={PROPOSAL_WORDING[kind].icon}
            title={headlineOf(enquiry, kind, takesBookings)}
            onPress={() => onOpen(kind)}
          />
        ))}
      </Sideways>
    </View>
  );
}
