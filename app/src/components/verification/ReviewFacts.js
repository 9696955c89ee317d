import { Card, Fact, Section, Text } from '../kit';
import { PinMap } from '../shared/map/PinMap';
import { factOf } from './facts';

const DETAILS = [
  'type',
  'purpose',
  'price',
  'deposit',
  'maintenance',
  'areaSqft',
  'rooms',
  'furnishing',
  'availableFrom',
  'amenities',
];
const PLACE = ['address', 'locality', 'cityId'];

const Facts = ({ listing, names }) => (
  <Card isOutlined>
    {names.map((name) => (
      <Fact key={name} {...factOf(listing, name)} />
    ))}
  </Card>
);

/** Everything that the owner wrote, with nothing folded away. */
export function ReviewFacts({ listing }) {
  const { description, lat, lng, cityId } = listing;
  return (
    <>
      <Section title="Details">
        <Facts listing={listing} names={DETAILS} />
      </Section>
      {description && (
        <Section title="Description">
          <Text selectable variant="input" color="label">
            {description}
          </Text>
        </Section>
      )}
      <Section title="Location">
        <Facts listing={listing} names={PLACE} />
        <PinMap key={[lat, lng].join()} {...{ lat, lng, cityId }} />
      </Section>
    </>
  );
}
