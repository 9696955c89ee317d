import { wholeCostOf } from '#domain/listings/cost-wording.js';
import { Card, Fact, Section, Text } from '../kit';
import { OtherLoanTerms } from './Instalments';
import { PriceDrop } from './PriceDrop';
import { Totals } from './Totals';

export function Costs({ listing, children }) {
  if (!listing.price || !listing.purpose) return null;
  const { charges, totals, note } = wholeCostOf(listing);
  return (
    <Section title="The whole cost">
      <Card isOutlined>
        {charges.map((charge) => (
          <Fact key={charge.label} {...charge} />
        ))}
        <Totals figures={totals} />
        <Text variant="caption" color="muted">
          {note}
        </Text>
        {listing.purpose === 'sale' && <OtherLoanTerms price={listing.price} />}
      </Card>
      <PriceDrop listing={listing} />
      {children}
    </Section>
  );
}
