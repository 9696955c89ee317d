import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE, addDays, fromIst, istDate, later } from '#domain/basics/time.js';
import { SLOT_TIMES, firstOpenDay, slotProblem } from '#domain/bookings/slots.js';
import { emiTermsSchema, repaymentOf } from '#domain/loans/emi.js';
import { promisesLoan } from '#domain/loans/promises.js';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 5, numRuns: 300 });

const anyMinute = fc.nat(2_000_000).map((minutes) => later('2027-01-01T00:00Z', minutes * MINUTE));

test('a slot passes exactly when India’s clock shows 08:00 to 20:00 and it is 3 hours off', () => {
  const inIndia = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Asia/Kolkata',
    timeStyle: 'short',
  });
  holds(anyMinute, fc.integer({ min: -100, max: 1600 }), (now, minutesAhead) => {
    const slot = later(now, minutesAhead * MINUTE);
    const shown = inIndia.format(slot);
    const isBookable = minutesAhead >= 180 && shown >= '08:00' && shown <= '20:00';
    assert.equal(slotProblem(slot, now) === undefined, isBookable);
  });
});

test('the form opens on the first day that has a slot', () => {
  holds(anyMinute, (now) => {
    const hasSlot = (day) => SLOT_TIMES.some((time) => !slotProblem(fromIst(day, time), now));
    const day = firstOpenDay(now);
    assert.deepEqual([hasSlot(addDays(day, -1)), hasSlot(day)], [false, true]);
  });
});

test('the last slot is at 20:00 on the ninetieth day', () => {
  holds(anyMinute, (now) => {
    const isOpen = (days, time) => !slotProblem(fromIst(addDays(istDate(now), days), time), now);
    assert.deepEqual([isOpen(90, '20:00'), isOpen(91, '08:00')], [true, false]);
  });
});

test('the EMI is the nearest rupee to the instalment that clears the loan', () => {
  assert.equal(repaymentOf({ amount: 50_00_000, rate: 9, years: 20 }).emi, 44_986);
  const anyLoan = fc.record({
    amount: fc.integer({ min: 10_000, max: 1e9 }),
    rate: fc.nat(4000).map((hundredths) => hundredths / 100),
    years: fc.integer({ min: 1, max: 30 }),
  });
  holds(anyLoan, (loan) => {
    const leftAfterPaying = (instalment) =>
      Array.from({ length: loan.years * 12 }).reduce(
        (owed) => owed * (1 + loan.rate / 1200) - instalment,
        loan.amount,
      );
    const { emi, interest } = repaymentOf(loan);
    assert.ok(leftAfterPaying(emi - 0.51) > 0 && leftAfterPaying(emi + 0.51) < 0);
    assert.ok(interest >= 0);
  });
});

test('a rate is read as people type it', () => {
  const read = (rate) => emiTermsSchema.shape.rate.safeParse(rate).data;
  assert.deepEqual(['8.75', ' 8.75 % ', '8.75% p.a.', '८.७५'].map(read), Array(4).fill(8.75));
  assert.deepEqual(['', '8,75', '-1', '875', '1e1'].map(read), Array(5).fill(undefined));
});

const PROMISES = [
  'Loan sanctioned',
  'APPROVED!',
  'You are pre-approved',
  'Preapproved for 20 lakh',
  'We are happy to approve your loan',
  'The sanction letter has been issued',
  'Approval received',
  'Your loan is confirmed',
  'No problem loan approved',
  'Not declined but approved',
  '40 lakh was not approved but 30 lakh is sanctioned',
  'Loan pass ho gaya',
  'Loan sanction ho gaya',
  'In-principle approval of 50 lakh',
  'The loan got approval',
  'The bank will sanction 50 lakh',
  'It is not only approved but ready',
  'लोन मंज़ूर हो गया',
];
const HONEST_NOTES = [
  'Not approved',
  'The loan has not yet been sanctioned',
  'It wasn’t approved',
  "It can't be granted",
  'We are unable to approve this amount',
  'Neither approved nor sanctioned',
  'No loan has been sanctioned',
  'It is yet to be approved',
  'If the loan is approved, we will call',
  'Approval takes a week',
  'The layout is unapproved',
  'The colony is un-approved',
  'The project is not RERA approved',
  'The property is not bank approved',
  'The lender refused to approve the loan',
  'It is not currently approved',
  'They have not as yet given approval',
  'The builder is not on our approved list',
  'लोन मंजूर नहीं हुआ',
];

test('a note promises a loan exactly when one of its sentences does', () => {
  assert.deepEqual([...PROMISES, ...HONEST_NOTES].filter(promisesLoan), PROMISES);
  holds(fc.shuffledSubarray([...PROMISES, ...HONEST_NOTES], { maxLength: 4 }), (sentences) => {
    assert.equal(
      promisesLoan(sentences.join('. ')),
      sentences.some((one) => PROMISES.includes(one)),
    );
  });
});
