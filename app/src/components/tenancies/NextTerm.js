import { useNavigation } from '@react-navigation/native';
import { canMove } from '#domain/basics/lifecycle.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { addDays, formatDate } from '#domain/basics/time.js';
import { groupDigits } from '#domain/basics/words.js';
import { TENANCY_LIFECYCLE } from '#domain/tenancies/ending.js';
import { renewalSchema } from '#domain/tenancies/input.js';
import { otherRole } from '#domain/tenancies/parties.js';
import { AmountField, Button, TextField, Prompt } from '../kit';
import { FormButton } from './ActionButtons';

function Renew({ tenancy, onRenewed }) {
  const { id, role, isShared, rent, termMonths, endDate, depositStatement } = tenancy;
  const deposit = formatRupees(Math.max(0, depositStatement.balance));
  const asking = isShared ? ` Your ${otherRole(role)} is invited to accept it.` : '';
  const form = {
    message: `The new term starts on ${formatDate(addDays(endDate, 1))}, and takes over the deposit of ${deposit}.${asking}`,
    schema: renewalSchema,
    defaults: { rent: groupDigits(rent), termMonths },
    submitTitle: 'Start new term',
  };
  return (
    <FormButton
      isSmall
      title="Renew"
      form={form}
      action={{ id, path: 'renewal', done: 'The new term has its own book' }}
      onDone={onRenewed}
    >
      {(control) => (
        <>
          <AmountField control={control} name="rent" label="Monthly rent" isRequired />
          <TextField
            control={control}
            name="termMonths"
            label="Term (months)"
            isRequired
            inputMode="numeric"
          />
        </>
      )}
    </FormButton>
  );
}

/** Offers a renewal as the term runs out, and relisting to a landlord once it has. */
export function NextTerm({ tenancy }) {
  const navigation = useNavigation();
  const { role, status, endDate, noticeOn, renewalId, ownListingId } = tenancy;
  const open = ({ id }) => navigation.push('Tenancy', { id });
  const canRenew = !renewalId && !noticeOn && canMove(TENANCY_LIFECYCLE, status, 'renew', role);
  const canRelist = !renewalId && role === 'landlord' && status === 'ended';
  if (!canRenew && !canRelist && !renewalId) return null;
  return (
    <Prompt
      title="What comes next?"
      message={`This tenancy ${status === 'ended' ? 'ended' : 'ends'} on ${formatDate(endDate)}.`}
    >
      {canRenew && <Renew tenancy={tenancy} onRenewed={open} />}
      {renewalId && (
        <Button
          kind="secondary"
          isSmall
          title="Open the renewal"
          onPress={() => open({ id: renewalId })}
        />
      )}
      {canRelist && (
        <Button
          kind="secondary"
          isSmall
          writes
          title="Relist the property"
          onPress={() =>
            navigation.navigate('PostListing', ownListingId ? { id: ownListingId } : {})
          }
        />
      )}
    </Prompt>
  );
}
