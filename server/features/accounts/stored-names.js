import { allowedPartOf } from '#domain/accounts/names.js';
import { reworkSweep } from '../../plumbing/db/rework.js';
import { users } from './tables.js';

function nameColumns({ name, typedName }) {
  const typed = typedName ?? name;
  const allowed = typed && allowedPartOf(typed);
  return { name: allowed, typedName: allowed === typed ? null : typed };
}

export const storedNamesSweep = reworkSweep({
  name: 'hide numbers and websites in stored names',
  rules: ['accounts/names.js', 'input/figures-in-text.js'],
  table: users,
  columnsOf: nameColumns,
});
