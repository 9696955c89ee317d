import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { codeField } from '#domain/accounts/accounts.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { readAmount } from '#domain/input/amounts.js';
import { readArea } from '#domain/input/areas.js';
import { toIsoDate } from '#domain/input/dates.js';
import { depositField, depositInRupees, typedDeposit } from '#domain/input/deposits.js';
import { readPhone } from '#domain/input/phone.js';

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
    [
      1_20_00_000,
      '1.2 Cr',
      '1.2cr.',
      '1 Cr 20 L',
      '1Cr20L',
      '1 crore and 20 lakhs',
      '1.2 करोड़',
      '1.2 crs',
    ],
    [15_000, '15000/month', '15k pm', '15000pm', '15 K p.m.', '15 hazar', '15 हज़ार प्रति माह'],
    [25_000, '25,000/- per month', 'Rs 25000 monthly', 'Rs: 25000', '25,000 रुपये'],
    [45_00_000, '45 lacks', '45 laks'],
    [1_50_000, '1.5 लाख', '1 lakh 50 thousand', '1 lakh 50,000'],
    [0, 'Nil', 'No deposit', 'none'],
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
    '2 lakh 50': /each part its unit/,
    '20k 25k': /largest first/,
    '3 lakh per year': /lakh or crore/,
    '6500 per sft': /lakh or crore/,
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

test('areas are read in the units and shapes of real ads', () => {
  const spellings = [
    [1200, '30x40', '30 X 40 ft', "30' * 40'", '30 by 40', '111.484 sq m', '1200 वर्ग फुट'],
    [1200, '30x40 site', '1200 sq-ft', '1200 sqfts', '1200 SBA'],
    [1800, '200 gaz', '200 गज'],
    [950, '950 sqft carpet', '950 sq.ft. (super built-up area)', 'Carpet area: 950', '950 sqr ft'],
    [2400, '1 ground'],
    [1307, '3 cents'],
    [2178, '2 guntha'],
    [21_780, '0.5 acre', '0.500 acres'],
    [1163, '9 x 12 m'],
  ];
  for (const [value, ...ways] of spellings) {
    for (const typed of ways) assert.deepEqual(readArea(typed), { value }, typed);
  }
  for (const typed of ['2 bigha', '5 marla', '1 kanal']) {
    assert.match(readArea(typed).problem, /differs by region/);
  }
  assert.match(readArea('30 ft x 12 m').problem, /both sides/);
  assert.match(readArea('1.200 sq m').problem, /full stop/);
});

test('any amount reads back from its crores, lakhs and thousands', () => {
  const part = fc.integer({ min: 1, max: 99 });
  fc.assert(
    fc.property(part, part, part, (crores, lakhs, thousands) => {
      const value = crores * 1e7 + lakhs * 1e5 + thousands * 1e3;
      assert.deepEqual(readAmount(`₹${crores} Cr ${lakhs} L ${thousands}k/-`), { value });
    }),
  );
});

test("a deposit may be given as months' rent", () => {
  const deposits = { '2 months': 48_000, "1.5 month's rent": 36_000, Nil: 0, '1 lakh': 1_00_000 };
  for (const [typed, rupees] of Object.entries(deposits)) {
    assert.equal(typedDeposit(typed, '24k'), rupees);
  }
  for (const typed of ['Two months', '2 months advance', '2 mnths deposit.']) {
    assert.equal(typedDeposit(typed, '24k'), 48_000, typed);
  }
  assert.match(depositField.safeParse('100 months').error.message, /at most 36 months/);
  assert.match(depositInRupees({ months: 2 }, null).problem, /in rupees/);
});

test('a written date has its day first', () => {
  for (const typed of [
    '14/03/2027',
    '14-Mar-27',
    '14.3.27',
    '14th March 2027',
    'Mar 14, 2027',
    '2027-03-14',
    '2027-03-14 00:00:00',
    '14/03/2027 0:00',
  ]) {
    assert.equal(toIsoDate(typed), '2027-03-14');
  }
  assert.equal(toIsoDate('03/04/2027'), '2027-04-03');
});

test('a pasted code keeps its leading zero', () => {
  assert.equal(codeField.parse(' 048 213\n'), '048213');
});

test('every reader answers any text with a clean value or a sentence', () => {
  const pieces = fc.constantFrom(
    ...'0123456789,. -+/₹',
    'k',
    'lakh',
    ' pm',
    'x',
    'acre',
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
