import { PARTICULARS, factsIn } from '#domain/listings/facts.js';
import { factProps } from '../common/listings/wording';
import { PinMap } from '../common/map/PinMap';
import { Card, Fact, Section, Text } from '../kit';

const DETAILS = [...factsIn('kind'), ...PARTICULARS];
// As an address is written, from the street to the city. The map shows the pin.
const PLACE = factsIn('place')
  .filter(({ text }) => text)
  .reverse();

const Facts = ({ listing, facts }) => (
  <Card isOutlined>
    {facts.map((fact) => (
      <Fact key={fact.name} {...factProps(fact, listing)} />
    ))}
  </Card>
);

/** Everything that the owner wrote, with nothing folded away. */
export function ReviewFacts({ listing }) {
  const { description, lat, lng, cityId } = listing;
  return (
    <>
      <Section title="Details">
        <Facts listing={listing} facts={DETAILS} />
      </Section>
      {description && (
        <Section title="Description">
          <Text selectable variant="input" color="label">
            {description}
          </Text>
        </Section>
      )}
      <Section title="Location">
        <Facts listing={listing} facts={PLACE} />
        <PinMap key={[lat, lng].join()} {...{ lat, lng, cityId }} />
      </Section>
    </>
  );
}
