// Takes a few sample listings through the product's own moves, so that every status has some.
import { HOUR, later } from '#domain/basics/time.js';
import { DRAFT_LIFE } from '#domain/listings/drafts.js';
import { PHOTO_COUNT } from '#domain/listings/input.js';
import { closeListing } from '../../server/features/listings/closing.js';
import {
  changeListing,
  createListing,
  submitListing,
} from '../../server/features/listings/posting.js';
import { storePhoto } from '../../server/features/uploads/uploads.js';
import { rejectListing } from '../../server/features/verification/decisions.js';
import { SCENES_BY_TYPE, drawPicture } from '../pictures/index.js';
import { sampleListingRows } from './listing-rows.js';

const hoursAgo = (services, hours) => ({
  ...services,
  clock: { now: () => later(services.clock.now(), -hours * HOUR) },
});

const freshFields = (seed, cityId) => [...sampleListingRows({ seed, cityId, count: 1 })][0];

const upload = async (services, owner, scene, seed) =>
  storePhoto(services, owner, await drawPicture(scene, seed));

async function post(services, owner, fields) {
  const photos = await Promise.all(
    SCENES_BY_TYPE[fields.type]
      .slice(0, PHOTO_COUNT.min)
      .map((scene, position) => upload(services, owner, scene, fields.title + position)),
  );
  const draft = await createListing(services, owner, { ...fields, photos });
  return submitListing(services, owner, draft.id);
}

const raised = (price) => Math.ceil((price * 1.08) / 500) * 500;

/** Leaves the sample owner with a new and an abandoned draft, and a pending, a rejected and a closed listing. */
export async function playOwnersStories(services, { owner, staff }, [repriced, rented]) {
  const { price, deposit, description, ...unfinished } = freshFields('draft', 'bangalore');
  await createListing(hoursAgo(services, 2), owner, unfinished);
  await createListing(
    hoursAgo(services, 24 * DRAFT_LIFE.idleDays),
    owner,
    freshFields('abandoned', 'bangalore'),
  );
  await changeListing(hoursAgo(services, 5), owner, repriced.id, {
    price: raised(repriced.price),
    description: `${repriced.description} Ring 91234 // 56789.`,
  });
  await closeListing(hoursAgo(services, 40), owner, rented.id);

  const { id, version } = await post(
    hoursAgo(services, 30),
    owner,
    freshFields('pin', 'bangalore'),
  );
  await rejectListing(hoursAgo(services, 20), staff, id, {
    version,
    reason: 'The pin is on the main road. Please move it to the building.',
  });
}

/** Fills the staff queue with an overdue new listing, an edit and a relisting. */
export async function playQueueStories(services, [poster, editor, relister]) {
  await post(hoursAgo(services, 53), poster.owner, freshFields('overdue', 'pune'));

  const { id, price, photos, type } = editor.listing;
  const cover = await upload(services, editor.owner, SCENES_BY_TYPE[type][0], 'new cover');
  await changeListing(hoursAgo(services, 27), editor.owner, id, {
    price: raised(price),
    photos: [cover, ...photos.slice(1)],
  });

  await closeListing(hoursAgo(services, 200), relister.owner, relister.listing.id);
  await submitListing(hoursAgo(services, 11), relister.owner, relister.listing.id);
}
