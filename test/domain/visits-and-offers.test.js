import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { calendarFile } from '#domain/basics/calendar-file.js';
import { MINUTE, fromIst, later } from '#domain/basics/time.js';
import { doubtsAbout, takesToken } from '#domain/enquiries/offers.js';
import { hasLapsed, isWorthReminding, nextDueAt } from '#domain/enquiries/visit-timetable.js';

const check = (property) => fc.assert(property, { seed: 13 });
const minutes = fc.integer({ min: 1, max: 4000 }).map((count) => count * MINUTE);
const MIDNIGHT = fromIst('2027-01-10');

test('whenever a visit is confirmed, it has at most two reminders, all of use, and then lapses', () => {
  check(
    fc.property(minutes, minutes, (sinceMidnight, notice) => {
      let now = later(MIDNIGHT, sinceMidnight);
      const visit = { status: 'confirmed', startsAt: later(now, notice) };
      for (let step = 0; step < 3 && !hasLapsed(visit, now); step += 1) {
        assert.ok(nextDueAt(visit, now) > now);
        now = nextDueAt(visit, now);
        assert.notEqual(isWorthReminding(visit, now), hasLapsed(visit, now));
      }
      assert.ok(hasLapsed(visit, now));
    }),
  );
});

test('any title stays one value of a calendar file, in lines that calendars can read', () => {
  const unit = fc.constantFrom('a', ' ', ',', ';', '\\', 'n', '\n', 'घर', '🏠', 'END:VEVENT');
  check(
    fc.property(fc.string({ unit, maxLength: 120, size: 'max' }), (title) => {
      const event = {
        id: '1',
        title,
        location: '',
        notes: '',
        startDate: MIDNIGHT,
        endDate: MIDNIGHT,
      };
      const file = calendarFile(event, MIDNIGHT);
      for (const line of file.split('\r\n')) assert.ok(Buffer.byteLength(line) <= 75);
      const lines = file.replaceAll('\r\n ', '').split(/\r?\n/);
      const summary = lines.find((line) => line.startsWith('SUMMARY:'));
      const read = summary.replace(/\\(.)/g, (escape, letter) => (letter === 'n' ? '\n' : letter));
      assert.equal(read, `SUMMARY:${title}`);
      assert.ok(lines.includes('DTSTART:20270109T183000Z'));
    }),
  );
});

test('an offer with a nought too many or too few is doubted, and haggling is not', () => {
  const flat = { purpose: 'rent', price: 30_000, deposit: 90_000 };
  const house = { purpose: 'sale', price: 90_00_000 };
  for (const [listing, terms, doubt] of [
    [flat, { price: 26_000, deposit: 2_60_000 }, /^$/],
    [flat, { price: 2_800, deposit: null }, /less than half of the listed ₹30,000/],
    [flat, { price: 2_80_000 }, /more than twice/],
    [flat, { price: 28_000, deposit: 9_00_000 }, /12 months/],
    [house, { price: 85_00_000, deposit: 2_00_000 }, /^$/],
    [house, { price: 85_00_000, deposit: 20_00_000 }, /a fifth/],
  ]) {
    assert.match(doubtsAbout(terms, listing).join(' '), doubt);
  }
});

test('a closed listing takes a token only from an accepted seeker, and only if it was let or sold', () => {
  const closedAs = (closedReason) => ({ status: 'closed', closedReason });
  assert.ok(takesToken(closedAs('rented'), true));
  assert.ok(!takesToken(closedAs('rented'), false));
  assert.ok(!takesToken(closedAs('taken_down'), true));
});
