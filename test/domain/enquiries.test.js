import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, fromIst, istDate, istTime } from '#domain/basics/time.js';
import { joinMessages } from '#domain/enquiries/messages.js';
import { VISIT_TIMES, visitFormSchema } from '#domain/enquiries/visits.js';
import { problemsByField } from '#domain/input/fields.js';

const check = (property) => fc.assert(property, { seed: 11 });

test('joining two stretches of a thread gives its newest unbroken run', () => {
  const numbers = fc.array(fc.integer({ min: 1, max: 12 }));
  const asMessages = (list) => list.map((number) => ({ number }));
  check(
    fc.property(numbers, numbers, (some, others) => {
      const known = [...some, ...others];
      const run = [];
      for (let number = Math.max(...known); known.includes(number); number -= 1)
        run.unshift(number);
      assert.deepEqual(joinMessages(asMessages(some), asMessages(others)), asMessages(run));
    }),
  );
});

test("a visit's day and time are India's, and a refusal points at the field to change", () => {
  const today = '2027-02-01';
  const schema = visitFormSchema(() => fromIst(today, '12:00'));
  check(
    fc.property(
      fc.constantFrom(-1, 0, 1, 60, 61),
      fc.constantFrom(...VISIT_TIMES),
      (days, time) => {
        const day = addDays(today, days);
        const { data, error } = schema.safeParse({ day, time });
        const atFault =
          days < 0 || days > 60 ? ['day'] : days === 0 && time <= '12:00' ? ['time'] : [];
        assert.deepEqual(Object.keys(problemsByField(error?.issues ?? [])), atFault);
        if (data) assert.deepEqual([istDate(data.startsAt), istTime(data.startsAt)], [day, time]);
      },
    ),
  );
});
