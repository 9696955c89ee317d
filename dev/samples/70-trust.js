import { and, eq, ne } from 'drizzle-orm';
import sharp from 'sharp';
import { ownFieldsOf } from '#domain/listings/changes.js';
import { createListing, submitListing } from '../../server/features/listings/posting.js';
import { listings } from '../../server/features/listings/tables.js';
import { dismissReport } from '../../server/features/reports/decisions.js';
import { reportListing } from '../../server/features/reports/filing.js';
import { fileKeysOf } from '../../server/features/uploads/photo-files.js';
import { storePhoto } from '../../server/features/uploads/uploads.js';

const firstListing = async ({ db }, ...conditions) =>
  (
    await db
      .select()
      .from(listings)
      .where(and(...conditions))
      .orderBy(listings.createdAt)
      .limit(1)
  )[0];

/** A cheap twin of a live listing, with small copies of photos that another owner uploaded. */
async function postFake(services, faker, { model, victim }) {
  const photos = await Promise.all(
    victim.photos.map(async (url) => {
      const saved = sharp(services.files.pathOf(fileKeysOf(url)[0]));
      return storePhoto(services, faker, await saved.resize(640).jpeg({ quality: 50 }).toBuffer());
    }),
  );
  const { id } = await createListing(services, faker, {
    ...ownFieldsOf(model),
    photos,
    title: 'Luxury flat at a throwaway rent',
    price: Math.ceil(model.price / 3000) * 1000,
    description: 'Owner is abroad. Pay the visiting fee on 90000 00099 to get the keys.',
  });
  await submitListing(services, faker, id);
}

async function add(services, { seeker, owner, owners, ownerListings, staff }) {
  const [faker, neighbour] = owners.slice(-2);
  await postFake(services, faker, {
    model: ownerListings[0],
    victim: await firstListing(
      services,
      eq(listings.ownerId, owner.id),
      eq(listings.status, 'rejected'),
    ),
  });
  await reportListing(services, neighbour, ownerListings[1].id, {
    reason: 'already_let',
    note: 'The watchman says that a family moved in last week.',
  });
  const brokered = await firstListing(
    services,
    ne(listings.ownerId, owner.id),
    eq(listings.status, 'live'),
  );
  await reportListing(services, seeker, brokered.id, {
    reason: 'broker',
    note: 'I was asked for a fee before I could see it.',
  });
  const mistaken = await reportListing(services, neighbour, ownerListings[0].id, {
    reason: 'wrong_details',
    note: 'The rooms look smaller than the area given.',
  });
  await dismissReport(services, staff, mistaken.id);
}

export default { label: 'flags and reports', add };
