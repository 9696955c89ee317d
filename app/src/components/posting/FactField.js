import { useWatch } from 'react-hook-form';
import { factPrompt } from '#domain/listings/facts.js';
import { optionsFor } from '#domain/listings/form.js';
import { AmountField, ChipsField, DateField, DepositField, TextField } from '../kit';
import { AreaField } from './AreaField';
import { CountField } from './CountField';

const Deposit = (props) => <DepositField rentName="price" {...props} />;

const CONTROLS = {
  words: TextField,
  name: TextField,
  time: TextField,
  number: TextField,
  measure: TextField,
  rupees: AmountField,
  deposit: Deposit,
  area: AreaField,
  count: CountField,
  date: DateField,
};

function Choices({ fact, type, ...fieldProps }) {
  const { control, name } = fieldProps;
  const chosen = useWatch({ control, name });
  return <ChipsField {...fieldProps} options={optionsFor(fact, type, chosen)} />;
}

/** Asks an owner for one fact, of a listing whose `offer` is this type and purpose. */
export function FactField({ control, fact, offer }) {
  const fieldProps = {
    control,
    name: fact.name,
    label: factPrompt(fact, offer),
    isRequired: Boolean(fact.required),
    ...fact.input,
  };
  if (fact.options) return <Choices fact={fact} type={offer.type} {...fieldProps} />;
  const Control = CONTROLS[fact.kind];
  return <Control {...fieldProps} />;
}
