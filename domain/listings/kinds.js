export const PURPOSES = { rent: 'Rent', sale: 'Sale' };

export const TYPES = {
  apartment: 'Apartment',
  house: 'Independent house',
  room: 'Room',
  pg: 'PG',
  shared_flat: 'Shared flat',
  plot: 'Plot',
  shop: 'Shop',
  office: 'Office',
};

export const RESIDENTIAL_TYPES = ['apartment', 'house', 'room', 'pg', 'shared_flat'];
export const COMMERCIAL_TYPES = ['shop', 'office'];
export const RENT_ONLY_TYPES = ['room', 'pg', 'shared_flat'];

export const FURNISHINGS = {
  unfurnished: 'Unfurnished',
  semi: 'Semi-furnished',
  full: 'Fully furnished',
};

// Search stores each amenity as the bit at its position here, so new ones go at the end.
export const AMENITIES = {
  lift: 'Lift',
  parking: 'Parking',
  gym: 'Gym',
  power_backup: 'Power backup',
  security: 'Security',
  water_supply: '24-hour water',
  swimming_pool: 'Swimming pool',
  clubhouse: 'Clubhouse',
  play_area: 'Play area',
  garden: 'Garden',
  gas_pipeline: 'Piped gas',
  air_conditioning: 'Air conditioning',
  wifi: 'Wi-Fi',
  balcony: 'Balcony',
  pet_friendly: 'Pets allowed',
};

export const isCommercial = (type) => COMMERCIAL_TYPES.includes(type);

export const hasRooms = (type) => RESIDENTIAL_TYPES.includes(type);

export const isOfferedFor = (type, purpose) =>
  purpose === 'rent' || !RENT_ONLY_TYPES.includes(type);
