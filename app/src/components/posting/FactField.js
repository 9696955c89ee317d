import { memo } from 'react';
import { useController } from 'react-hook-form';
import { FACTS, appliesTo, factInput, factPrompt } from '#domain/listings/facts.js';
import { optionsFor } from '#domain/listings/form.js';
import { AmountField, Chips, DateField, DepositField, Field, Text, TextField } from '../kit';
import { AreaField } from './AreaField';
import { CountField } from './CountField';
import { SocietyField } from './SocietyField';

/** Pressing the chosen chip takes the answer back. */
const Choices = memo(function Choices({ control, name, fact, type, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Chips
        label={fieldProps.label}
        options={optionsFor(fact, [type])}
        value={field.value}
        onChange={(chosen) => field.onChange(chosen === field.value ? '' : chosen)}
      />
    </Field>
  );
});

function RoomsOrStudio(props) {
  const { field } = useController({ control: props.control, name: 'isStudio' });
  const studio = {
    title: FACTS.isStudio.label,
    value: '1',
    isChosen: field.value === 'yes',
    onChange: (isChosen) => field.onChange(isChosen ? 'yes' : ''),
  };
  return <CountField special={studio} {...props} />;
}

function Figure({ unit, ...props }) {
  return <TextField suffix={unit && <Text color="muted">{unit}</Text>} {...props} />;
}

const text = (props) => <TextField {...props} />;

const CONTROL_OF_KIND = {
  words: text,
  name: text,
  time: text,
  number: (props, { unit }) => <Figure inputMode="numeric" unit={unit} {...props} />,
  measure: (props, { unit }) => <Figure inputMode="decimal" unit={unit} {...props} />,
  rupees: (props) => <AmountField {...props} />,
  deposit: (props) => <DepositField rentName="price" {...props} />,
  area: (props) => <AreaField {...props} />,
  count: (props, { limits }) => <CountField least={limits.min} {...props} />,
  date: (props) => <DateField {...props} />,
};

/**
 * Asks an owner for one fact, of a listing whose `offer` is this type and purpose.
 * @param {boolean} [props.offersStudio] Whether the form has `isStudio`, for rooms to set.
 */
export function FactField({ control, fact, offer, offersStudio }) {
  const props = {
    control,
    name: fact.name,
    label: factPrompt(fact, offer),
    isRequired: Boolean(fact.required),
    ...factInput(fact, offer),
  };
  if (fact.options) return <Choices fact={fact} type={offer.type} {...props} />;
  if (fact.name === 'society') return <SocietyField {...props} />;
  if (fact.name === 'rooms' && offersStudio && appliesTo(FACTS.isStudio, offer)) {
    return <RoomsOrStudio {...props} />;
  }
  return CONTROL_OF_KIND[fact.kind](props, fact);
}
