import { useNavigation } from '@react-navigation/native';
import { UNNAMED } from '#domain/accounts/names.js';
import { formatDay } from '#domain/basics/time.js';
import { invitationFormSchema } from '#domain/tenancies/input.js';
import { INVITATION_DAYS, otherRole } from '#domain/tenancies/parties.js';
import { useDealQuery, useInviteToDealsBookMutation } from '../../redux/api/dealsApi';
import { withToast } from '../../services/toasts';
import { Button, TextField, Prompt } from '../kit';
import { ActionButton, FormButton } from './ActionButtons';

const SETBACKS = {
  declined: 'Your invitation was declined',
  expired: 'Your invitation expired',
  account_deleted: 'They have deleted their account',
};

const REMOVAL_QUESTION = {
  title: 'Remove this person?',
  message:
    'If you have kept this book together, they keep a copy and their entries stand. Its terms can then change only with whoever joins next.',
  confirmTitle: 'Yes, remove',
};

const PhoneField = (props) => (
  <TextField isRequired inputMode="tel" autoComplete="off" {...props} />
);

const invitationForm = (id) => ({
  message: `Whoever has this number can accept within ${INVITATION_DAYS} days, and then sees the whole book.`,
  schema: invitationFormSchema,
  defaults: { otherPhone: '', repeatedPhone: '' },
  fields: (control) => (
    <>
      <PhoneField control={control} name="otherPhone" label="Their mobile number" />
      <PhoneField control={control} name="repeatedPhone" label="Repeat the number" />
    </>
  ),
  submitTitle: 'Send invitation',
  action: { id, method: 'PUT', path: 'invitation', done: 'Invitation sent' },
});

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

/** A landlord may never have been given the number of the tenant whom they chose here. */
function InviteChosen({ tenancy: { id, ownListingId } }) {
  const deal = useDealQuery(ownListingId, { skip: !ownListingId }).currentData?.deal;
  const [invite, { isLoading }] = useInviteToDealsBookMutation();
  if (deal?.tenancyId !== id || !deal.otherParty) return null;
  return (
    <Button
      isSmall
      title={`Invite ${deal.otherParty.name ?? UNNAMED}`}
      writes
      isBusy={isLoading}
      onPress={() => withToast(invite(ownListingId), 'Invitation sent')}
    />
  );
}

function waitingWordsOf({ phoneLast4, expiresAt }) {
  const day = formatDay(expiresAt);
  return phoneLast4
    ? `The number ending in ${phoneLast4} can accept until ${day}.`
    : `They can accept until ${day}.`;
}

/** Who else has this book, or the way to invite them. */
export function Sharing({ tenancy }) {
  const navigation = useNavigation();
  const { id, role, isShared, isOffer, invitation } = tenancy;
  if (isShared) return <OtherParty tenancy={tenancy} />;
  if (invitation?.status === 'pending') {
    return (
      <Prompt title={`Waiting for your ${otherRole(role)}`} message={waitingWordsOf(invitation)}>
        <ActionButton
          kind="secondary"
          isSmall
          title={isOffer ? 'Withdraw renewal' : 'Withdraw invitation'}
          onDone={isOffer ? () => navigation.goBack() : undefined}
          action={{ id, method: 'DELETE', path: 'invitation', done: 'Invitation withdrawn' }}
        />
      </Prompt>
    );
  }
  if (isOffer) return null;
  return (
    <Prompt
      title={SETBACKS[invitation?.status] ?? 'Share this rent book'}
      message="You would both see the same payments. Sharing is optional."
    >
      <InviteChosen tenancy={tenancy} />
      <FormButton
        isSmall
        title={`Invite your ${otherRole(role)}`}
        form={() => invitationForm(id)}
      />
    </Prompt>
  );
}
