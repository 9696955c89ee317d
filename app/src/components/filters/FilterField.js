import { factPrompt } from '#domain/listings/facts.js';
import { choicesIn } from '#domain/search/comma-lists.js';
import { AmountField, ChipsField, DateField, Text, TextField } from '../kit';
import { BudgetField } from './BudgetField';
import { PRESETS, PresetField } from './PresetField';
import { RangeFields } from './RangeFields';

const Choices = ({ form: { control }, filter: { param, options }, label, hint }) => (
  <ChipsField {...{ control, label, options, hint }} name={param} />
);

/** Only the `usual` choices, and any other that the search already has. */
function UsualChoices({ usual, filter, ...props }) {
  const offered = [...usual, ...choicesIn(props.search[filter.param])];
  const options = Object.fromEntries(offered.map((key) => [key, filter.options[key]]));
  return <Choices {...props} filter={{ ...filter, options }} />;
}

const Day = ({ form: { control }, filter: { param, hint }, label }) => (
  <DateField {...{ control, label, hint }} name={param} />
);

const Range = ({ form, filter: { param, noun, unit } }) => (
  <RangeFields
    {...{ form, noun }}
    name={param}
    as={TextField}
    inputMode="numeric"
    suffix={<Text color="muted">{unit}</Text>}
  />
);

const Deposit = ({ form: { control }, filter: { names } }) => (
  <AmountField control={control} name={names[0]} label="Maximum deposit" placeholder="Any" />
);

const BY_TEST = { anyOf: Choices, allOf: Choices, between: Range, onOrBefore: Day };

const BY_FACT = {
  ...Object.fromEntries(Object.keys(PRESETS).map((name) => [name, PresetField])),
  price: BudgetField,
  deposit: Deposit,
  gender: (props) => (
    <UsualChoices {...props} usual={['women', 'men']} hint="Also finds places that take anyone." />
  ),
  sharing: (props) => <UsualChoices {...props} usual={['1', '2', '3', '4']} />,
};

/**
 * The control for one filter.
 * @param {object} props
 * @param {import('#domain/search/fact-filters.js').FactFilter} props.filter
 * @param {object} props.search The one that the sheet was opened with.
 * @param {{ purpose: string, type: string[] }} props.kind What the sheet holds now.
 */
export function FilterField(props) {
  const { fact, test } = props.filter;
  const Control = BY_FACT[fact.name] ?? BY_TEST[test];
  return <Control {...props} label={factPrompt(fact, { purpose: props.kind.purpose })} />;
}
