import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { OFFER, takesToken } from '#domain/enquiries/offers.js';
import { isCommercial } from '#domain/listings/kinds.js';
import { useUser } from '../../hooks/useUser';
import { useDealQuery } from '../../redux/api/dealsApi';
import { useAcceptedOffersQuery } from '../../redux/api/enquiriesApi';
import { headlineOf } from '../deals/dealSteps';
import { toPayToken, toRequestAgreement } from '../enquiries/stepsAfterOffer';
import { partyName } from '../enquiries/threadText';
import { Avatar, Row, Section } from '../kit';
import { toLoans } from './Instalments';

const AGREEMENT = { icon: 'file-text', title: 'Request agreement' };
const TOKEN = { icon: 'credit-card', title: 'Pay token' };

/** An owner may have accepted several people's offers, and gets a step for each. */
function agreementSteps(listing, offers) {
  const listingId = listing.id;
  if (offers.length === 0) {
    return [
      { ...AGREEMENT, detail: 'Prepared within one day', to: ['RequestAgreement', { listingId }] },
    ];
  }
  return offers.map((offer) => ({
    ...AGREEMENT,
    detail: `With ${partyName(offer.otherParty)}: ${OFFER.describe(offer, listing)}`,
    to: toRequestAgreement(listingId, offer),
  }));
}

const tokenStep = (listingId, offer) =>
  offer
    ? { ...TOKEN, detail: 'On the terms that you both accepted', to: toPayToken(listingId, offer) }
    : {
        ...TOKEN,
        detail: 'Only after you have visited',
        to: ['Pay', { category: 'token_deposit', listingId }],
      };

const dealStep = (deal) => ({
  icon: 'key',
  title: headlineOf(deal),
  detail: 'See what comes next',
  to: ['Deal', { id: deal.listingId }],
});

function stepsFor(listing, isOwn, offers, deal) {
  const { id: listingId, status, purpose, type, price } = listing;
  const isLive = status === 'live';
  const isRental = purpose === 'rent';
  return [
    deal && dealStep(deal),
    ...(isRental && status !== 'draft' && !deal ? agreementSteps(listing, offers) : []),
    !isOwn && takesToken(listing, offers.length > 0) && tokenStep(listingId, offers[0]),
    !isOwn &&
      isRental &&
      isCommercial(type) && {
        icon: 'storefront-outline',
        title: 'Pay rent',
        detail: `If you already rent this ${type}`,
        to: ['Pay', { category: 'rent', listingId, amount: String(price) }],
      },
    !isOwn &&
      isLive &&
      !isRental && {
        icon: 'bank-outline',
        title: 'Check loan eligibility',
        detail: 'With our partner lender',
        to: toLoans(price),
      },
  ].filter(Boolean);
}

export function NextSteps({ listing, isOwn }) {
  const navigation = useNavigation();
  const user = useUser();
  const { currentData: accepted } = useAcceptedOffersQuery(listing.id, { skip: !user });
  const { currentData: made } = useDealQuery(listing.id, {
    skip: !user || listing.status !== 'closed',
  });
  const steps = stepsFor(listing, isOwn, accepted?.items ?? [], made?.deal);
  if (steps.length === 0) return null;
  return (
    <Section title="Next steps">
      <View className="rounded-[20px] border border-line px-4 py-1">
        {steps.map(({ icon, to, ...step }) => (
          <Row
            key={JSON.stringify(to)}
            {...step}
            leading={<Avatar icon={icon} size={42} />}
            writes
            onPress={() => navigation.navigate(...to)}
          />
        ))}
      </View>
    </Section>
  );
}
