import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_TERM_MONTHS, agreementDetailsSchema } from '#domain/agreements/input.js';
import { USES, registrationNote } from '#domain/agreements/rules.js';
import { CITY_NAMES } from '#domain/cities.js';
import { lastDayOfTerm } from '#domain/months.js';
import { formatDate } from '#domain/time.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  AmountField,
  Body,
  Button,
  ChipsField,
  DateField,
  FieldError,
  Notice,
  Section,
  SelectField,
  TextField,
} from '../kit';

const MonthsField = (props) => (
  <TextField isRequired inputMode="numeric" selectTextOnFocus {...props} />
);

const useCleanValue = (control, name) =>
  agreementDetailsSchema.shape[name].safeParse(useWatch({ control, name })).data;

function TermFields({ control }) {
  const cityId = useCleanValue(control, 'cityId');
  const startDate = useCleanValue(control, 'startDate');
  const termMonths = useCleanValue(control, 'termMonths');
  const hint =
    startDate && termMonths
      ? `Ends on ${formatDate(lastDayOfTerm(startDate, termMonths))}`
      : `From 1 to ${MAX_TERM_MONTHS}`;
  return (
    <Section title="Terms">
      <DateField control={control} name="startDate" label="Start date" isRequired />
      <MonthsField control={control} name="termMonths" label="Term (months)" hint={hint} />
      <View className="flex-row gap-3">
        <MonthsField
          control={control}
          name="lockInMonths"
          label="Lock-in (months)"
          hint="Shortest stay"
          className="flex-1"
        />
        <MonthsField
          control={control}
          name="noticeMonths"
          label="Notice (months)"
          hint="To end it early"
          className="flex-1"
        />
      </View>
      <Notice>{registrationNote({ cityId, termMonths })}</Notice>
    </Section>
  );
}

/**
 * An agreement's details, for its requester to give or staff to correct. `children` introduce it.
 * @param {{ save: (details: object) => Promise<object>, onSaved: (agreement: object) => void }} props
 */
export function AgreementForm({ details, submitTitle, save, onSaved, children }) {
  const form = useSchemaForm(agreementDetailsSchema, details);
  const { control, formState } = form;
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const submit = form.submit(async (values) => {
    const agreement = await save(values);
    allowLeaving();
    onSaved(agreement);
  });
  const required = { control, isRequired: true };
  return (
    <Body
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <FieldError message="Check the fields marked in red" />
          )}
          <Button title={submitTitle} writes isBusy={form.isSubmitting} onPress={submit} />
        </>
      }
    >
      {children}
      <Section title="Parties">
        <TextField
          {...required}
          name="landlordName"
          label="Landlord's full name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          {...required}
          name="tenantName"
          label="Tenant's full name"
          autoCapitalize="words"
          autoCorrect={false}
          hint="Write both names as they are on an ID card"
        />
      </Section>
      <Section title="Property">
        <TextField
          {...required}
          name="address"
          label="Address"
          multiline
          hint="Flat or shop number, building, street, locality and PIN code"
        />
        <SelectField {...required} name="cityId" label="City" options={CITY_NAMES} />
        <ChipsField {...required} name="use" label="Use" options={USES} />
      </Section>
      <Section title="Money">
        <AmountField {...required} name="rent" label="Monthly rent" />
        <AmountField {...required} name="deposit" label="Deposit" />
      </Section>
      <TermFields control={control} />
    </Body>
  );
}
