import { localityFamilyKey, localityKey, localityText } from '#domain/localities.js';

/** The keys by which search and estimates find a locality. */
export function localityKeyColumns({ cityId, locality }) {
  if (!cityId || !locality) return { localityKey: null, localityFamilyKey: null };
  return {
    localityKey: localityKey(cityId, locality),
    localityFamilyKey: localityFamilyKey(cityId, locality),
  };
}

/** The columns that store a listing's locality: its text, and its keys. */
export const localityColumns = ({ cityId, locality }) => ({
  locality: cityId && locality ? localityText(cityId, locality) : locality,
  ...localityKeyColumns({ cityId, locality }),
});
