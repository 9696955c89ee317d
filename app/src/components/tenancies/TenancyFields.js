import { useFormState } from 'react-hook-form';
import { MAX_TERM_MONTHS } from '#domain/tenancies/input.js';
import { ROLES } from '#domain/tenancies/parties.js';
import { MoneySection, PartyFields, PeriodFields, YearlyRiseField } from '../agreements/TermFields';
import { AmountField, CheckboxField, ChipsField, FieldSection, Fold, TextField } from '../kit';

export const PanField = ({ control }) => (
  <TextField
    control={control}
    name="landlordPan"
    label="Landlord’s PAN"
    autoCapitalize="characters"
    autoCorrect={false}
    hint="Employers usually ask for it once a year’s rent passes ₹1,00,000"
  />
);

function MoreTerms({ control }) {
  const { errors } = useFormState({ control, name: ['yearlyRise', 'maintenance'] });
  return (
    <Fold
      title="More terms"
      detail="Yearly rise, maintenance, a first part month"
      isHeldOpen={Boolean(errors.yearlyRise || errors.maintenance)}
    >
      <YearlyRiseField control={control} />
      <AmountField control={control} name="maintenance" label="Maintenance a month" />
      <CheckboxField
        control={control}
        name="isFirstMonthByDay"
        label="Charge the first part month by the day"
        hint="Rent then goes by calendar month, and is due on the 1st unless you give another day."
      />
    </Fold>
  );
}

export function TenancyFields({ control }) {
  const required = { control, isRequired: true };
  return (
    <>
      <ChipsField {...required} name="role" label="You are the" options={ROLES} />
      <FieldSection title="Who and where">
        <PartyFields control={control} />
        <TextField {...required} name="address" label="Address" multiline />
        <PanField control={control} />
      </FieldSection>
      <MoneySection control={control} />
      <FieldSection title="Terms">
        <PeriodFields control={control} maxMonths={MAX_TERM_MONTHS} />
        <TextField
          control={control}
          name="dueDay"
          label="Rent due on day"
          inputMode="numeric"
          hint="From 1 to 31. Left empty, it is the start date’s day."
        />
        <MoreTerms control={control} />
      </FieldSection>
    </>
  );
}
