import { View } from 'react-native';
import { factLabel, factsIn, suitedValue } from '#domain/listings/facts.js';
import { featureIcon } from '#domain/listings/feature-icons.js';
import { Icon, Section, Text, useIsTextLarge } from '../kit';

/** A section for each list of features that the owner has chosen from, such as amenities. */
export function Features({ listing }) {
  const width = useIsTextLarge() ? 'w-full' : 'w-1/2';
  const stated = factsIn('features').filter((fact) => suitedValue(fact, listing).length > 0);
  return stated.map((fact) => (
    <Section key={fact.name} title={factLabel(fact, listing)}>
      <View className="flex-row flex-wrap gap-y-4 pt-1">
        {suitedValue(fact, listing).map((feature) => (
          <View key={feature} className={`flex-row items-center gap-3 pr-3 ${width}`}>
            <Icon name={featureIcon(feature)} size={22} color="label" />
            <Text color="label" weight="medium" className="flex-1">
              {fact.options[feature]}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  ));
}
