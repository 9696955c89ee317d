import { comparables } from '../estimates/tables.js';
import { localityKeyColumns } from '../listings/locality-columns.js';
import { listings } from '../listings/tables.js';
import { savedSearches } from '../saved-searches/tables.js';
import { criteriaOf } from '../search/criteria.js';
import { rekeySweep } from './rekey.js';

const ofListings = (table) => ({
  table,
  placeNames: ['cityId', 'locality'],
  placeOf: (row) => row,
  keyNames: ['localityKey', 'localityFamilyKey'],
  keysOf: localityKeyColumns,
});

const ofSavedSearches = {
  table: savedSearches,
  placeNames: ['filters'],
  placeOf: ({ filters }) => filters,
  keyNames: ['families', 'locality'],
  keysOf: criteriaOf,
};

export default {
  sweeps: [ofListings(listings), ofListings(comparables), ofSavedSearches].map(rekeySweep),
};
