import { eq, getTableColumns } from 'drizzle-orm';
import { users } from '../../accounts/tables.js';
import { deals } from '../../deals/tables.js';
import { estimates } from '../../estimates/tables.js';
import { LISTING_COLUMNS } from '../../listings/summary.js';
import { listings } from '../../listings/tables.js';
import { papers } from '../../papers/tables.js';
import { placeSuggestions } from '../../place-suggestions/tables.js';
import { privateFiles } from '../../private-files/tables.js';
import { savedSearches, sentAlerts } from '../../saved-searches/tables.js';
import { shortlist } from '../../shortlist/tables.js';
import { uploads } from '../../uploads/tables.js';
import { visitHours } from '../../visit-hours/tables.js';
import { nameOf, titleOf } from './naming.js';
import { allBut, eachPageOf, only, ownRows } from './reading.js';

const othersListingsIn = (table) => ({
  follows: [table.userId],
  read: ({ db }, user) =>
    eachPageOf(
      () =>
        db
          .select({ ...getTableColumns(table), listing: LISTING_COLUMNS })
          .from(table)
          .innerJoin(listings, eq(listings.id, table.listingId)),
      { where: eq(table.userId, user.id), by: { listingId: table.listingId } },
      ({ listing, listingId, createdAt }) => ({ listing: titleOf(listing), listingId, createdAt }),
    ),
});

const dealsOf = (own, other) => ({
  follows: [own],
  read: ({ db }, user) =>
    eachPageOf(
      () =>
        db
          .select({ ...getTableColumns(deals), listing: LISTING_COLUMNS, other: users })
          .from(deals)
          .innerJoin(listings, eq(listings.id, deals.listingId))
          .leftJoin(users, eq(users.id, other)),
      { where: eq(own, user.id), by: { listingId: deals.listingId } },
      (row) => ({
        listing: titleOf(row.listing),
        with: row.other && nameOf(row.other),
        ...only('listingId', 'createdAt')(row),
      }),
    ),
});

const withoutWorkings = allBut(
  'ownerId',
  'version',
  'localityKey',
  'localityFamilyKey',
  'societyKey',
  'stationMetres',
  'centreLat',
  'centreLng',
  'centreStationMetres',
  'isAudienceChosen',
  'vouched',
);

const ownListing = ({ typedText, approved, ...listing }) => ({
  ...withoutWorkings(listing),
  ...typedText,
  asLastPublished: listing.status === 'live' ? undefined : approved,
});

export const PROPERTY_PARTS = {
  // Only the primary key can page through a very large owner's listings without sorting them all.
  listings: ownRows(listings.ownerId, ownListing, { by: { id: listings.id } }),
  photos: ownRows(uploads.ownerId, only('url'), { by: { url: uploads.url } }),
  visitHours: ownRows(visitHours.ownerId, allBut('ownerId'), {
    by: { listingId: visitHours.listingId },
  }),
  whatYouLetOrSold: dealsOf(deals.ownerId, deals.seekerId),
  whatYouWereChosenFor: dealsOf(deals.seekerId, deals.ownerId),
  papers: ownRows(papers.ownerId, allBut('ownerId', 'cityId', 'fileId')),
  privateFiles: ownRows(privateFiles.ownerId, only('contentType', 'createdAt')),
  placeSuggestions: ownRows(placeSuggestions.ownerId, allBut('ownerId')),
  shortlist: othersListingsIn(shortlist),
  savedSearches: ownRows(savedSearches.userId, only('id', 'filters', 'createdAt')),
  searchAlerts: othersListingsIn(sentAlerts),
  estimates: ownRows(estimates.userId, allBut('userId')),
};
