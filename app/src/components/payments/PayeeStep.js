import { useState } from 'react';
import { Body, Button, Field, StepContent } from '../kit';
import { AccountRow } from './AccountRow';
import { ListingTerms } from './ListingTerms';
import { NoAccountActions } from './NoAccountActions';
import { PayeeFields } from './PayeeFields';
import { TokenWarning } from './TokenWarning';
import { UnseenPayment } from './UnseenPayment';

/** Shows the property, if there is one, and the known payee or the form for a new one. */
export function PayeeStep({ category, listing, knownPayee, form, onChosen }) {
  const [choseToType, setChoseToType] = useState(!listing || form.formState.isDirty);
  const isTyping = choseToType && !knownPayee;
  const proceed = isTyping ? form.saveThen(onChosen) : () => onChosen(knownPayee);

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
        <UnseenPayment />
        {listing && <ListingTerms listing={listing} />}
        {knownPayee && (
          <Field label={knownPayee.isPayoutAccount ? 'The owner’s payout account' : 'Paying'}>
            <AccountRow account={knownPayee} />
          </Field>
        )}
        <TokenWarning category={category} />
        {isTyping && <PayeeFields control={form.control} category={category} />}
      </StepContent>
    </Body>
  );
}
