/**
 * Search rows and saved searches store a choice's `code`, so it never changes and is never used again.
 * @typedef {Record<string, { code: number, label: string }>} Choices
 */

/** @param {Choices} choices */
export const labelsOf = (choices) =>
  Object.fromEntries(Object.entries(choices).map(([key, { label }]) => [key, label]));

export const PURPOSE_CHOICES = {
  rent: { code: 1, label: 'Rent' },
  sale: { code: 2, label: 'Sale' },
};
export const PURPOSES = labelsOf(PURPOSE_CHOICES);

export const TYPE_CHOICES = {
  apartment: { code: 1, label: 'Apartment' },
  house: { code: 2, label: 'Independent house' },
  room: { code: 3, label: 'Room' },
  pg: { code: 4, label: 'PG' },
  shared_flat: { code: 5, label: 'Shared flat' },
  plot: { code: 6, label: 'Plot' },
  shop: { code: 7, label: 'Shop' },
  office: { code: 8, label: 'Office' },
};
export const TYPES = labelsOf(TYPE_CHOICES);

export const RESIDENTIAL_TYPES = ['apartment', 'house', 'room', 'pg', 'shared_flat'];
export const COMMERCIAL_TYPES = ['shop', 'office'];
export const RENT_ONLY_TYPES = ['room', 'pg', 'shared_flat'];
const SIZED_IN_BHK = ['apartment', 'house', 'shared_flat'];

/** What a search can ask for. The last stands for that many rooms or more. */
export const ROOM_CHOICES = {
  1: { code: 1, label: '1' },
  2: { code: 2, label: '2' },
  3: { code: 3, label: '3' },
  4: { code: 4, label: '4' },
  5: { code: 5, label: '5+' },
};
export const MOST_ROOMS = 5;

export const FURNISHING_CHOICES = {
  unfurnished: { code: 1, label: 'Unfurnished' },
  semi: { code: 2, label: 'Semi-furnished' },
  full: { code: 3, label: 'Fully furnished' },
};
export const FURNISHINGS = labelsOf(FURNISHING_CHOICES);

export const AMENITY_CHOICES = {
  lift: { code: 0, label: 'Lift' },
  parking: { code: 1, label: 'Parking' },
  gym: { code: 2, label: 'Gym' },
  power_backup: { code: 3, label: 'Power backup' },
  security: { code: 4, label: 'Security' },
  water_supply: { code: 5, label: '24-hour water' },
  swimming_pool: { code: 6, label: 'Swimming pool' },
  clubhouse: { code: 7, label: 'Clubhouse' },
  play_area: { code: 8, label: 'Play area' },
  garden: { code: 9, label: 'Garden' },
  gas_pipeline: { code: 10, label: 'Piped gas' },
  air_conditioning: { code: 11, label: 'Air conditioning' },
  wifi: { code: 12, label: 'Wi-Fi' },
  balcony: { code: 13, label: 'Balcony' },
  pet_friendly: { code: 14, label: 'Pets allowed' },
};
export const AMENITIES = labelsOf(AMENITY_CHOICES);

const PLOT_AMENITIES = ['security', 'water_supply', 'clubhouse', 'play_area', 'garden'];
const COMMERCIAL_AMENITIES = [
  'lift',
  'parking',
  'power_backup',
  'security',
  'water_supply',
  'air_conditioning',
  'wifi',
];

export const isCommercial = (type) => COMMERCIAL_TYPES.includes(type);

export const hasRooms = (type) => RESIDENTIAL_TYPES.includes(type);

export const isOfferedFor = (type, purpose) =>
  purpose === 'rent' || !RENT_ONLY_TYPES.includes(type);

export const isSizedInBhk = (type) => SIZED_IN_BHK.includes(type);

export function amenitiesSuiting(type) {
  if (hasRooms(type)) return Object.keys(AMENITIES);
  return isCommercial(type) ? COMMERCIAL_AMENITIES : PLOT_AMENITIES;
}
