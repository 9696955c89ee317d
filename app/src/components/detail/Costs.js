import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { pricePerSqft, rentingCosts } from '#domain/listings/costs.js';
import { FACTS, appliesTo, factLabel } from '#domain/listings/facts.js';
import { statedText, totalText } from '../common/listings/wording';
import { Card, Fact, Section, Text } from '../kit';

const Charge = ({ fact, listing, period = '' }) => (
  <Fact label={factLabel(fact, listing)} value={statedText(fact, listing) + period} />
);

function Total({ label, total }) {
  return (
    <View accessible className="grow gap-0.5 rounded-2xl bg-mint px-3 py-3">
      <Text variant="caption" weight="medium" color="forest">
        {label}
      </Text>
      <Text variant="cardTitle" color="pine">
        {totalText(total)}
      </Text>
    </View>
  );
}

function RentingCosts({ listing }) {
  const { monthly, moveIn } = rentingCosts(listing);
  return (
    <Card isOutlined>
      <Charge fact={FACTS.price} listing={listing} />
      <Charge fact={FACTS.maintenance} listing={listing} />
      <Charge fact={FACTS.deposit} listing={listing} />
      <View className="flex-row flex-wrap gap-2">
        <Total label="Monthly total" total={monthly} />
        <Total label="Cash to move in" total={moveIn} />
      </View>
      <Text variant="caption" color="muted">
        Moving in takes the deposit and the first month’s total.
        {!moveIn.isExact && ' Ask the owner about what is not stated.'}
      </Text>
    </Card>
  );
}

function BuyingCosts({ listing }) {
  const { areaSqft, deposit, maintenance } = listing;
  return (
    <Card isOutlined>
      <Charge fact={FACTS.price} listing={listing} />
      <Fact label="Per sq ft" value={areaSqft && formatRupees(pricePerSqft(listing))} />
      {deposit > 0 && <Charge fact={FACTS.deposit} listing={listing} />}
      {(maintenance > 0 || appliesTo(FACTS.maintenance, listing)) && (
        <Charge fact={FACTS.maintenance} listing={listing} period={maintenance ? ' / month' : ''} />
      )}
      <Text variant="caption" color="muted">
        Stamp duty and registration are extra.
      </Text>
    </Card>
  );
}

export function Costs({ listing, children }) {
  if (!listing.price || !listing.purpose) return null;
  return (
    <Section title="The whole cost">
      {listing.purpose === 'rent' ? (
        <RentingCosts listing={listing} />
      ) : (
        <BuyingCosts listing={listing} />
      )}
      {children}
    </Section>
  );
}
