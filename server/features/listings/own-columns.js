import { ownFieldsOf, withChanges } from '#domain/listings/changes.js';
import { depositOf, listingProblems } from '#domain/listings/input.js';
import { isCommercial } from '#domain/listings/kinds.js';
import { invalid } from '../../plumbing/errors.js';
import { localityColumns } from './locality-columns.js';
import { inOwnersWords, textColumns } from './typed-text.js';

/** The columns that store a listing's own fields. */
export function ownColumns(listing) {
  const fields = ownFieldsOf(listing);
  return { ...fields, ...textColumns(fields), ...localityColumns(fields) };
}

/** `ownColumns` after an edit. `commercial` follows from the type, so it may only agree with it. */
export function editedColumns(listing, { commercial, ...changes }) {
  const edited = withChanges(inOwnersWords(listing), changes);
  const { value: deposit, problem } = depositOf(edited);
  if (problem) throw invalid({ deposit: problem });
  const columns = ownColumns({ ...edited, deposit });
  if (columns.type && commercial === !isCommercial(columns.type)) {
    throw invalid({ commercial: 'Shops and offices are commercial, and other types are not' });
  }
  return columns;
}

export function checkComplete(listing) {
  const problems = listingProblems(listing);
  if (Object.keys(problems).length > 0) throw invalid(problems);
}
