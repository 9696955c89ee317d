import { formatDay } from '#domain/basics/time.js';
import { invitationFormSchema } from '#domain/tenancies/input.js';
import { INVITATION_DAYS, otherRole } from '#domain/tenancies/parties.js';
import { TextField, Prompt } from '../kit';
import { ActionButton, FormButton } from './ActionButtons';

const SETBACKS = {
  declined: 'Your invitation was declined',
  expired: 'Your invitation expired',
  account_deleted: 'They have deleted their account',
};

const INVITATION_FORM = {
  message: `Whoever has this number can accept within ${INVITATION_DAYS} days, and then sees the whole book.`,
  schema: invitationFormSchema,
  defaults: { otherPhone: '', repeatedPhone: '' },
  submitTitle: 'Send invitation',
};

const REMOVAL_QUESTION = {
  title: 'Remove this person?',
  message: 'They lose sight of the book, and anything that they confirmed is unconfirmed again.',
  confirmTitle: 'Yes, remove',
};

const PhoneField = (props) => (
  <TextField isRequired inputMode="tel" autoComplete="off" {...props} />
);

function OtherParty({ tenancy: { id, role, isCreator, otherParty } }) {
  return (
    <Prompt
      title={`Shared with ${otherParty.name ?? `your ${otherRole(role)}`}`}
      message={
        otherParty.phoneLast4
          ? `Their number ends in ${otherParty.phoneLast4}.`
          : 'Their account has no number for now.'
      }
    >
      {isCreator && (
        <ActionButton
          kind="quietDanger"
          isSmall
          title="Wrong person? Remove them"
          question={REMOVAL_QUESTION}
          action={{ id, method: 'DELETE', path: 'other-party', done: 'Removed' }}
        />
      )}
    </Prompt>
  );
}

/** Who else has this book, or the way to invite them. */
export function Sharing({ tenancy }) {
  const { id, role, isShared, invitation } = tenancy;
  if (isShared) return <OtherParty tenancy={tenancy} />;
  if (invitation?.status === 'pending') {
    return (
      <Prompt
        title={`Waiting for your ${otherRole(role)}`}
        message={`The number ending in ${invitation.phoneLast4} can accept until ${formatDay(invitation.expiresAt)}.`}
      >
        <ActionButton
          kind="secondary"
          isSmall
          title="Withdraw invitation"
          action={{ id, method: 'DELETE', path: 'invitation', done: 'Invitation withdrawn' }}
        />
      </Prompt>
    );
  }
  return (
    <Prompt
      title={SETBACKS[invitation?.status] ?? 'Share this rent book'}
      message="You would both see the same payments. Sharing is optional."
    >
      <FormButton
        isSmall
        title={`Invite your ${otherRole(role)}`}
        form={INVITATION_FORM}
        action={{ id, method: 'PUT', path: 'invitation', done: 'Invitation sent' }}
      >
        {(control) => (
          <>
            <PhoneField control={control} name="otherPhone" label="Their mobile number" />
            <PhoneField control={control} name="repeatedPhone" label="Repeat the number" />
          </>
        )}
      </FormButton>
    </Prompt>
  );
}
