import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { pricePerSqft, rentingCosts } from '#domain/listings/costs.js';
import { Card, Fact, Section, Text } from '../kit';
import { chargeText, totalText } from '../shared/listings/wording';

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
      <Fact label="Rent" value={formatRupees(listing.price)} />
      <Fact label="Maintenance" value={chargeText(listing.maintenance)} />
      <Fact label="Deposit" value={chargeText(listing.deposit)} />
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
  const { price, areaSqft, deposit, maintenance, type } = listing;
  return (
    <Card isOutlined>
      <Fact label="Price" value={formatRupees(price)} />
      <Fact label="Per sq ft" value={areaSqft && formatRupees(pricePerSqft(listing))} />
      <Fact label="Deposit" value={deposit > 0 && formatRupees(deposit)} />
      <Fact
        label="Monthly maintenance"
        value={(type !== 'plot' || maintenance > 0) && chargeText(maintenance)}
      />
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
