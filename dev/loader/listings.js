import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { cityById } from '#domain/basics/cities.js';
import * as field from '#domain/input/fields.js';
import { phoneField } from '#domain/input/phone.js';
import { ownFieldsOf } from '#domain/listings/changes.js';
import { FACTS } from '#domain/listings/facts.js';
import { PHOTO_COUNT } from '#domain/listings/input.js';
import { TYPES } from '#domain/listings/kinds.js';
import { findLocality } from '#domain/localities.js';
import { checkComplete, editedColumns } from '../../server/features/listings/own-columns.js';
import { listingBody } from '../../server/features/listings/shapes.js';
import { stationColumn } from '../../server/features/listings/station-column.js';
import { listings } from '../../server/features/listings/tables.js';
import { startAlerts } from '../../server/features/saved-searches/alerts.js';
import { inBatches } from '../../server/plumbing/db/batches.js';
import { ApiError, invalid } from '../../server/plumbing/errors.js';
import { transaction } from '../../server/plumbing/services.js';
import { existingOwnerIds, ownerIdsFor } from './owners.js';
import { openPhotoPool } from './photo-pool.js';

export const MAX_ROWS_PER_LOAD = 5000;

// A small load draws few pictures, so that tests stay quick.
const ROWS_PER_COVER = 1000;

// Any more are left to the sweep.
const ALERTS_WITH_LOAD = 500;

const rowSchema = listingBody.extend({
  isPublic: listingBody.shape.isPublic.default(true),
  ownerId: field.optional(field.id.toLowerCase()),
  ownerPhone: field.optional(phoneField),
  status: z.literal('live', 'Only live listings can be loaded').optional(),
  verifiedAt: field.optional(field.instant),
});

function completed(given, pool) {
  const { cityId, locality, type, photos } = given;
  const centre = (cityId && locality && findLocality(cityId, locality)) || cityById(cityId);
  const summary = `${TYPES[type]} in ${locality}`;
  return {
    ...given,
    title: given.title ?? summary.slice(0, FACTS.title.schema.maxLength),
    description: given.description ?? `${summary}, direct from the owner. Visits by appointment.`,
    address: given.address ?? `1 Main Road, ${locality}`,
    ...(centre && given.lat === null && given.lng === null && { lat: centre.lat, lng: centre.lng }),
    photos: photos.length === 0 && type ? pool.deal(given) : photos,
  };
}

/** The `row` that an item makes, or the `fields` for which the product refuses it. */
function judge(item, pool) {
  try {
    const { data, error } = rowSchema.safeParse(item);
    if (error) throw invalid(field.problemsByField(error.issues));
    const row = { ...data, ...completed(editedColumns({}, data), pool), id: randomUUID() };
    checkComplete(row);
    return { row };
  } catch (error) {
    if (error instanceof ApiError) return { fields: error.fields };
    throw error;
  }
}

async function judgeAll(services, items, pool) {
  const verdicts = items.map((item) => judge(item, pool));
  const known = await existingOwnerIds(
    services,
    verdicts.flatMap(({ row }) => row?.ownerId ?? []),
  );
  const hasUnknownOwner = ({ row }) => row?.ownerId && !known.has(row.ownerId);
  return verdicts.map((verdict) =>
    hasUnknownOwner(verdict) ? { fields: { ownerId: 'No account has this id' } } : verdict,
  );
}

function asLive(row, ownerId, now) {
  const at = new Date(row.verifiedAt ?? now);
  const times = ['createdAt', 'submittedAt', 'listedAt', 'verifiedAt', 'confirmedAt', 'updatedAt'];
  return {
    ...row,
    ...stationColumn(row),
    ...Object.fromEntries(times.map((name) => [name, at])),
    ownerId,
    status: 'live',
    approved: ownFieldsOf(row),
    vouched: ownFieldsOf(row),
  };
}

async function storeAsLive(services, rows) {
  const now = services.clock.now();
  const ownerIds = await ownerIdsFor(services, rows);
  const live = rows.map((row, index) => asLive(row, ownerIds[index], now));
  await transaction(services, async (services) => {
    for (const batch of inBatches(live)) await services.db.insert(listings).values(batch);
    const ids = live.map(({ id }) => id);
    await startAlerts(services, ids, ALERTS_WITH_LOAD);
  });
}

/**
 * Stores the items that pass the product's own rules as live listings, filling in what they lack.
 * @param {object[]} items A listing's own fields, and optionally `ownerId` or `ownerPhone`. Each is
 *   verified now, unless it has a `verifiedAt`, and is public unless it says otherwise.
 * @param {Parameters<typeof openPhotoPool>[1]} [poolSize]
 */
export async function loadListings(
  services,
  items,
  poolSize = { variety: Math.ceil(items.length / ROWS_PER_COVER), photosEach: PHOTO_COUNT.min },
) {
  const pool = await openPhotoPool(services, poolSize);
  const verdicts = await judgeAll(services, items, pool);
  const rows = verdicts.flatMap(({ row }) => row ?? []);
  await pool.drawDealt();
  await storeAsLive(services, rows);
  return {
    ids: verdicts.map(({ row }) => row?.id ?? null),
    refused: verdicts.flatMap(({ fields }, index) => (fields ? { index, fields } : [])),
  };
}
