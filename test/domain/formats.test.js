import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatRupees, formatRupeesShort, rupeesInWords } from '#domain/basics/rupees.js';
import { formatInstant, fromIst, istDate, istTime, nextIstMidnight } from '#domain/basics/time.js';
import { readAmount } from '#domain/input/amounts.js';

fc.configureGlobal({ seed: 1, numRuns: 1000 });

test('exact figures match Indian grouping, and short ones stay within half a percent', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (amount) => {
      assert.equal(formatRupees(amount), `₹${amount.toLocaleString('en-IN')}`);
      assert.ok(Math.abs(readAmount(formatRupeesShort(amount)).value - amount) <= amount / 200);
    }),
  );
});

test('a card never shows a hundred lakh', () => {
  assert.deepEqual([99_999, 85_00_000, 99_99_999, 1_25_00_000].map(formatRupeesShort), [
    '₹99,999',
    '₹85 L',
    '₹1 Cr',
    '₹1.25 Cr',
  ]);
});

test('amounts in words use lakh and crore', () => {
  assert.equal(rupeesInWords(20_300), 'Twenty thousand three hundred rupees');
  assert.equal(
    rupeesInWords(1_21_05_013),
    'One crore twenty-one lakh five thousand thirteen rupees',
  );
  assert.equal(rupeesInWords(1), 'One rupee');
});

test('just after midnight in India it is already the next day', () => {
  assert.equal(formatInstant('2027-01-31T19:00:00Z'), '1 Feb 2027, 00:30 IST');
  assert.equal(nextIstMidnight('2027-01-31T19:00:00Z').toISOString(), '2027-02-01T18:30:00.000Z');
  assert.equal(fromIst('2027-02-01', '14:00').toISOString(), '2027-02-01T08:30:00.000Z');
});

test("the fixed offset agrees with the time zone database's Asia/Kolkata", () => {
  const kolkata = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Kolkata',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), (time) => {
      assert.equal(`${istDate(time)} ${istTime(time)}`, kolkata.format(time));
    }),
  );
});
