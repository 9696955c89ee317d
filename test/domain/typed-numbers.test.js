import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { codeField } from '#domain/accounts/accounts.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { readPhone } from '#domain/input/phone.js';
import { readAmount, readArea } from '#domain/input/typed-numbers.js';

fc.configureGlobal({ seed: 1, numRuns: 2000 });

test('amounts are read as people write them', () => {
  const spellings = [
    [
      25_000,
      '25,000',
      '25,000.00',
      '₹ 25000',
      'Rs. 25,000/-',
      '25k',
      '25 000',
      '२५,०००',
      '25000 rs',
      25_000,
    ],
    [1_25_000, '1,25,000', '125,000', '1.25 lakh', '1.25 Lacs', 'INR 1,25,000 only'],
    [85_00_000, '85L', '0.85 crore'],
    [1_20_00_000, '1.2 Cr', '1.2cr.'],
  ];
  for (const [value, ...ways] of spellings) {
    for (const typed of ways) assert.deepEqual(readAmount(typed), { value }, `${typed}`);
  }
});

test('an unclear amount is refused with its cause', () => {
  const causes = {
    '25,000.50': /paise/,
    '25.000': /full stop/,
    '-500': /negative/,
    '₹-500': /negative/,
    '25,50': /commas/,
    '2 million': /lakh or crore/,
    '1e5': /Enter a number/,
    '25-30k': /Enter a number/,
  };
  for (const [typed, cause] of Object.entries(causes))
    assert.match(readAmount(typed).problem, cause, typed);
});

test('any amount reads back from Indian or western grouping', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (value) => {
      assert.deepEqual(readAmount(formatRupees(value)), { value });
      assert.deepEqual(readAmount(`Rs ${value.toLocaleString('en-US')}.00/-`), { value });
    }),
  );
});

test('areas become whole square feet', () => {
  assert.deepEqual(readArea('1,200 sq ft'), { value: 1200 });
  assert.deepEqual(readArea('1200 Sq. Ft.', 'sqm'), { value: 1200 });
  assert.deepEqual(readArea(200, 'sqyd'), { value: 1800 });
  assert.deepEqual(readArea('200 gaj'), { value: 1800 });
  assert.deepEqual(readArea('100', 'sqm'), { value: 1076 });
  assert.deepEqual(readArea('100 m²'), { value: 1076 });
  assert.match(readArea('1.200').problem, /full stop/);
  assert.match(readArea('2 bigha').problem, /sq ft, sq yd or sq m/);
});

test('a pasted code keeps its leading zero', () => {
  assert.equal(codeField.parse(' 048 213\n'), '048213');
});

test('every reader answers any text with a clean value or a sentence', () => {
  const pieces = fc.constantFrom(
    ...'0123456789,. -+/₹',
    'k',
    'lakh',
    'rs',
    'sq ft',
    '+91',
    '98765',
    '९',
  );
  const typing = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces }));
  const readers = [
    [readAmount, (value) => Number.isInteger(value) && value >= 0],
    [readArea, (value) => Number.isInteger(value) && value >= 0],
    [readPhone, (value) => /^\+\d{6,17}$/.test(value)],
  ];
  fc.assert(
    fc.property(typing, (typed) =>
      readers.every(([read, isClean]) => {
        const { value, problem } = read(typed);
        return problem ? value === undefined : isClean(value);
      }),
    ),
  );
});
