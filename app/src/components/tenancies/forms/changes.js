import { formatRupees } from '#domain/basics/rupees.js';
import { formatMonth } from '#domain/basics/time.js';
import { CHANGE_SCHEMAS } from '#domain/tenancies/change-input.js';
import { changeablePeriodsOf, firstMonthAfterTerm } from '#domain/tenancies/changes.js';
import { lastDaysByAgreement } from '#domain/tenancies/ending.js';
import { MAX_TERM_MONTHS, termsOf } from '#domain/tenancies/input.js';
import { isKeptAlone } from '#domain/tenancies/parties.js';
import { formValuesOf } from '../../agreements/startingDetails';
import { PartyFields, PeriodFields, YearlyRiseField } from '../../agreements/TermFields';
import { AmountField, DateField, TextField } from '../../kit';
import { MonthField } from './fields';

const monthly = (name, Value, describeNow) => (tenancy, today) => {
  const months = changeablePeriodsOf(tenancy, today);
  const { month } = months.find(({ from }) => from > today) ?? months.at(-1);
  return {
    message: describeNow(tenancy.current[name]),
    defaults: { from: month, [name]: '' },
    fields: (control) => (
      <>
        <Value control={control} name={name} isRequired />
        <MonthField control={control} name="from" label="From" months={months} />
      </>
    ),
  };
};

const DETAILS = {
  rent: monthly(
    'rent',
    (props) => <AmountField label="Monthly rent" {...props} />,
    (rent) => `The rent is ${formatRupees(rent)} now.`,
  ),
  maintenance: monthly(
    'maintenance',
    (props) => <AmountField label="Maintenance a month" {...props} />,
    (amount) =>
      amount > 0
        ? `It is ${formatRupees(amount)} now.`
        : 'It falls due with each month’s rent, and goes on no HRA receipt.',
  ),
  due_day: monthly(
    'dueDay',
    (props) => (
      <TextField label="Rent due on day" inputMode="numeric" hint="From 1 to 31" {...props} />
    ),
    (day) => `Rent is due on day ${day} now.`,
  ),
  deposit: () => ({
    message: 'The book counts it as held by the landlord, so agree to it once it has been paid.',
    defaults: { amount: '' },
    fields: (control) => (
      <AmountField control={control} name="amount" label="Added to the deposit" isRequired />
    ),
  }),
  last_day: (tenancy, today) => ({
    message: 'It can be past, or inside the lock-in. A part month is charged by the day.',
    defaults: { lastDay: '' },
    fields: (control) => (
      <DateField
        control={control}
        name="lastDay"
        label="Last day"
        isRequired
        {...lastDaysByAgreement(tenancy, today)}
      />
    ),
  }),
  stay_on: (tenancy) => ({
    message: 'The same book goes on after the term, until either side gives notice.',
    defaults: { rent: '' },
    fields: (control) => (
      <AmountField
        control={control}
        name="rent"
        label={`New rent from ${formatMonth(firstMonthAfterTerm(tenancy))}, if any`}
      />
    ),
  }),
  call_off: () => ({
    message:
      'For a tenant who never moved in. No rent is owed, and anything paid joins the deposit’s statement.',
  }),
  correction: (tenancy) => ({
    message: 'For details that were wrong from the start. Every month is worked out again.',
    defaults: formValuesOf(termsOf(tenancy)),
    fields: (control) => (
      <>
        <PartyFields control={control} />
        <TextField control={control} name="address" label="Address" isRequired multiline />
        <AmountField control={control} name="rent" label="Rent at the start" isRequired />
        <YearlyRiseField control={control} />
        <AmountField control={control} name="deposit" label="Deposit" isRequired />
        <PeriodFields control={control} maxMonths={MAX_TERM_MONTHS} />
      </>
    ),
  }),
};

/** The form that proposes one kind of change or, in a book kept alone, makes it. */
export function changeForm(kind, tenancy, today) {
  const { id, version } = tenancy;
  const { message, defaults, fields } = DETAILS[kind](tenancy, today);
  const isAlone = isKeptAlone(tenancy);
  return {
    message,
    schema: CHANGE_SCHEMAS[kind],
    defaults: { kind, version, note: '', ...defaults },
    fields: (control) => (
      <>
        {fields?.(control)}
        {!isAlone && <TextField control={control} name="note" label="Message" />}
      </>
    ),
    submitTitle: isAlone ? 'Save change' : 'Send proposal',
    action: { id, path: 'changes', done: isAlone ? 'Changed' : 'Proposal sent' },
  };
}
