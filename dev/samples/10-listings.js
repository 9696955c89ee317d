import { and, desc, eq, inArray } from 'drizzle-orm';
import { DAY, addDays, istDate, later } from '#domain/basics/time.js';
import { users } from '../../server/features/accounts/tables.js';
import { withRoles } from '../../server/features/accounts/users.js';
import { listings } from '../../server/features/listings/tables.js';
import { loadListings } from '../loader/listings.js';
import { sampleListingRows } from './listing-rows.js';
import { playOwnersStories, playQueueStories } from './listing-stories.js';

const COUNT = 3000;
const OLDEST = 20 * DAY;
const MEMBERS_ONLY_EVERY = 10;
const OWNERS_IN_CAST = 12;

// What the sample owner has in Bangalore: the first four stay live, and the stories take the rest.
const OWNERS_KINDS = [
  'apartment rent',
  'house rent',
  'shop rent',
  'apartment sale',
  'apartment rent',
  'room rent',
];

/** Newest first, which is the order in which the photo pool keeps covers apart. */
function datedRows(now) {
  return Array.from(
    sampleListingRows({ seed: 'chaabi', count: COUNT }),
    ({ availableInDays, ...row }, index) => ({
      ...row,
      isPublic: (index + 1) % MEMBERS_ONLY_EVERY !== 0,
      availableFrom: availableInDays ? addDays(istDate(now), availableInDays) : null,
      verifiedAt: later(now, (-OLDEST * (index + 1)) / COUNT).toISOString(),
    }),
  );
}

function giveToOwner(rows, owner) {
  // Old enough for the stories to have happened since.
  let from = COUNT / 4;
  for (const kind of OWNERS_KINDS) {
    from = rows.findIndex(
      ({ cityId, type, purpose }, index) =>
        index > from && cityId === 'bangalore' && `${type} ${purpose}` === kind,
    );
    rows[from].ownerId = owner.id;
    // Its many enquiries need terms to be compared with.
    if (kind === 'house rent') rows[from].welcomes = ['families', 'couples'];
  }
}

async function add(services, { owner, staff }) {
  const { db, clock } = services;
  const rows = datedRows(clock.now());
  giveToOwner(rows, owner);
  const { ids } = await loadListings(services, rows, {});

  const ownersLiveListings = () =>
    db
      .select()
      .from(listings)
      .where(and(eq(listings.ownerId, owner.id), eq(listings.status, 'live')))
      .orderBy(desc(listings.listedAt));
  const others = await db
    .select({ owner: users, listing: listings })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(inArray(listings.id, ids.slice(-OWNERS_IN_CAST)))
    .orderBy(desc(listings.listedAt));

  await playOwnersStories(services, { owner, staff }, (await ownersLiveListings()).slice(-2));
  await playQueueStories(services, others);
  return {
    owners: others.map((other) => withRoles(other.owner)),
    ownerListings: await ownersLiveListings(),
  };
}

export default { label: 'listings', add };
