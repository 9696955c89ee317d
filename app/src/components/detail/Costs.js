import { formatRupees } from '#domain/basics/rupees.js';
import { pricePerSqft, rentingCosts } from '#domain/listings/costs.js';
import { FACTS, factLabel, isRuledOut } from '#domain/listings/facts.js';
import { isLetPerPerson } from '#domain/listings/kinds.js';
import { totalText } from '../common/listings/wording';
import { Card, Fact, Section, Text } from '../kit';
import { Instalments } from './Instalments';
import { PriceDrop } from './PriceDrop';
import { Totals } from './Totals';

/** One that does not suit the listing still shows if the owner asks for it. */
function Charge({ fact, listing, period = '' }) {
  const amount = listing[fact.name] ?? null;
  if (!amount && isRuledOut(fact, listing)) return null;
  const value = amount === null ? 'Not stated' : formatRupees(amount) + (amount ? period : '');
  return <Fact label={factLabel(fact, listing)} value={value} />;
}

function RentingCosts({ listing }) {
  const { monthly, moveIn } = rentingCosts(listing);
  return (
    <Card isOutlined>
      <Charge
        fact={FACTS.price}
        listing={listing}
        period={isLetPerPerson(listing) ? ' per person' : ''}
      />
      <Charge fact={FACTS.maintenance} listing={listing} />
      <Charge fact={FACTS.deposit} listing={listing} />
      <Totals
        figures={{ 'Monthly total': totalText(monthly), 'Cash to move in': totalText(moveIn) }}
      />
      <Text variant="caption" color="muted">
        Moving in takes the deposit and the first month’s total.
        {!moveIn.isExact && ' Ask the owner about what is not stated.'}
      </Text>
    </Card>
  );
}

function BuyingCosts({ listing }) {
  return (
    <Card isOutlined>
      <Charge fact={FACTS.price} listing={listing} />
      <Fact label="Per sq ft" value={listing.areaSqft && formatRupees(pricePerSqft(listing))} />
      <Charge fact={FACTS.deposit} listing={listing} />
      <Charge fact={FACTS.maintenance} listing={listing} period=" / month" />
      <Instalments price={listing.price} />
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
      <PriceDrop listing={listing} />
      {children}
    </Section>
  );
}
