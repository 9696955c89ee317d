import { View } from 'react-native';
import { doubtsAbout } from '#domain/enquiries/offers.js';
import { PROPOSAL_KINDS, agreedIn, isInPlay } from '#domain/enquiries/proposals.js';
import { Notice, Pill, Text } from '../kit';
import { ProposalActions } from './ProposalActions';
import { PROPOSAL_WORDING } from './proposalWording';

function Doubts({ enquiry: { offer, listing, otherParty } }) {
  const doubts = offer.fromId === otherParty.id ? doubtsAbout(offer, listing) : [];
  return doubts.length > 0 && <Notice tone="waiting">{doubts.join(' ')}</Notice>;
}

function OtherTerms({ terms, ...pill }) {
  return (
    <View className="gap-1.5 border-t border-line pt-3">
      <Pill {...pill} />
      <Text>{terms}</Text>
    </View>
  );
}

/**
 * Goes beneath `shownTerms`: what can be done about a thread's visit or offer. Buttons that act on
 * any other terms have those spelt out above them.
 */
export function Standing({ enquiry, kind, shownTerms, onRevise, onLeave }) {
  const { lifecycle, describe } = PROPOSAL_KINDS[kind];
  const foremost = enquiry[kind];
  if (!isInPlay(foremost)) return foremost && <Pill {...lifecycle.states[foremost.status]} />;

  const isWaiting = foremost.status === 'proposed';
  const foremostTerms = describe(foremost, enquiry.listing);
  const agreed = agreedIn(enquiry, kind);
  const agreedTerms = agreed && describe(agreed, enquiry.listing);
  return (
    <>
      {isWaiting && foremostTerms !== shownTerms && (
        <OtherTerms tone="waiting" label="Still proposed" terms={foremostTerms} />
      )}
      {isWaiting && kind === 'offer' && <Doubts enquiry={enquiry} />}
      {isWaiting && <ProposalActions enquiry={enquiry} proposal={foremost} onRevise={onRevise} />}
      {agreed && (isWaiting || agreedTerms !== shownTerms) && (
        <OtherTerms tone="good" label={PROPOSAL_WORDING[kind].stillAgreed} terms={agreedTerms} />
      )}
      {agreed && (
        <ProposalActions
          enquiry={enquiry}
          proposal={agreed}
          onRevise={isWaiting ? undefined : onRevise}
          onLeave={onLeave}
        />
      )}
    </>
  );
}
