import { isDeepStrictEqual } from 'node:util';
import { hasOtherAddress } from '#domain/listings/addresses.js';
import { ownFieldsOf } from '#domain/listings/changes.js';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { fieldsToReverify } from '#domain/listings/vouched.js';
import { differsFrom } from '../../plumbing/db/rework.js';
import { notAllowed } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { refuseIfStale } from '../../plumbing/versions.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { withAccountHeld } from '../accounts/hold.js';
import { keyReused } from '../idempotency/keys.js';
import { claimPhotos } from '../uploads/uploads.js';
import { choiceColumns } from './open-web-choice.js';
import { checkComplete, editedColumns } from './own-columns.js';
import { lockListingInSight, saveListing } from './store.js';
import { listings } from './tables.js';
import { inOwnersWords } from './typed-text.js';

const DAILY_LIMIT = {
  name: 'listing',
  max: 200,
  cause: 'You have started too many listings today',
};

/** Runs `work` in a transaction that holds the listing. Somebody else's is a 404, or a 403 if live. */
export const withOwnListing = (services, owner, id, work) =>
  withAccountHeld(services, owner, async (services) => {
    const listing = await lockListingInSight(services, owner, id);
    if (listing.ownerId !== owner.id) throw notAllowed('Only its owner can change a listing');
    return work(services, listing);
  });

export const createListing = (services, owner, { isPublic, ...fields }) =>
  withAccountHeld(services, owner, async (services) => {
    const columns = editedColumns({}, fields);
    await spendDailyAllowance(services, owner, DAILY_LIMIT);
    await claimPhotos(services, owner.id, columns.photos);
    const now = services.clock.now();
    const [listing] = await services.db
      .insert(listings)
      .values({
        ...columns,
        ...choiceColumns(isPublic),
        ownerId: owner.id,
        status: 'draft',
        createdAt: now,
        updatedAt: now,
      })
      .returning();
    return listing;
  });

const joiningQueue = ({ clock }, { status }, move) => ({
  status: statusAfter(LISTING_LIFECYCLE, status, move, 'owner'),
  submittedAt: clock.now(),
});

/** An edit reaches the public at once only on a live listing that need not be verified again. */
function effectOfEdit(services, before, columns) {
  if (before.status !== 'live') return {};
  return fieldsToReverify(before, columns).length > 0
    ? joiningQueue(services, before, 'reverify')
    : { approved: ownFieldsOf(columns) };
}

async function saveEdit(services, before, columns) {
  if (before.status !== 'draft') checkComplete(columns);
  const listing = await saveListing(services, before, {
    ...columns,
    ...effectOfEdit(services, before, columns),
    papersSeenAt: hasOtherAddress(before, columns) ? null : before.papersSeenAt,
  });
  await announce(services, 'listingEdited', { listing, before });
  if (listing.status !== before.status) await announce(services, 'listingSubmitted', { listing });
  return listing;
}

const ownWordsOf = (listing) => ownFieldsOf(inOwnersWords(listing));

export const changeListing = (services, owner, id, { isPublic, ...changes }) =>
  withOwnListing(services, owner, id, async (services, before) => {
    const audience = choiceColumns(isPublic);
    // Leaving the open web must work even for a listing that today's rules would refuse.
    const hasChanges = Object.values(changes).some((value) => value !== undefined);
    const columns = hasChanges ? editedColumns(before, changes) : before;
    if (!isDeepStrictEqual(ownWordsOf(before), ownWordsOf(columns))) {
      return saveEdit(services, before, { ...columns, ...audience });
    }
    // Any save keeps a draft that is about to go.
    const isSaved = differsFrom(before, audience) || before.discardAt;
    return isSaved ? saveListing(services, before, audience) : before;
  });

/** For a repeated create. It must not undo what the owner has done to the draft by other ways. */
export const replaceDraft = (services, owner, { id, version }, fields) =>
  withOwnListing(services, owner, id, (services, draft) => {
    if (draft.version !== version) throw keyReused();
    const isPublic = fields.isPublic ?? (draft.isPublic ? false : undefined);
    return changeListing(services, owner, id, { ...fields, ...ownFieldsOf(fields), isPublic });
  });

/** Sends a draft, a rejected listing or a closed one to staff. */
export const submitListing = (services, owner, id, { version } = {}) =>
  withOwnListing(services, owner, id, async (services, before) => {
    const queued = joiningQueue(services, before, 'submit');
    refuseIfStale(before, version, 'This listing has changed since you saw it. Check it again.');
    checkComplete(before);
    const listing = await saveListing(services, before, {
      ...queued,
      rejectReason: null,
      closedReason: null,
      // An approved relisting counts as new.
      listedAt: before.status === 'closed' ? null : before.listedAt,
    });
    await announce(services, 'listingSubmitted', { listing });
    return listing;
  });
