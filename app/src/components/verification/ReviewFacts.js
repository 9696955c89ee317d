import { View } from 'react-native';
import { PARTICULARS, factsIn } from '#domain/listings/facts.js';
import { factProps } from '../common/listings/wording';
import { PinMap } from '../common/map/PinMap';
import { Card, Fact, Section, Text } from '../kit';

const DETAILS = [...factsIn('kind'), ...PARTICULARS];
// As an address is written, from the street to the city. The map shows the pin.
const PLACE = factsIn('place')
  .filter(({ text }) => text)
  .reverse();

const statedOf = (listing, facts) =>
  facts.map((fact) => factProps(fact, listing)).filter(({ value }) => value);

const Facts = ({ listing, facts }) => (
  <Card isOutlined>
    {statedOf(listing, facts).map((fact) => (
      <Fact key={fact.label} {...fact} />
    ))}
  </Card>
);

/** Two to a line, unless one needs the whole of it. */
const PairedFacts = ({ listing, facts }) => (
  <View className="flex-row flex-wrap gap-y-1">
    {statedOf(listing, facts).map(({ label, value }) => (
      <View key={label} className="min-w-[50%] max-w-full flex-row gap-2 pr-2">
        <Text color="muted">{label}</Text>
        <Text selectable variant="label" className="shrink">
          {value}
        </Text>
      </View>
    ))}
  </View>
);

const MapOf = ({ listing: { lat, lng, cityId }, className }) => (
  <PinMap key={[lat, lng].join()} {...{ lat, lng, cityId, className }} />
);

/** Everything that the owner wrote, with nothing folded away. */
export function ReviewFacts({ listing, isDense }) {
  const { description } = listing;
  if (isDense) {
    return (
      <>
        <PairedFacts listing={listing} facts={DETAILS} />
        {description && (
          <Text selectable color="label" className="border-t border-line pt-3">
            {description}
          </Text>
        )}
      </>
    );
  }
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
    </>
  );
}

/** The address, and the pin that should match it. */
export function ReviewPlace({ listing, isDense }) {
  if (isDense) {
    return (
      <>
        <MapOf listing={listing} className="h-1/4" />
        <Text selectable weight="medium">
          {statedOf(listing, PLACE)
            .map(({ value }) => value)
            .join(', ')}
        </Text>
      </>
    );
  }
  return (
    <Section title="Location">
      <Facts listing={listing} facts={PLACE} />
      <MapOf listing={listing} />
    </Section>
  );
}
