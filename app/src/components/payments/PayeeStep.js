import { useState } from 'react';
import { Body, Button, Field, StepContent, useConfirm } from '../kit';
import { AccountRow } from './AccountRow';
import { ChangedAccountWarning, changedAccountQuestion } from './ChangedAccount';
import { ListingTerms } from './ListingTerms';
import { NoAccountActions } from './NoAccountActions';
import { PayeeFields } from './PayeeFields';
import { RentTerms, SavedLandlords } from './RentPayee';
import { TokenWarning } from './TokenWarning';

/** Shows the property, if there is one, and the known payee or the form for a new one. */
export function PayeeStep({ category, listing, agreed, rent, knownPayee, form, onChosen }) {
  const confirm = useConfirm();
  const [choseToType, setChoseToType] = useState(!listing || form.hasChanges());
  const [choseAnother, setChoseAnother] = useState(Boolean(rent) && form.hasChanges());
  const isTyping = choseAnother || (choseToType && !knownPayee);
  const hasChanged = !isTyping && Boolean(knownPayee?.changedAt);

  async function chooseKnown() {
    if (!hasChanged || (await confirm(changedAccountQuestion(knownPayee)))) onChosen(knownPayee);
  }
  const proceed = isTyping ? form.saveThen(onChosen) : chooseKnown;

  return (
    <Body
      footer={
        knownPayee || isTyping ? (
          <Button title="Continue" writes isBusy={form.isSubmitting} onPress={proceed} />
        ) : (
          <NoAccountActions listing={listing} onTypeDetails={() => setChoseToType(true)} />
        )
      }
    >
      <StepContent>
        {listing && <ListingTerms listing={listing} agreed={agreed} />}
        {rent && (
          <RentTerms rent={rent} isUntried={isTyping || (rent.isFirstPayment && !hasChanged)} />
        )}
        {hasChanged && <ChangedAccountWarning account={knownPayee} />}
        {knownPayee && !isTyping && (
          <Field label={knownPayee.isPayoutAccount ? 'The owner’s payout account' : 'Paying'}>
            <AccountRow account={knownPayee} />
          </Field>
        )}
        {rent && knownPayee && (
          <Button
            kind="quiet"
            isSmall
            title={choseAnother ? 'Pay the usual account' : 'Pay another account'}
            onPress={() => setChoseAnother(!choseAnother)}
          />
        )}
        <TokenWarning category={category} />
        {isTyping && rent && <SavedLandlords onChosen={onChosen} />}
        {isTyping && <PayeeFields control={form.control} category={category} />}
      </StepContent>
    </Body>
  );
}
