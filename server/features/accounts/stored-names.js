import { allowedPartOf } from '#domain/accounts/names.js';
import { reworkSweep } from '../../plumbing/db/rework.js';
import { users } from './tables.js';

export const storedNamesSweep = reworkSweep({
  name: 'cut numbers and websites from stored names',
  rules: ['accounts/names.js', 'input/figures-in-text.js'],
  table: users,
  columnsOf: ({ name }) => ({ name: name && allowedPartOf(name) }),
});
