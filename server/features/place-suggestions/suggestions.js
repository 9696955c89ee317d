import { and, eq, inArray } from 'drizzle-orm';
import { ownFieldsOf } from '#domain/listings/changes.js';
import { listingProblems } from '#domain/listings/input.js';
import { localityText } from '#domain/localities.js';
import { hasOtherPlace, takesSuggestions } from '#domain/trust/place-suggestions.js';
import { conflict, invalid } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { transaction } from '../../plumbing/services.js';
import { refuseIfStale } from '../../plumbing/versions.js';
import { ownColumns } from '../listings/own-columns.js';
import { withOwnListing } from '../listings/posting.js';
import { holdOwnerOf, lockListing, saveListing } from '../listings/store.js';
import { inOwnersWords } from '../listings/typed-text.js';
import { notify } from '../notifications/notify.js';
import { actAsStaff } from '../staff/actions.js';
import { wasSubmitted } from '../verification/queue.js';
import { placeSuggestions } from './tables.js';

const isFor = (listingId) => eq(placeSuggestions.listingId, listingId);

const dropSuggestions = ({ db }, listingIds) =>
  db.delete(placeSuggestions).where(inArray(placeSuggestions.listingId, listingIds));

export const openSuggestion = async ({ db }, listingId) =>
  (await db.select().from(placeSuggestions).where(isFor(listingId)))[0] ?? null;

function checkPlace(listing, place) {
  const { locality, lat } = listingProblems({ ...listing, ...place });
  if (locality || lat) throw invalid({ ...(locality && { locality }), ...(lat && { lat }) });
  if (!hasOtherPlace(listing, place)) {
    throw invalid({ locality: 'Choose another locality, or move the pin' });
  }
}

/** Takes the place of any earlier suggestion. The listing stays as it is until its owner accepts. */
export const suggestPlace = (services, staff, listingId, { version, ...typed }) =>
  transaction(services, async (services) => {
    await holdOwnerOf(services, listingId);
    const listing = await lockListing(services, listingId, wasSubmitted);
    const { ownerId } = listing;
    if (!takesSuggestions(listing)) throw conflict('wrong_status', 'This listing is closed');
    const place = { ...typed, locality: localityText(listing.cityId, typed.locality) };
    await actAsStaff(services, staff, {
      kind: 'listing_place_suggested',
      itemId: listingId,
      ownerId,
      values: { note: place.locality },
    });
    refuseIfStale(listing, version, 'The owner has changed this listing. Check the new version.');
    checkPlace(listing, place);
    await dropSuggestions(services, [listingId]);
    const [suggestion] = await services.db
      .insert(placeSuggestions)
      .values({ ...place, listingId, ownerId, createdAt: services.clock.now() })
      .returning();
    await notify(services, {
      kind: 'place_suggested',
      values: { locality: listing.locality },
      userId: ownerId,
      about: { listingId },
    });
    return suggestion;
  });

async function takeSuggestion({ db }, listingId, id) {
  const [taken] = await db
    .delete(placeSuggestions)
    .where(and(isFor(listingId), eq(placeSuggestions.id, id)))
    .returning();
  if (!taken) throw conflict('suggestion_ended', 'This suggestion is no longer open');
  return { locality: taken.locality, lat: taken.lat, lng: taken.lng };
}

/** The place is staff's own, so the listing keeps its status, its turn in the queue and its papers. */
export const acceptSuggestion = (services, owner, listingId, { suggestionId }) =>
  withOwnListing(services, owner, listingId, async (services, before) => {
    const place = await takeSuggestion(services, listingId, suggestionId);
    const columns = ownColumns({ ...inOwnersWords(before), ...place });
    const published = before.status === 'live' && {
      approved: ownFieldsOf(columns),
      vouched: { ...before.vouched, ...place },
    };
    const listing = await saveListing(services, before, { ...columns, ...published });
    await announce(services, 'listingEdited', { listing, before });
    return listing;
  });

export const declineSuggestion = (services, owner, listingId, { suggestionId }) =>
  withOwnListing(services, owner, listingId, async (services, listing) => {
    await takeSuggestion(services, listingId, suggestionId);
    return listing;
  });

export const suggestionReactions = {
  listingEdited: (services, { listing, before }) =>
    hasOtherPlace(before, listing) && dropSuggestions(services, [listing.id]),
  listingsClosed: (services, { listings }) =>
    dropSuggestions(
      services,
      listings.map(({ id }) => id),
    ),
  listingDeleted: (services, { listing }) => dropSuggestions(services, [listing.id]),
  listingsCleared: (services, { ids }) => dropSuggestions(services, ids),
};
