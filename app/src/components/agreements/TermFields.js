import { useWatch } from 'react-hook-form';
import { MAX_TERM_MONTHS, agreementDetailsSchema, monthsField } from '#domain/agreements/input.js';
import { lastDayOfTerm } from '#domain/basics/months.js';
import { formatDate } from '#domain/basics/time.js';
import { AmountField, DateField, DepositField, FieldPair, FieldSection, TextField } from '../kit';

const NameField = (props) => (
  <TextField isRequired autoCapitalize="words" autoCorrect={false} {...props} />
);

const MonthsField = (props) => (
  <TextField isRequired inputMode="numeric" selectTextOnFocus {...props} />
);

export const useCleanValue = (control, name) =>
  agreementDetailsSchema.shape[name].safeParse(useWatch({ control, name })).data;

export function PartyFields({ control }) {
  return (
    <>
      <NameField control={control} name="landlordName" label="Landlord’s full name" />
      <NameField
        control={control}
        name="tenantName"
        label="Tenant’s full name"
        hint="Write both names as they are on an ID card"
      />
    </>
  );
}

export const YearlyRiseField = ({ control }) => (
  <TextField
    control={control}
    name="yearlyRise"
    label="Yearly rise (%)"
    inputMode="decimal"
    hint="The rent goes up by this much after every 12 months"
  />
);

export function MoneySection({ control }) {
  return (
    <FieldSection title="Money">
      <AmountField control={control} name="rent" label="Monthly rent" isRequired />
      <DepositField control={control} name="deposit" rentName="rent" label="Deposit" isRequired />
    </FieldSection>
  );
}

export function PeriodFields({ control, startRange, maxMonths = MAX_TERM_MONTHS }) {
  const startDate = useCleanValue(control, 'startDate');
  const termMonths = monthsField(1, maxMonths).safeParse(
    useWatch({ control, name: 'termMonths' }),
  ).data;
  const hint =
    startDate && termMonths
      ? `Ends on ${formatDate(lastDayOfTerm(startDate, termMonths))}`
      : `From 1 to ${maxMonths}`;
  return (
    <>
      <DateField control={control} name="startDate" label="Start date" isRequired {...startRange} />
      <MonthsField control={control} name="termMonths" label="Term (months)" hint={hint} />
      <FieldPair>
        <MonthsField
          control={control}
          name="lockInMonths"
          label="Lock-in (months)"
          hint="Shortest stay"
        />
        <MonthsField
          control={control}
          name="noticeMonths"
          label="Notice (months)"
          hint="To end it early"
        />
      </FieldPair>
    </>
  );
}
