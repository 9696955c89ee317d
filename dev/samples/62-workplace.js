import { findLocality } from '#domain/localities.js';
import { placeValues } from '#domain/places/place.js';
import { addAddress } from '../../server/features/addresses/addresses.js';

/** A saved address to search near. */
async function add(services, { seeker }) {
  await addAddress(services, seeker, {
    ...placeValues({
      ...findLocality('bangalore', 'Indiranagar'),
      cityId: 'bangalore',
      locality: 'Indiranagar',
      address: '3rd floor, Sample Towers, 100 Feet Road',
    }),
    label: 'Office',
  });
}

export default { label: 'a workplace', add };
