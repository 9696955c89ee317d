import { useWatch } from 'react-hook-form';
import { depositUnitsFor } from '#domain/input/amount-units.js';
import { typedDeposit } from '#domain/input/deposits.js';
import { AmountField, amountHint } from './AmountField';

/** An amount that may also be typed as "2 months" of the form's field `rentName`. */
export function DepositField({ rentName, ...props }) {
  const [deposit, rent] = useWatch({ control: props.control, name: [props.name, rentName] });
  return (
    <AmountField
      hint={amountHint(typedDeposit(deposit, rent))}
      units={depositUnitsFor(deposit, rent)}
      {...props}
    />
  );
}
