import { addDays, istDate } from '#domain/basics/time.js';
import { VISIT_DAYS_AHEAD, VISIT_TIMES, visitFormSchema } from '#domain/enquiries/visits.js';
import { serverNow } from '../../services/serverClock';
import { useSheetForm, Button, DateField, SelectField } from '../kit';

const schema = visitFormSchema(serverNow);
const TIMES = Object.fromEntries(VISIT_TIMES.map((time) => [time, `${time} IST`]));

export function VisitForm({ onSubmit }) {
  const today = istDate(serverNow());
  const { control, submit, isSubmitting } = useSheetForm(schema, {
    day: addDays(today, 1),
    time: '11:00',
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
