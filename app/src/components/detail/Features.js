import { View } from 'react-native';
import { factLabel, factsIn, suitedValue } from '#domain/listings/facts.js';
import { Icon, Section, Text, useIsTextLarge } from '../kit';

const ICONS = {
  lift: 'elevator-passenger-outline',
  parking: 'car-outline',
  gym: 'dumbbell',
  power_backup: 'zap',
  security: 'shield',
  water_supply: 'droplet',
  swimming_pool: 'pool',
  clubhouse: 'users',
  play_area: 'seesaw',
  garden: 'tree-outline',
  gas_pipeline: 'gas-burner',
  air_conditioning: 'snowflake',
  wifi: 'wifi',
  balcony: 'balcony',
  pet_friendly: 'paw-outline',
};

/** A section for each list of features that the owner has chosen from, such as amenities. */
export function Features({ listing }) {
  const width = useIsTextLarge() ? 'w-full' : 'w-1/2';
  const stated = factsIn('features').filter((fact) => suitedValue(fact, listing).length > 0);
  return stated.map((fact) => (
    <Section key={fact.name} title={factLabel(fact, listing)}>
      <View className="flex-row flex-wrap gap-y-4 pt-1">
        {suitedValue(fact, listing).map((feature) => (
          <View key={feature} className={`flex-row items-center gap-3 pr-3 ${width}`}>
            <Icon name={ICONS[feature] ?? 'check'} size={22} color="label" />
            <Text color="label" weight="medium" className="flex-1">
              {fact.options[feature]}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  ));
}
