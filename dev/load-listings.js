import { randomUUID } from 'node:crypto';
import { cityById } from '#domain/cities.js';
import { problemsByField } from '#domain/fields.js';
import { listingDraftSchema, listingProblems } from '#domain/listing-input.js';
import { TYPES } from '#domain/listing-kinds.js';
import { findLocality } from '#domain/localities.js';
import { inBatches } from '../server/db/batches.js';
import { localityColumns } from '../server/listings/locality-columns.js';
import { listings } from '../server/listings/tables.js';
import { ensureAccount } from './accounts.js';

export const MAX_ROWS_PER_LOAD = 5000;

function completed(given) {
  const { cityId, locality, type } = given;
  const centre = (cityId && locality && findLocality(cityId, locality)) || cityById(cityId);
  return {
    ...given,
    title: given.title ?? `${TYPES[type]} in ${locality}`,
    address: given.address ?? `1 Main Road, ${locality}`,
    lat: given.lat ?? centre?.lat,
    lng: given.lng ?? centre?.lng,
    photos: given.photos ?? [1, 2, 3].map((number) => `/photos/${number}.jpg`),
  };
}

/** Stores rows as live listings, verified now, if they pass the product's own rules. */
export async function loadListings(services, items) {
  const now = services.clock.now();
  const owner = await ensureAccount(services, { phoneE164: '+919000001000', name: 'Owner 1' });
  const rows = [];
  const refused = [];
  const ids = items.map(({ ownerId = owner.id, ...item }, index) => {
    const { data, error } = listingDraftSchema.safeParse(item);
    const listing = data && completed(data);
    const fields = error ? problemsByField(error.issues) : listingProblems(listing);
    if (Object.keys(fields).length > 0) {
      refused.push({ index, fields });
      return null;
    }
    const times = {
      createdAt: now,
      updatedAt: now,
      listedAt: now,
      verifiedAt: now,
      confirmedAt: now,
    };
    const id = randomUUID();
    rows.push({
      ...listing,
      ...localityColumns(listing),
      ...times,
      id,
      ownerId,
      status: 'live',
      approved: listing,
    });
    return id;
  });
  for (const batch of inBatches(rows)) await services.db.insert(listings).values(batch);
  return { ids, refused };
}
