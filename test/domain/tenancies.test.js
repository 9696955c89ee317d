import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, addDays, fromIst, istDate, later } from '#domain/basics/time.js';
import { lastDaysByNotice } from '#domain/tenancies/ending.js';
import { nextReminderAt, remindersDue } from '#domain/tenancies/reminders.js';
import {
  dayOfMonth,
  financialYearOf,
  periodsOf,
  scheduleOf,
  termEndOf,
} from '#domain/tenancies/schedule.js';

const SEEDED = { seed: 7, numRuns: 150 };

function tenancyOf(fields) {
  const terms = {
    rent: 31_000,
    termMonths: 11,
    maintenance: 0,
    steps: [],
    dueDay: dayOfMonth(fields.startDate),
    ...fields,
  };
  return { endDate: termEndOf(terms), ...terms };
}

const anyTenancy = fc
  .record({
    startDate: fc.nat(1460).map((days) => addDays('2027-01-01', days)),
    termMonths: fc.integer({ min: 1, max: 36 }),
    dueDay: fc.integer({ min: 1, max: 31 }),
    rent: fc.integer({ min: 1000, max: 10_000_000 }),
  })
  .map(tenancyOf);

/** Walks the calendar a day at a time, as a person would. */
function walkToDueDay(from, dueDay) {
  const isLastOfShortMonth = dayOfMonth(from) < dueDay && dayOfMonth(addDays(from, 1)) === 1;
  return dayOfMonth(from) === dueDay || isLastOfShortMonth
    ? from
    : walkToDueDay(addDays(from, 1), dueDay);
}

test('from every start day of a common and a leap year, periods join up and never drift', () => {
  for (let startDate = '2027-01-01'; startDate < '2029'; startDate = addDays(startDate, 1)) {
    const tenancy = tenancyOf({ startDate, termMonths: 14 });
    const periods = periodsOf(tenancy);
    assert.equal(new Set(periods.map(({ month }) => month)).size, 14);
    assert.equal(periods.at(-1).to, tenancy.endDate);
    periods.forEach(({ month, from, dueDate }, index) => {
      const daysInMonth = new Date(Date.UTC(...month.split('-').map(Number), 0)).getUTCDate();
      assert.equal(from, index === 0 ? startDate : addDays(periods[index - 1].to, 1));
      assert.equal(dayOfMonth(from), Math.min(dayOfMonth(startDate), daysInMonth));
      assert.equal(dueDate, from);
    });
  }
});

test('rent is due on the first due day on or after its period starts', () => {
  const agrees = (tenancy) =>
    periodsOf(tenancy).every(({ from, dueDate }) => dueDate === walkToDueDay(from, tenancy.dueDay));
  fc.assert(fc.property(anyTenancy, agrees), SEEDED);
});

test('however the clock jumps, no reminder repeats and none is for a month already past', () => {
  const jumps = fc.array(fc.integer({ min: HOUR, max: 40 * DAY }), { minLength: 5, maxLength: 15 });
  const property = fc.property(anyTenancy, fc.nat(200), jumps, (terms, daysLate, steps) => {
    let now = fromIst(addDays(terms.startDate, daysLate - 20), '12:00');
    const tenancy = { ...terms, createdAt: now };
    const sent = steps.flatMap((step) => {
      const remindAt = nextReminderAt(tenancy, now);
      now = later(now, step);
      return remindAt ? remindersDue({ ...tenancy, remindAt }, now) : [];
    });
    assert.equal(new Set(sent.map(({ kind, month }) => kind + month)).size, sent.length);
    const past = periodsOf(tenancy).filter(({ dueDate }) => dueDate < istDate(tenancy.createdAt));
    assert.ok(!sent.some(({ month }) => past.some((period) => period.month === month)));
  });
  fc.assert(property, { ...SEEDED, numRuns: 40 });
});

test('the last day follows from the notice period, the lock-in and the term', () => {
  const earliestLastDay = (...when) => lastDaysByNotice(...when).min;
  const tenancy = tenancyOf({ startDate: '2027-02-01', lockInMonths: 6, noticeMonths: 2 });
  assert.equal(earliestLastDay(tenancy, '2027-03-10'), '2027-07-31');
  assert.equal(earliestLastDay(tenancy, '2027-08-11'), '2027-10-10');
  assert.equal(earliestLastDay(tenancy, '2027-12-01'), '2027-12-31');
  assert.equal(earliestLastDay({ ...tenancy, noticeMonths: 0 }, '2027-08-11'), '2027-08-11');
  const lastMonths = scheduleOf({ ...tenancy, endDate: '2027-10-10' }).slice(7);
  assert.deepEqual(
    lastMonths.map(({ due }) => due),
    [31_000, 10_000, 0, 0],
  );
});

test('a financial year runs from April to March', () => {
  assert.deepEqual(
    ['2026-04', '2027-03-31', '2027-04-01'].map(financialYearOf),
    [2026, 2026, 2027],
  );
});
