import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { readIfsc } from '#domain/payments/payees.js';
import { useBankQuery } from '../../redux/api/payeesApi';
import { TextField } from '../kit';

export const EMPTY_BANK_FIELDS = { accountNo: '', repeatedAccountNo: '', ifsc: '' };

// Any other slip stays in the field, for the domain to refuse with its cause.
const withoutGaps = (typed) => Array(typed.length).fill(/[^\s-]/);

function useIfscHint(control) {
  const { value: ifsc } = readIfsc(useWatch({ control, name: 'ifsc' }));
  const { currentData: bank } = useBankQuery(ifsc?.slice(0, 4) ?? skipToken);
  if (!ifsc || !bank) return '11 characters, printed on a cheque or passbook';
  return bank.name ?? 'We do not know this bank, so check the code';
}

/** The fields of a schema made with `withRepeatedAccountNo`. */
export function BankFields({ control, isRequired }) {
  const common = { control, isRequired, autoComplete: 'off', autoCorrect: false };
  return (
    <>
      <TextField {...common} name="accountNo" label="Account number" inputMode="numeric" />
      <TextField
        {...common}
        name="repeatedAccountNo"
        label="Confirm account number"
        inputMode="numeric"
      />
      <TextField
        {...common}
        name="ifsc"
        label="IFSC"
        autoCapitalize="characters"
        mask={withoutGaps}
        hint={useIfscHint(control)}
      />
    </>
  );
}
