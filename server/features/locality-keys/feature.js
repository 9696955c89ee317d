// Renews the keys that tables store, after the rules or lists of localities have changed.
import { getTableName } from 'drizzle-orm';
import { reworkSweep } from '../../plumbing/db/rework.js';
import { remembering } from '../../plumbing/remember.js';
import { comparables } from '../estimates/tables.js';
import { localityKeyColumns } from '../listings/locality-columns.js';
import { listings } from '../listings/tables.js';
import { savedSearches } from '../saved-searches/tables.js';
import { nameCriteriaOf } from '../search/criteria.js';

// A million rows name some thousands of places, so their keys are worth keeping.
const keysAt = remembering((cityId, locality) => localityKeyColumns({ cityId, locality }));

const ofListings = (table) => ({
  table,
  reads: ['cityId', 'locality', 'localityKey', 'localityFamilyKey'],
  columnsOf: ({ cityId, locality }) => keysAt(cityId, locality),
});

const ofSavedSearches = {
  table: savedSearches,
  alsoRuledBy: ['listings/societies.js'],
  reads: ['filters', 'families', 'localities', 'society'],
  columnsOf: ({ filters }) => nameCriteriaOf(filters),
};

const rekeySweep = ({ alsoRuledBy = [], ...rework }) =>
  reworkSweep({
    name: `renew locality keys of ${getTableName(rework.table)}`,
    rules: ['localities.js', 'localities/', ...alsoRuledBy],
    ...rework,
  });

export default {
  sweeps: [ofListings(listings), ofListings(comparables), ofSavedSearches].map(rekeySweep),
};
