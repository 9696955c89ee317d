import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { isCommercial } from '#domain/listings/kinds.js';
import { Avatar, Row, Section } from '../kit';

function stepsFor({ id: listingId, status, purpose, type, price, deposit }, isOwn) {
  const isLive = status === 'live';
  const isRental = purpose === 'rent';
  return [
    isRental &&
      status !== 'draft' && {
        icon: 'file-text',
        title: 'Request agreement',
        detail: 'Prepared within one day',
        to: [
          'RequestAgreement',
          { listingId, rent: String(price), deposit: String(deposit ?? '') },
        ],
      },
    !isOwn &&
      isLive && {
        icon: 'credit-card',
        title: 'Pay token',
        detail: 'Only after you have visited',
        to: ['Pay', { category: 'token_deposit', listingId }],
      },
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
        to: ['Loans', { amount: String(price) }],
      },
  ].filter(Boolean);
}

export function NextSteps({ listing, isOwn }) {
  const navigation = useNavigation();
  const steps = stepsFor(listing, isOwn);
  if (steps.length === 0) return null;
  return (
    <Section title="Next steps">
      <View className="rounded-[20px] border border-line px-4 py-1">
        {steps.map(({ icon, to, ...step }) => (
          <Row
            key={step.title}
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
