import { ownFieldsOf, withSuitedChanges } from '#domain/listings/changes.js';
import {
  contradictions,
  depositOf,
  listingProblems,
  misplacedFacts,
} from '#domain/listings/input.js';
import { isCommercial } from '#domain/listings/kinds.js';
import { invalid } from '../../plumbing/errors.js';
import { centreColumns } from './centre-columns.js';
import { localityColumns } from './locality-columns.js';
import { societyColumns } from './societies.js';
import { stationColumn } from './station-column.js';
import { inOwnersWords, textColumns } from './typed-text.js';

function refuseAny(problems) {
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

/** The columns that store a listing's own fields. */
export function ownColumns(listing) {
  const fields = ownFieldsOf(listing);
  return {
    ...fields,
    ...textColumns(fields),
    ...localityColumns(fields),
    ...societyColumns(fields),
    ...stationColumn(fields),
    ...centreColumns(fields),
  };
}

/** `ownColumns` after an edit. `commercial` follows from the type, so it may only agree with it. */
export function editedColumns(listing, { commercial, ...changes }) {
  const edited = withSuitedChanges(inOwnersWords(listing), changes);
  refuseAny({ ...contradictions(edited), ...misplacedFacts(changes, edited) });
  const { value: deposit, problem } = depositOf(edited);
  if (problem) throw invalid({ deposit: problem });
  const columns = ownColumns({ ...edited, deposit });
  if (columns.type && commercial === !isCommercial(columns.type)) {
    throw invalid({ commercial: 'Shops and offices are commercial, and other types are not' });
  }
  return columns;
}

export const checkComplete = (listing) => refuseAny(listingProblems(listing));
