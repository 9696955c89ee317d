import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { formatInstant, fromIst, istDate } from '#domain/basics/time.js';
import { SLOT_TIMES, firstOpenDay, lastOpenDay, slotProblem } from '#domain/bookings/slots.js';
import { date } from '#domain/input/fields.js';
import { useNow } from '../../hooks/useNow';
import { Chip, Field } from '../kit';
import { DateInput } from '../kit/DateInput';

const slotAt = (day, time) =>
  time && date.safeParse(day).success ? fromIst(day, time).toISOString() : '';

/** A form's `slotStart`, picked as a day and a time in India wherever the phone is. */
export const SlotField = memo(function SlotField({ control }) {
  const { field, fieldState } = useController({ control, name: 'slotStart' });
  const now = useNow();
  const [{ day, time }, setPicked] = useState({ day: firstOpenDay(now) });
  const problemWith = (slot) => slot && slotProblem(slot, now);

  function pick(change) {
    const picked = { day, time, ...change };
    setPicked(picked);
    field.onChange(slotAt(picked.day, picked.time));
  }

  const dayProblem = fieldState.invalid && date.safeParse(day).error?.issues[0].message;
  return (
    <>
      <Field isRequired label="Preferred date" error={dayProblem}>
        <DateInput
          label="Preferred date"
          min={istDate(now)}
          max={lastOpenDay(now)}
          value={day}
          isInvalid={Boolean(dayProblem)}
          onChange={(picked) => pick({ day: picked })}
        />
      </Field>
      <Field
        isRequired
        label="Time slot"
        hint={field.value ? formatInstant(field.value) : 'Times are in IST'}
        error={!dayProblem && (fieldState.error?.message ?? problemWith(field.value))}
      >
        <View role="radiogroup" aria-label="Time slot" className="flex-row flex-wrap gap-x-2">
          {SLOT_TIMES.map((start) => (
            <Chip
              key={start}
              title={start}
              role="radio"
              aria-checked={start === time}
              isSelected={start === time}
              isMuted={Boolean(problemWith(slotAt(day, start)))}
              className="min-w-[82px] justify-center"
              onPress={() => pick({ time: start })}
            />
          ))}
        </View>
      </Field>
    </>
  );
});
