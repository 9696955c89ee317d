import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { proofSchema } from '#domain/accounts/dormancy.js';
import { isOwnName } from '#domain/recovery/own-name.js';

const SAME = {
  'Ravi Kumar': [
    'ravi  kumar',
    'RAVIKUMAR',
    'Kumar, Ravi',
    'Mr. Ravi Kumar',
    'Ravi S Kumar',
    'रवि कुमार',
  ],
  'K.S.Rao': ['KS Rao', 'k s rao', 'Rao K S', 'Kota Srinivasa Rao'],
  'Dr. Asha Devi Nair': ['Asha Nair', 'Asha D. Nair'],
  'José D’Souza': ["Jose D'souza", 'jose dsouza', 'Jose D Souza'],
  'ಅನಿತಾ ರಾವ್': ['ಅನಿತಾ ರಾವ್\u200c', 'Anitha Rav', 'Anita Rao'],
  Lakshmi: ['Lakshmi Iyer', 'लक्ष्मी'],
};

const OTHER = {
  'Ravi Kumar': [
    'Ravi',
    'Kumar',
    'R Kumar',
    'R K',
    'Ravi Kumari',
    'Mr',
    '.',
    'Ravi Amit Raj Kumar',
    'राम कुमार',
  ],
  'R. Kumar': ['Kumar', 'Suresh Kumar'],
  'Asha Devi Nair': ['Asha Devi', 'Asha Rani Nair'],
  'Owner 12': ['Owner', 'Owner 1', 'Owner 13'],
  'Owner 1': ['Owner 12'],
};

const pairsIn = (table) =>
  Object.entries(table).flatMap(([stored, all]) => all.map((typed) => [typed, stored]));

test('a name is known however its owner writes it', () => {
  assert.deepEqual(
    pairsIn(SAME).filter((pair) => !isOwnName(...pair)),
    [],
  );
});

test('part of a name, another name and a list of names are not', () => {
  assert.deepEqual(
    pairsIn(OTHER).filter((pair) => isOwnName(...pair)),
    [],
  );
  assert.equal(isOwnName('null', null), false);
});

test('any name matches itself, and none matches with a word of it changed', () => {
  const seeded = { seed: 15 };
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (name) => isOwnName(name, name)),
    seeded,
  );
  const words = fc.uniqueArray(fc.stringMatching(/^[a-z]{5,8}$/), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(words, ([first, last, other]) => {
      assert.ok(isOwnName(`${last} ${first}`.toUpperCase(), `${first} ${last}`));
      assert.ok(!isOwnName(`${first} ${other}`, `${first} ${last}`));
    }),
    seeded,
  );
});

test('the last four digits are read as banks and keyboards write them', () => {
  const read = (accountLast4) => proofSchema.safeParse({ name: 'A', accountLast4 });
  for (const typed of ['0123', 'XXXX 0123', '5010 0099 0123', '०१२३']) {
    assert.equal(read(typed).data.accountLast4, '0123');
  }
  assert.equal(read(' ').data.accountLast4, null);
  assert.equal(read('123').success, false);
});
