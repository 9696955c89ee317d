import { View } from 'react-native';
import { statedFacts } from '#domain/listings/leading-facts.js';
import { useNow } from '../../hooks/useNow';
import { Fact, Section } from '../kit';

/** Whatever the owner has stated that is not among the key facts. */
export function OtherFacts({ listing }) {
  const { others } = statedFacts(listing, useNow());
  if (others.length === 0) return null;
  return (
    <Section title="Details">
      <View>
        {others.map(({ label, value }) => (
          <View key={label} accessible className="border-b border-line py-2.5">
            <Fact {...{ label, value }} />
          </View>
        ))}
      </View>
    </Section>
  );
}
