import { addDays, fromIst, istDate, istTime } from '#domain/basics/time.js';
import { VISIT_DAYS_AHEAD, visitFormSchema } from '#domain/enquiries/visits.js';
import { serverNow } from '../../services/serverClock';
import { useSheetForm, Button, DateField, SelectField } from '../kit';
import { TIME_LABELS } from './timeLabels';

const schema = visitFormSchema(serverNow);

/** Starts from the thread's own visit if that is still ahead, or else from tomorrow morning. */
export function VisitForm({ visit, onSubmit }) {
  const today = istDate(serverNow());
  const isAhead = visit && new Date(visit.startsAt) > serverNow();
  const start = isAhead ? visit.startsAt : fromIst(addDays(today, 1), '11:00');
  const { control, submit, isSubmitting } = useSheetForm(schema, {
    day: istDate(start),
    time: istTime(start) in TIME_LABELS ? istTime(start) : '',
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
      <SelectField control={control} name="time" label="Time" isRequired options={TIME_LABELS} />
      <Button title="Propose this time" writes isBusy={isSubmitting} onPress={submit(onSubmit)} />
    </>
  );
}
