import { formatRupees } from '#domain/basics/rupees.js';
import { ENTRY_KINDS, canConfirm, canDispute, canReverse } from '#domain/tenancies/entries.js';
import { disputeSchema } from '#domain/tenancies/input.js';
import { isKeptAlone } from '#domain/tenancies/parties.js';
import { TextField } from '../kit';
import { ActionButton, FormButton } from './ActionButtons';

const REVERSAL_QUESTION = {
  title: 'Take this entry back?',
  message:
    'It stays in the book, beside a correction that cancels it. You can then record the right one.',
  confirmTitle: 'Yes, take it back',
};

const amountOf = ({ amount }) => formatRupees(Math.abs(amount));

const actionOn = ({ id }, entry, name, done) => ({ id, path: `entries/${entry.id}/${name}`, done });

const disputeForm = (tenancy, entry) => ({
  title: `Dispute ${amountOf(entry)}`,
  message:
    ENTRY_KINDS[entry.kind].receiver === tenancy.role && !entry.reversesId
      ? 'It stops counting until you confirm it. The other party reads your reason.'
      : 'It stays in the book, marked as disputed, until one of you gives way. The other party reads your reason.',
  schema: disputeSchema,
  defaults: { note: '' },
  fields: (control) => (
    <TextField control={control} name="note" label="What is wrong" isRequired multiline />
  ),
  submitTitle: 'Send dispute',
  action: actionOn(tenancy, entry, 'dispute', 'Disputed'),
});

export const DisputeButton = ({ tenancy, entry }) => (
  <FormButton
    kind="quiet"
    isSmall
    title="Dispute"
    label={`Dispute ${amountOf(entry)}`}
    form={() => disputeForm(tenancy, entry)}
  />
);

export const ConfirmButton = ({ tenancy, entry }) => (
  <ActionButton
    kind="secondary"
    isSmall
    {...(entry.status === 'disputed'
      ? { title: 'Confirm after all', label: `Confirm after all: ${amountOf(entry)}` }
      : { title: 'Confirm', label: `Confirm ${amountOf(entry)}` })}
    action={actionOn(tenancy, entry, 'confirm', 'Confirmed')}
  />
);

/** The buttons for what this party can say of an entry. */
export function EntryActions({ tenancy, entry }) {
  const mayDispute = canDispute(tenancy, entry) && !isKeptAlone(tenancy);
  return (
    <>
      {canReverse(tenancy, entry) && !mayDispute && (
        <ActionButton
          kind="quietDanger"
          isSmall
          title="Take back"
          label={`Take back ${amountOf(entry)}`}
          question={REVERSAL_QUESTION}
          action={actionOn(tenancy, entry, 'reverse', 'Entry taken back')}
        />
      )}
      {mayDispute && <DisputeButton tenancy={tenancy} entry={entry} />}
      {canConfirm(tenancy, entry) && <ConfirmButton tenancy={tenancy} entry={entry} />}
    </>
  );
}
