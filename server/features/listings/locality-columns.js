import { canonicalLocality, localityFamilyKey, localityKey } from '#domain/localities.js';

/** The columns that store a listing's locality: its proper name, and the keys that search uses. */
export function localityColumns({ cityId, locality }) {
  if (!cityId || !locality) return { locality, localityKey: null, localityFamilyKey: null };
  return {
    locality: canonicalLocality(cityId, locality),
    localityKey: localityKey(cityId, locality),
    localityFamilyKey: localityFamilyKey(cityId, locality),
  };
}
