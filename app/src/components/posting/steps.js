/** Each step's fields, from top to bottom. */
export const STEPS = [
  { title: 'Type', fields: ['purpose', 'type'] },
  { title: 'Location', fields: ['cityId', 'locality', 'address', 'lat', 'lng'] },
  {
    title: 'Details',
    fields: [
      'rooms',
      'areaSqft',
      'furnishing',
      'price',
      'deposit',
      'maintenance',
      'availableFrom',
      'amenities',
      'title',
      'description',
    ],
  },
  { title: 'Photos', fields: ['photos'] },
];

export const LAST_STEP = STEPS.length - 1;
