import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { OWN_FIELDS, changedFields, needsReverification } from '#domain/listings/changes.js';

// Each field's value before and after an edit, and whether staff must see that edit.
const EDITS = {
  purpose: ['rent', 'sale', true],
  type: ['apartment', 'house', true],
  cityId: ['noida', 'gurgaon', true],
  locality: ['Sector 50', 'Sector 51', true],
  address: ['1 Main Road', '2 Main Road', true],
  lat: [28.5, 28.50001, true],
  lng: [77.3, 77.30001, true],
  title: ['Flat', 'Sunny flat', false],
  description: ['Quiet', null, false],
  price: [30_000, 30_001, true],
  deposit: [null, 0, false],
  maintenance: [0, 1500, true],
  areaSqft: [1000, 1100, false],
  rooms: [2, 3, true],
  bathrooms: [null, 2, false],
  furnishing: ['semi', 'full', false],
  availableFrom: [null, '2027-02-01', false],
  amenities: [['lift', 'gym'], ['lift'], false],
  gender: ['women', 'anyone', false],
  sharing: [2, 3, true],
  bedsFree: [2, 0, false],
  hasOwnBathroom: [null, true, false],
  isStudio: [true, null, true],
  balconies: [1, 2, false],
  lengthFt: [40, 40.5, false],
  widthFt: [null, 30, false],
  areaKind: ['super', 'carpet', true],
  floor: [0, 1, false],
  totalFloors: [4, 5, false],
  society: [null, 'Sample Greens', true],
  builtYear: [2010, 2012, false],
  facing: ['east', 'north', false],
  roadWidthFt: [30, 40, false],
  isCorner: [false, true, false],
  approvedBy: [null, 'BDA', true],
  frontageFt: [12, 14, false],
  seats: [10, 12, false],
  hasWashroom: [true, false, false],
  powerKw: [5, 7.5, false],
  meals: [['dinner'], [], false],
  gateTime: ['22:00', '23:00', false],
  welcomes: [[], ['families'], false],
  minMonths: [6, 11, false],
  possession: ['under_construction', 'ready', true],
  ownership: ['leasehold', 'freehold', true],
  reraId: [null, 'P52100012345', true],
  photos: [['a', 'b', 'c'], ['b', 'a', 'c'], true],
};

const valuesOf = (names, side) =>
  Object.fromEntries(names.map((name) => [name, EDITS[name][side]]));
const before = valuesOf(OWN_FIELDS, 0);

test('any mix of edits is found exactly, and goes to staff if one of them must', () => {
  fc.assert(
    fc.property(fc.subarray(OWN_FIELDS), (names) => {
      const changes = valuesOf(names, 1);
      for (const after of [changes, { ...before, ...changes }]) {
        assert.deepEqual(changedFields(before, after), names);
        assert.equal(
          needsReverification(before, after),
          names.some((name) => EDITS[name][2]),
        );
      }
    }),
    { seed: 2 },
  );
});

test('another spelling, another order of amenities and a field left out change nothing', () => {
  const after = { locality: 'sec-50', amenities: ['gym', 'lift'], price: undefined };
  assert.deepEqual(changedFields(before, after), []);
});

test('a higher charge, other bedrooms or an area over a tenth away goes back to staff', () => {
  const vouched = { ...before, deposit: 125_000, maintenance: 2500, rooms: 2, areaSqft: 1050 };
  const goesBack = (name, ...values) =>
    values.map((value) => needsReverification(vouched, { ...vouched, [name]: value }));
  assert.deepEqual(goesBack('deposit', 900_000, 125_001), [true, true]);
  assert.deepEqual(goesBack('deposit', 124_999, 0, null), [false, false, false]);
  assert.deepEqual(goesBack('maintenance', 25_000, 2000), [true, false]);
  assert.deepEqual(goesBack('rooms', 4, 1), [true, true]);
  assert.deepEqual(goesBack('areaSqft', 2400, 1156, 944), [true, true, true]);
  assert.deepEqual(goesBack('areaSqft', 1155, 945), [false, false]);
});

test('a charge that staff never saw is a higher one', () => {
  assert.equal(needsReverification({ ...before, deposit: null }, { deposit: 50_000 }), true);
});

test('withdrawing a claim, respelling a society or first saying who shares needs no staff', () => {
  const claims = { society: 'Sample Greens', reraId: 'P52100012345', ownership: 'freehold' };
  const vouched = { ...before, ...claims, sharing: null, possession: null };
  const edits = [
    { society: null, reraId: null, ownership: null },
    { society: 'The Sample Green CHS' },
    { sharing: 2, possession: 'ready' },
  ];
  for (const edit of edits) assert.equal(needsReverification(vouched, edit), false);
});
