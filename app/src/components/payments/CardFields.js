import { useWatch } from 'react-hook-form';
import { networkOf, ungrouped } from '#domain/payments/card.js';
import { FieldPair, TextField } from '../kit';

// Both masks leave any other typing alone, for the domain to read or refuse with its cause.
function inGroupsOfFour(typed) {
  if (!/^[\d -]+$/.test(typed)) return undefined;
  return [...ungrouped(typed)].flatMap((_, place) =>
    place && place % 4 === 0 ? [' ', /\d/] : /\d/,
  );
}

const monthSlashYear = (typed) =>
  /^(0\d|1[0-2])\d\d?$/.test(typed) ? [/\d/, /\d/, '/', /\d/, /\d/] : undefined;

export function CardFields({ control }) {
  const network = networkOf(ungrouped(useWatch({ control, name: 'card.number' })));
  const digits = { control, isRequired: true, inputMode: 'numeric' };
  return (
    <>
      <TextField
        {...digits}
        name="card.number"
        label="Credit card number"
        hint={network ?? 'Debit and prepaid cards are not accepted'}
        autoComplete="cc-number"
        mask={inGroupsOfFour}
      />
      <FieldPair>
        <TextField
          {...digits}
          name="card.expiry"
          label="Expiry"
          placeholder="MM/YY"
          autoComplete="cc-exp"
          mask={monthSlashYear}
        />
        <TextField {...digits} name="card.cvv" label="CVV" autoComplete="cc-csc" secureTextEntry />
      </FieldPair>
      <TextField
        control={control}
        name="card.name"
        label="Name on card"
        isRequired
        autoCapitalize="words"
        autoComplete="cc-name"
      />
    </>
  );
}
