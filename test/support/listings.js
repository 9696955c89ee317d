import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { fileForm } from '../../dev/drivers/client.js';

/** Everything that a listing needs but its photos. */
export const FLAT = {
  purpose: 'rent',
  type: 'apartment',
  cityId: 'bangalore',
  locality: 'Whitefield',
  address: '14 Palm Grove, 2nd Cross',
  lat: 12.9698,
  lng: 77.75,
  title: 'Bright 2 BHK near the metro',
  price: 30_000,
  areaSqft: 1000,
  rooms: 2,
};

/** A sharp image of random pixels. */
export const noise = (width, height) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });

/** A small JPEG that looks like no other. */
export const uniquePhoto = () => noise(8, 6).resize(160, 120).jpeg().toBuffer();

/** The addresses of newly uploaded photos. */
export const uploadPhotos = (client, count = 3) =>
  Promise.all(
    Array.from({ length: count }, async () => {
      const { url } = await client.post('/uploads', fileForm(await uniquePhoto()));
      return url;
    }),
  );

/** A complete draft: `FLAT` with three photos, overridden by `fields`. */
export const draftListing = async (owner, fields = {}) =>
  owner.post('/listings', {
    ...FLAT,
    ...fields,
    photos: fields.photos ?? (await uploadPhotos(owner)),
  });

/** The same, submitted and waiting for staff. */
export const postListing = async (owner, fields) =>
  owner.post(`/listings/${(await draftListing(owner, fields)).id}/submit`);

async function decide(staff, id, move, body) {
  const { version } = await staff.get(`/staff/listings/${id}`);
  return staff.post(`/staff/listings/${id}/${move}`, { ...body, version });
}

export const approve = (staff, id) => decide(staff, id, 'approve');

export const reject = (staff, id, reason = 'The photos are unclear') =>
  decide(staff, id, 'reject', { reason });
