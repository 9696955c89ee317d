import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths as referenceAddMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import fc from 'fast-check';
import { addMonths, lastDayOfTerm } from '#domain/basics/months.js';
import { addDays } from '#domain/basics/time.js';

const anyDay = fc.nat(40_000).map((days) => addDays('1990-01-01', days));

test('a short month is not carried into the months after it', () => {
  assert.deepEqual(
    [1, 2, 3, 13].map((months) => addMonths('2027-01-31', months)),
    ['2027-02-28', '2027-03-31', '2027-04-30', '2028-02-29'],
  );
});

test('adding months agrees with date-fns', () => {
  const agrees = (day, months) =>
    addMonths(day, months) ===
    lightFormat(referenceAddMonths(new Date(`${day}T12:00`), months), 'yyyy-MM-dd');
  fc.assert(fc.property(anyDay, fc.integer({ min: -60, max: 60 }), agrees), {
    seed: 1,
    numRuns: 2000,
  });
});

test('a term ends on the eve of its anniversary, or with a month too short to have one', () => {
  assert.equal(lastDayOfTerm('2027-02-01', 11), '2027-12-31');
  assert.equal(lastDayOfTerm('2027-01-28', 1), '2027-02-27');
  assert.equal(lastDayOfTerm('2027-01-31', 1), '2027-02-28');
  assert.equal(lastDayOfTerm('2028-02-29', 12), '2029-02-28');
});
