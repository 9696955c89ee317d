import { addDays, fromIst, istDate, istTime } from '#domain/basics/time.js';
import { VISIT_DAYS_AHEAD, VISIT_TIMES, visitFormSchema } from '#domain/enquiries/visits.js';
import { serverNow } from '../../services/serverClock';
import { useSheetForm, Button, DateField, SelectField } from '../kit';

const schema = visitFormSchema(serverNow);
const TIMES = Object.fromEntries(VISIT_TIMES.map((time) => [time, `${time} IST`]));

/** Starts from the thread's own visit if that is still ahead, or else from tomorrow morning. */
export function VisitForm({ enquiry: { visit }, onSubmit }) {
  const today = istDate(serverNow());
  const isAhead = visit && new Date(visit.startsAt) > serverNow();
  const start = isAhead ? visit.startsAt : fromIst(addDays(today, 1), '11:00');
  const { control, submit, isSubmitting } = useSheetForm(schema, {
    day: istDate(start),
    time: istTime(start) in TIMES ? istTime(start) : '',
  });
  return (
    <>
      <DateField
        control={control}
        name="day"
        label="Day"
        isRequired
        min={today}
        max={addDays(today, VISIT_DAYS_AHEAD)}
      />
      <SelectField control={control} name="time" label="Time" isRequired options={TIMES} />
      <Button title="Propose this time" writes isBusy={isSubmitting} onPress={submit(onSubmit)} />
    </>
  );
}
