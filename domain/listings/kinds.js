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
export const WHOLE_HOME_TYPES = ['apartment', 'house'];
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

export const FACING_CHOICES = {
  north: { code: 1, label: 'North' },
  north_east: { code: 2, label: 'North-east' },
  east: { code: 3, label: 'East' },
  south_east: { code: 4, label: 'South-east' },
  south: { code: 5, label: 'South' },
  south_west: { code: 6, label: 'South-west' },
  west: { code: 7, label: 'West' },
  north_west: { code: 8, label: 'North-west' },
};

export const AREA_KIND_CHOICES = {
  carpet: { code: 1, label: 'Carpet' },
  built_up: { code: 2, label: 'Built-up' },
  super: { code: 3, label: 'Super built-up' },
};

export const GENDER_CHOICES = {
  women: { code: 1, label: 'Women' },
  men: { code: 2, label: 'Men' },
  anyone: { code: 3, label: 'Anyone' },
};

export const HOUSEHOLD_CHOICES = {
  families: { code: 1, label: 'Families' },
  bachelors: { code: 2, label: 'Bachelors' },
  students: { code: 3, label: 'Students' },
  couples: { code: 4, label: 'Couples' },
};

export const MEAL_CHOICES = {
  breakfast: { code: 1, label: 'Breakfast' },
  lunch: { code: 2, label: 'Lunch' },
  dinner: { code: 3, label: 'Dinner' },
};

export const POSSESSION_CHOICES = {
  ready: { code: 1, label: 'Ready' },
  under_construction: { code: 2, label: 'Under construction' },
};

export const OWNERSHIP_CHOICES = {
  freehold: { code: 1, label: 'Freehold' },
  leasehold: { code: 2, label: 'Leasehold' },
  cooperative: { code: 3, label: 'Co-operative society' },
  power_of_attorney: { code: 4, label: 'Power of attorney' },
};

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

/** Whether its area is that of one room, and not of the whole home. */
export const isLetByTheRoom = (type) => hasRooms(type) && !isSizedInBhk(type);

/** Whether its rent is each person's. A room's is so only when the room is shared. */
export const isLetPerPerson = ({ type, sharing }) =>
  RENT_ONLY_TYPES.includes(type) && (type !== 'room' || sharing > 1);

export function amenitiesSuiting(type) {
  if (hasRooms(type)) return Object.keys(AMENITIES);
  return isCommercial(type) ? COMMERCIAL_AMENITIES : PLOT_AMENITIES;
}
