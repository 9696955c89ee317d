import { View } from 'react-native';
import { AMENITIES } from '#domain/listings/kinds.js';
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

export function Amenities({ amenities }) {
  const width = useIsTextLarge() ? 'w-full' : 'w-1/2';
  if (amenities.length === 0) return null;
  return (
    <Section title="Amenities">
      <View className="flex-row flex-wrap gap-y-4 pt-1">
        {amenities.map((amenity) => (
          <View key={amenity} className={`flex-row items-center gap-3 pr-3 ${width}`}>
            <Icon name={ICONS[amenity] ?? 'check'} size={22} color="label" />
            <Text color="label" weight="medium" className="flex-1">
              {AMENITIES[amenity]}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
