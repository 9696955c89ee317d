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

export const featureIcon = (feature) => ICONS[feature] ?? 'check';
