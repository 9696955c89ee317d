import { useWatch } from 'react-hook-form';
import { agreementDetailsSchema, startDateRange } from '#domain/agreements/input.js';
import { USES, registrationNote } from '#domain/agreements/rules.js';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { useEditForm } from '../../hooks/useSchemaForm';
import { serverNow } from '../../services/serverClock';
import {
  useLeaveGuard,
  Body,
  Button,
  ChipsField,
  FieldError,
  FieldSection,
  Notice,
  SelectField,
  TextField,
} from '../kit';
import {
  MoneySection,
  PartyFields,
  PeriodFields,
  YearlyRiseField,
  useCleanValue,
} from './TermFields';

/** A term of a year or less has no anniversary to rise on. */
function YearlyRise({ control }) {
  const termMonths = useCleanValue(control, 'termMonths');
  const isStated = Boolean(useWatch({ control, name: 'yearlyRise' }));
  return (termMonths > 12 || isStated) && <YearlyRiseField control={control} />;
}

function RegistrationNote({ control }) {
  const cityId = useCleanValue(control, 'cityId');
  const termMonths = useCleanValue(control, 'termMonths');
  return <Notice>{registrationNote({ cityId, termMonths })}</Notice>;
}

/**
 * An agreement's details, for its requester to give or staff to correct. `children` introduce it.
 * @param {{ save: (details: object) => Promise<object>, onSaved: (agreement: object) => void }} props
 */
export function AgreementForm({ details, submitTitle, save, onSaved, children }) {
  const form = useEditForm(agreementDetailsSchema, details);
  const { control, formState } = form;
  const allowLeaving = useLeaveGuard(form.hasChanges);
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
      <FieldSection title="Parties">
        <PartyFields control={control} />
      </FieldSection>
      <FieldSection title="Property">
        <TextField
          {...required}
          name="address"
          label="Address"
          multiline
          hint="Flat or shop number, building, street, locality and PIN code"
        />
        <SelectField {...required} name="cityId" label="City" options={CITY_NAMES} />
        <ChipsField {...required} name="use" label="Use" options={USES} />
      </FieldSection>
      <MoneySection control={control} />
      <FieldSection title="Terms">
        <PeriodFields control={control} startRange={startDateRange(serverNow())} />
        <YearlyRise control={control} />
        <RegistrationNote control={control} />
      </FieldSection>
    </Body>
  );
}
