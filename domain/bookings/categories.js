const homeService = (name, icon, detail, workDays = 1) => ({
  name,
  icon,
  detail,
  workDays,
  slotName: 'Visit',
  queue: 'bookings',
});

/** Work that is still going on after its `workDays` is flagged to staff as overdue. */
export const HOME_SERVICES = {
  painting: homeService('Painting', 'format-paint', 'By painters near you', 14),
  cleaning: homeService('Cleaning and sanitization', 'spray-bottle', 'At a quoted price'),
  ac: homeService('AC service and repair', 'air-conditioner', 'Split and window units'),
  electrician: homeService('Electrician', 'zap', 'Wiring, fans and lights'),
  carpenter: homeService('Carpenter', 'hand-saw', 'Doors, locks and furniture'),
  plumber: homeService('Plumber', 'pipe-wrench', 'Leaks, taps and drains'),
};

/** Where `meetsFirst`, the slot is for a talk that leads to the quote, and not for the work. */
export const CATEGORIES = {
  ...HOME_SERVICES,
  interior: {
    name: 'Interiors',
    icon: 'sofa-outline',
    detail: 'Renovate with a designer, within your budget',
    workDays: 120,
    slotName: 'Consultation',
    meetsFirst: true,
    queue: 'bookings',
  },
  property_management: {
    name: 'Property management',
    icon: 'key',
    detail: 'Have a property of yours looked after',
    workDays: 365,
    slotName: 'Call-back',
    meetsFirst: true,
    queue: 'management',
  },
};

export const CATEGORY_NAMES = Object.fromEntries(
  Object.entries(CATEGORIES).map(([category, { name }]) => [category, name]),
);

export const INTERIOR_ROOMS = {
  living_room: 'Living room',
  kitchen: 'Kitchen',
  bedroom: 'Bedrooms',
  bathroom: 'Bathrooms',
  dining_room: 'Dining room',
  study: 'Study',
  pooja_room: 'Pooja room',
  balcony: 'Balcony',
};
