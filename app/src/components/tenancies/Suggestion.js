import { useNavigation } from '@react-navigation/native';
import { formatMonth, istDate } from '#domain/basics/time.js';
import { countOf } from '#domain/basics/words.js';
import { backlogOf } from '#domain/tenancies/book.js';
import { MODES } from '#domain/tenancies/entries.js';
import { backlogSchema } from '#domain/tenancies/input.js';
import { usePayoutAccountQuery } from '../../redux/api/payeesApi';
import { Button, ChipsField, Prompt } from '../kit';
import { FormButton } from './ActionButtons';
import { Sharing } from './Sharing';

function Backlog({ id, backlog }) {
  const form = {
    message: `Each is recorded as paid in full on its due date: ${backlog.map(({ month }) => formatMonth(month)).join(', ')}.`,
    schema: backlogSchema,
    defaults: { mode: '' },
    fields: (control) => (
      <ChipsField control={control} name="mode" label="Paid by" isRequired options={MODES} />
    ),
    submitTitle: `Record ${countOf(backlog.length, 'month')}`,
    action: { id, path: 'backlog', done: 'Recorded' },
  };
  return (
    <Prompt
      title="Already paid?"
      message={`${countOf(backlog.length, 'month')} fell due before this book was opened.`}
    >
      <FormButton isSmall title="Record earlier months" form={() => form} />
    </Prompt>
  );
}

function MissingPayoutAccount() {
  const navigation = useNavigation();
  if (usePayoutAccountQuery().data?.account !== null) return null;
  return (
    <Prompt title="Get paid by UPI or card" message="Your tenant then pays straight to your bank.">
      <Button
        kind="secondary"
        isSmall
        title="Add UPI ID or account"
        writes
        onPress={() => navigation.navigate('PayoutAccount')}
      />
    </Prompt>
  );
}

/** The one thing that would most help this book, if there is any. */
export function Suggestion({ tenancy }) {
  const { id, role, status, isShared, invitation, months, entries, createdAt } = tenancy;
  if (tenancy.isOffer) return <Sharing tenancy={tenancy} />;
  const backlog = backlogOf(months, istDate(createdAt));
  if (backlog.length > 0) return <Backlog id={id} backlog={backlog} />;
  if (status === 'ended') return null;
  if (isShared) return role === 'landlord' && !tenancy.upi && <MissingPayoutAccount />;
  const isNew = entries.every(({ date }) => date < istDate(createdAt));
  return (invitation || isNew) && <Sharing tenancy={tenancy} />;
}
