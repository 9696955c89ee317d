import { useNavigation } from '@react-navigation/native';
import { canMove } from '#domain/basics/lifecycle.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { addDays, formatDate } from '#domain/basics/time.js';
import { groupDigits } from '#domain/basics/words.js';
import { CHANGE_KINDS } from '#domain/tenancies/changes.js';
import { TENANCY_LIFECYCLE, isCalledOff } from '#domain/tenancies/ending.js';
import { renewalSchema } from '#domain/tenancies/input.js';
import { renewalRentOf } from '#domain/tenancies/schedule.js';
import { AmountField, Button, TextField, Prompt } from '../kit';
import { useStartListing } from '../posting/useStartListing';
import { FormButton } from './ActionButtons';
import { changeForm } from './forms/changes';

function renewalForm(tenancy, onDone) {
  const { id, isShared, termMonths, endDate, depositStatement } = tenancy;
  const [start, deposit] = [
    formatDate(addDays(endDate, 1)),
    formatRupees(Math.max(0, depositStatement.balance)),
  ];
  return {
    message: isShared
      ? `If the other party accepts, the new term starts on ${start} and takes over the deposit of ${deposit}.`
      : `The new term starts on ${start}, and takes over the deposit of ${deposit}.`,
    schema: renewalSchema,
    defaults: { rent: groupDigits(renewalRentOf(tenancy)), termMonths },
    fields: (control) => (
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
    ),
    submitTitle: isShared ? 'Offer new term' : 'Start new term',
    action: {
      id,
      path: 'renewal',
      done: isShared ? 'Renewal offered' : 'The new term has its own book',
    },
    onDone,
  };
}

/** Opens the listing that the tenancy came from, or else a new one with what the book knows. */
function Relist({ tenancy: { ownListingId, address, current, deposit } }) {
  const navigation = useNavigation();
  const startListing = useStartListing();
  const relist = () =>
    ownListingId
      ? navigation.navigate('PostListing', { id: ownListingId })
      : startListing({
          purpose: 'rent',
          address,
          price: current.rent,
          maintenance: current.maintenance || null,
          deposit,
        });
  return <Button kind="secondary" isSmall writes title="Relist the property" onPress={relist} />;
}

/** Offers a renewal or staying on as the term runs out, and relisting to a landlord once it has. */
export function NextTerm({ tenancy }) {
  const navigation = useNavigation();
  const { role, status, endDate, noticeOn, endAgreedOn, renewalId, changes } = tenancy;
  const open = ({ id }) => navigation.push('Tenancy', { id });
  const isBeingAgreed = changes.some(
    ({ kind, status }) => status === 'proposed' && CHANGE_KINDS[kind].subject === 'ending',
  );
  const canGoOn =
    !renewalId &&
    !noticeOn &&
    !endAgreedOn &&
    !isBeingAgreed &&
    canMove(TENANCY_LIFECYCLE, status, 'renew', role);
  const canRelist = !renewalId && role === 'landlord' && status === 'ended';
  if (!canGoOn && !canRelist && !renewalId) return null;
  const ending =
    status === 'ended'
      ? `This tenancy ended on ${formatDate(endDate)}.`
      : `This tenancy ends on ${formatDate(endDate)}.`;
  return (
    <Prompt
      title="What comes next?"
      message={isCalledOff(tenancy) ? 'This tenancy was called off.' : ending}
    >
      {canGoOn && (
        <>
          <FormButton isSmall title="Renew" form={() => renewalForm(tenancy, open)} />
          <FormButton
            isSmall
            title="Stay on month to month"
            form={(today) => changeForm('stay_on', tenancy, today)}
          />
        </>
      )}
      {renewalId && (
        <Button
          kind="secondary"
          isSmall
          title="Open the renewal"
          onPress={() => open({ id: renewalId })}
        />
      )}
      {canRelist && <Relist tenancy={tenancy} />}
    </Prompt>
  );
}
