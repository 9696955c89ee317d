import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { societyKey, suggestSocieties } from '#domain/listings/societies.js';

// Each line is one society.
const SPELLINGS = [
  ['Shree Sai Apartment', 'The Sri Sai Apts.', 'SHRI SAI APPARTMENTS', 'श्री साई अपार्टमेंट'],
  ['Sample Greens', 'sample green CHS', 'SampleGreens', 'Sample Greens Co-op. Hsg. Society Ltd'],
  ['Sample Greens Phase 2', 'Sample Greens Ph-II', 'Sample Greens 2'],
  ['Guru Kripa', 'Gurukrupa CHS', 'गुरु कृपा', 'ಗುರು ಕೃಪಾ'],
  ['Amrit Dhara', 'Amruth Dhara'],
  ['Sample Brook'],
  ['Sample Brik'],
  ['Sample Greens Phase 3'],
  ['Sample Towers', 'Sample Tower'],
  ['Sample Residency', 'Sample Recidency'],
  ['Lakshmi Nivas', 'Laxmi Niwas', 'Laxmi Niwas C.H.S. Ltd'],
  ['Siddhi Vinayak', 'Sidhivinayak Society'],
  ["Mariner's Home", 'Mariners Homes'],
  ['G L S Avenue 11', 'G.L.S. Avenue-11', 'GLS Avenue 11'],
  ['GLS Avenue 1'],
  ['The Apartment'],
];

test('spellings of one society meet, and different societies do not', () => {
  const keys = SPELLINGS.map((names) => [...new Set(names.map(societyKey))]);
  assert.deepEqual(
    keys.filter(({ length }) => length > 1),
    [],
  );
  assert.equal(new Set(keys.flat()).size, SPELLINGS.length);
  for (const none of [undefined, null, ' . ', 'N/A', 'Independent house']) {
    assert.equal(societyKey(none), null);
  }
});

test('a society is suggested at every letter of its name', () => {
  const names = SPELLINGS.flat();
  fc.assert(
    fc.property(fc.constantFrom(...names), fc.nat(40), (name, length) => {
      assert.deepEqual(suggestSocieties([name], name.slice(0, length)), [name]);
    }),
    { seed: 1, numRuns: 500 },
  );
  assert.deepEqual(suggestSocieties(['Shree Sai Apartment', 'Sample Greens'], 'sri s'), [
    'Shree Sai Apartment',
  ]);
});
