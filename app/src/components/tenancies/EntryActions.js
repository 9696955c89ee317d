import { formatRupees } from '#domain/basics/rupees.js';
import { ENTRY_KINDS, canConfirm, canDispute, canReverse } from '#domain/tenancies/entries.js';
import { disputeSchema } from '#domain/tenancies/input.js';
import { TextField } from '../kit';
import { ActionButton, FormButton } from './ActionButtons';

const REVERSAL_QUESTION = {
  title: 'Take this entry back?',
  message:
    'It stays in the book, beside a correction that cancels it. You can then record the right one.',
  confirmTitle: 'Yes, take it back',
};

const disputeForm = ({ role }, { kind, amount, reversesId }, action) => ({
  title: `Dispute ${formatRupees(Math.abs(amount))}`,
  message:
    ENTRY_KINDS[kind].receiver === role && !reversesId
      ? 'It stops counting until you confirm it. The other party reads your reason.'
      : 'It stays in the book, marked as disputed, until one of you gives way. The other party reads your reason.',
  schema: disputeSchema,
  defaults: { note: '' },
  fields: (control) => (
    <TextField control={control} name="note" label="What is wrong" isRequired multiline />
  ),
  submitTitle: 'Send dispute',
  action,
});

/** The buttons for what this party can say of an entry. */
export function EntryActions({ tenancy, entry }) {
  const amount = formatRupees(Math.abs(entry.amount));
  const action = (name, done) => ({ id: tenancy.id, path: `entries/${entry.id}/${name}`, done });
  const mayDispute = canDispute(tenancy, entry) && (tenancy.isShared || tenancy.isParted);
  return (
    <>
      {canReverse(tenancy, entry) && !mayDispute && (
        <ActionButton
          kind="quietDanger"
          isSmall
          title="Take back"
          label={`Take back ${amount}`}
          question={REVERSAL_QUESTION}
          action={action('reverse', 'Entry taken back')}
        />
      )}
      {mayDispute && (
        <FormButton
          kind="quiet"
          isSmall
          title="Dispute"
          label={`Dispute ${amount}`}
          form={() => disputeForm(tenancy, entry, action('dispute', 'Disputed'))}
        />
      )}
      {canConfirm(tenancy, entry) && (
        <ActionButton
          kind="secondary"
          isSmall
          title={entry.status === 'disputed' ? 'Confirm after all' : 'Confirm'}
          label={`Confirm ${amount}`}
          action={action('confirm', 'Confirmed')}
        />
      )}
    </>
  );
}
