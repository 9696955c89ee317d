import { useWatch } from 'react-hook-form';
import { CRORE, rupeesInWords } from '#domain/basics/rupees.js';
import { groupDigits } from '#domain/basics/words.js';
import { amountUnitsFor } from '#domain/input/amount-units.js';
import { readAmount } from '#domain/input/amounts.js';
import { AmountUnits } from './AmountUnits';
import { TextField } from './TextField';

/**
 * Groups plain digits as they are typed, and leaves anything else ("25,000.00", "1.2 Cr") for the
 * domain to read. The library's number mask would drop the point and multiply by a hundred.
 */
function rupeeMask(typed) {
  if (!/^[\d,]+$/.test(typed)) return undefined;
  return [...groupDigits(typed.replaceAll(',', ''))].map((mark) => (mark === ',' ? mark : /\d/));
}

export const amountHint = (rupees) =>
  rupees > 0 && rupees < 1000 * CRORE ? rupeesInWords(rupees) : undefined;

/**
 * Rupees as people type them, with the amount in words beneath unless there is a `hint`. A small
 * number such as 25 or 1.2 is offered thousand, lakh and crore, unless other `units` are given.
 */
export function AmountField({ units, ...props }) {
  const typed = useWatch({ control: props.control, name: props.name }) ?? '';
  return (
    <TextField
      prefix="₹"
      inputMode="decimal"
      mask={rupeeMask}
      hint={amountHint(readAmount(typed).value)}
      renderShortcuts={(setText) => (
        <AmountUnits
          choices={units ?? amountUnitsFor(typed)}
          onPick={(rupees) => setText(groupDigits(rupees))}
        />
      )}
      {...props}
    />
  );
}
