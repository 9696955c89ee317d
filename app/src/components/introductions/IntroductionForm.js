import { useController } from 'react-hook-form';
import * as z from 'zod';
import { formatPhone } from '#domain/accounts/accounts.js';
import { addDays, formatDate, istDate } from '#domain/basics/time.js';
import {
  HOUSEHOLDS,
  MOVE_IN_DAYS_AHEAD,
  savedIntroductionSchema,
} from '#domain/enquiries/introductions.js';
import { useUser } from '../../hooks/useUser';
import { serverNow } from '../../services/serverClock';
import { Button, CheckboxField, Chips, DateField, Field, TextField, useSheetForm } from '../kit';

const PETS = { true: 'I have pets', false: 'No pets' };

const schema = savedIntroductionSchema.extend({
  hasPets: z.string().transform((chosen) => (chosen ? chosen === 'true' : null)),
});

/** A second press on the chosen chip takes the answer back. */
function OptionalChoice({ control, name, label, options }) {
  const { field, fieldState } = useController({ control, name });
  const choose = (key) => field.onChange(key === field.value ? '' : key);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Chips {...{ label, options }} value={field.value} onChange={choose} />
    </Field>
  );
}

/** @param {{ start: object, submitTitle: string, onSubmit: (values: object) => Promise<unknown> }} props */
export function IntroductionForm({ start, submitTitle, onSubmit }) {
  const { phoneE164 } = useUser();
  const today = istDate(serverNow());
  const hasLapsed = Boolean(start.moveIn) && start.moveIn < today;
  const { control, submit, isSubmitting } = useSheetForm(schema, {
    household: start.household ?? '',
    work: start.work ?? '',
    hasPets: String(start.hasPets ?? ''),
    moveIn: (!hasLapsed && start.moveIn) || '',
    sharesPhone: start.sharesPhone ?? false,
    isAutomatic: start.isAutomatic ?? true,
  });
  return (
    <>
      <OptionalChoice control={control} name="household" label="Household" options={HOUSEHOLDS} />
      <TextField
        control={control}
        name="work"
        label="Work"
        placeholder="Nurse at a city hospital"
      />
      <OptionalChoice control={control} name="hasPets" label="Pets" options={PETS} />
      <DateField
        control={control}
        name="moveIn"
        label="Moving date"
        hint={hasLapsed && `${formatDate(start.moveIn)} has passed, so we no longer send it.`}
        min={today}
        max={addDays(today, MOVE_IN_DAYS_AHEAD)}
      />
      <CheckboxField
        control={control}
        name="sharesPhone"
        label={`Include my number, ${formatPhone(phoneE164)}`}
        hint={start.sharesPhone && 'Untick this to hide it from every owner who has it.'}
      />
      <CheckboxField control={control} name="isAutomatic" label="Send it with each new enquiry" />
      <Button title={submitTitle} writes isBusy={isSubmitting} onPress={submit(onSubmit)} />
    </>
  );
}
