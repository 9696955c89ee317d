import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, fromIst, istDate, istTime, later } from '#domain/basics/time.js';
import {
  USUAL_PERIODS,
  clash,
  slotsIn,
  visitHoursSchema,
  weekdayOf,
} from '#domain/enquiries/visit-hours.js';
import { inWaitingOrder } from '#domain/home/waiting.js';

const SATURDAY = '2027-01-16';
const said = (slots) => slots.map((slot) => `${istDate(slot)} ${istTime(slot)}`);

test('slots are the half hours of each period, from two hours ahead and for 14 days', () => {
  const periods = [
    { days: ['sat'], from: '10:00', to: '11:30' },
    { days: ['sat'], from: '11:00', to: '12:00' },
  ];
  assert.deepEqual(said(slotsIn(periods, fromIst(SATURDAY, '09:00'))), [
    '2027-01-16 11:00',
    '2027-01-16 11:30',
    '2027-01-23 10:00',
    '2027-01-23 10:30',
    '2027-01-23 11:00',
    '2027-01-23 11:30',
  ]);
});

test('at any moment of a week, the slots are just those that a clock in India would give', () => {
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Asia/Kolkata',
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  for (let step = 0; step < 40; step++) {
    const now = later(fromIst('2027-12-27'), step * 257 * MINUTE);
    const halfHours = Array.from({ length: 14 * 48 }, (_, index) =>
      later(fromIst(istDate(now)), index * 30 * MINUTE),
    );
    const expected = halfHours.filter((slot) => {
      const [day, time] = clock.format(slot).toLowerCase().split(/,? /);
      const isWithin = ({ days, from, to }) => days.includes(day) && from <= time && time < to;
      return slot - now >= 2 * HOUR && USUAL_PERIODS.some(isWithin);
    });
    assert.deepEqual(slotsIn(USUAL_PERIODS, now), expected);
  }
  assert.equal(weekdayOf(SATURDAY), 'sat');
});

test('visits at one listing may follow straight on, and elsewhere need an hour', () => {
  const visit = (listingId, time) => ({ listingId, startsAt: fromIst(SATURDAY, time) });
  const clashes = (...other) => clash(visit('flat', '11:00'), visit(...other));
  assert.deepEqual(
    [
      clashes('flat', '11:15'),
      clashes('flat', '10:30'),
      clashes('shop', '10:30'),
      clashes('shop', '12:00'),
    ],
    [true, false, true, false],
  );
});

test('hours are refused with their cause, and their days are put in order', () => {
  const read = (period) =>
    visitHoursSchema.safeParse({ periods: [{ ...USUAL_PERIODS[0], ...period }] });
  assert.deepEqual(read({ days: ['sun', 'mon', 'sun'] }).data.periods[0].days, ['mon', 'sun']);
  for (const [period, cause] of [
    [{ days: [] }, /at least one day/],
    [{ days: ['sunday'] }, /days of the week/],
    [{ days: 'sun' }, /at least one day/],
    [{ days: null }, /at least one day/],
    [{ from: '13:00' }, /must follow the start/],
    [{ to: '23:15' }, /half hour from 07:00/],
  ]) {
    assert.match(read(period).error.issues[0].message, cause);
  }
});

test('Home puts a visit by tomorrow before any answer owed, and a later one after', () => {
  const now = fromIst(SATURDAY, '23:00');
  const items = [
    { kind: 'rent_due' },
    { kind: 'visit', startsAt: later(now, DAY + 8 * HOUR) },
    { kind: 'from_a_newer_server' },
    { kind: 'proposal' },
    { kind: 'visit', startsAt: later(now, 12 * HOUR) },
    { kind: 'account_change' },
  ];
  const order = inWaitingOrder(items, now).map((item) => items.indexOf(item));
  assert.deepEqual(order, [5, 4, 3, 1, 0]);
});
