import { useState } from 'react';
import { View } from 'react-native';
import { formatDate, istDate, istTime } from '#domain/basics/time.js';
import { SLOTS, WEEKDAYS, weekdayOf } from '#domain/enquiries/visit-hours.js';
import { useBookSlotMutation, useVisitSlotsQuery } from '../../redux/api/visitHoursApi';
import { withToast } from '../../services/toasts';
import { Button, Chips, Field, Notice, PendingPart } from '../kit';
import { VisitForm } from './VisitForm';

const dayName = (date) => `${WEEKDAYS[weekdayOf(date)]} ${formatDate(date).replace(/ \d+$/, '')}`;

const labelled = (keys, labelOf) => Object.fromEntries(keys.map((key) => [key, labelOf(key)]));

function Choices({ listingId, slots, onBooked }) {
  const [bookSlot, { isLoading }] = useBookSlotMutation();
  const [picked, setPicked] = useState({});
  // What was picked may be taken while the sheet is open.
  const days = [...new Set(slots.map(istDate))];
  const day = days.includes(picked.day) ? picked.day : days[0];
  const times = slots.filter((slot) => istDate(slot) === day);
  const startsAt = times.find((slot) => slot === picked.startsAt);

  async function book() {
    const visit = await withToast(bookSlot({ listingId, startsAt }), 'Visit booked');
    if (visit) onBooked(visit);
  }

  return (
    <>
      <View className="-mx-4">
        <Chips
          scrolls
          label="Day"
          options={labelled(days, dayName)}
          value={day}
          onChange={(date) => setPicked({ day: date })}
        />
      </View>
      <Field label="Time (IST)">
        <Chips
          label="Time"
          options={labelled(times, istTime)}
          value={startsAt}
          onChange={(slot) => setPicked({ day, startsAt: slot })}
        />
      </Field>
      <Button
        title={startsAt ? `Book ${dayName(day)}, ${istTime(startsAt)}` : 'Choose a time'}
        writes
        disabled={!startsAt}
        isBusy={isLoading}
        onPress={book}
      />
    </>
  );
}

/**
 * For a sheet: a listing's free slots, or the form for another time. Booking a slot moves any
 * `visit` that the seeker has there.
 */
export function SlotPicker({ listingId, visit, onBooked, onPropose }) {
  const [isProposing, setIsProposing] = useState(false);
  const query = useVisitSlotsQuery(listingId);
  const slots = query.currentData?.slots;
  if (isProposing) return <VisitForm visit={visit} onSubmit={onPropose} />;
  return (
    <>
      {!slots && <PendingPart name="The free times" query={query} />}
      {slots?.length === 0 && (
        <Notice icon="calendar">{`No time is free in the next ${SLOTS.daysAhead} days.`}</Notice>
      )}
      {slots?.length > 0 && <Choices {...{ listingId, slots, onBooked }} />}
      <Button kind="quiet" title="Propose another time" onPress={() => setIsProposing(true)} />
    </>
  );
}
