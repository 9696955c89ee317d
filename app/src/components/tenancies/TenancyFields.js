import { ROLES } from '#domain/tenancies/parties.js';
import { MoneySection, PartyFields, PeriodFields } from '../agreements/TermFields';
import { ChipsField, FieldSection, TextField } from '../kit';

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
        <PeriodFields control={control} />
        <TextField
          control={control}
          name="dueDay"
          label="Rent due on day"
          inputMode="numeric"
          hint="From 1 to 31. Left empty, it is the start date’s day."
        />
      </FieldSection>
    </>
  );
}
