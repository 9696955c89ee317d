// The parameters and wording of each filter in the table of facts.
import * as z from 'zod';
import { CRORE, formatRupeesShort } from '../basics/rupees.js';
import { formatDate } from '../basics/time.js';
import { capitalise, groupDigits } from '../basics/words.js';
import { readArea } from '../input/areas.js';
import * as field from '../input/fields.js';
import { ALL_FACTS } from '../listings/facts.js';
import { labelsOf } from '../listings/kinds.js';
import { choicesIn, someOf } from './comma-lists.js';
import { reachField, reachText } from './near.js';
import { WORKED_OUT_FACTS } from './worked-out-facts.js';

/**
 * How a fact filters. Any filter but `onOrBefore` leaves out the listings that do not state it.
 * @typedef {object} FilterRule
 * @property {keyof TESTS} test
 * @property {string} [param] Its parameter, before any "Min" or "Max", if not the fact's name.
 * @property {string} [noun] What a range is called.
 * @property {import('../listings/kinds.js').Choices} [choices] If not the fact's own.
 * @property {number} [ceiling] The choice that also stands for any higher number.
 * @property {string} [suitsAll] The choice that is also found by a search for any other.
 * @property {string} [hint]
 * @property {(chosen: string, search: object) => string} [wording] Its chip, around what was chosen.
 */

// Far beyond any listing, so that a generous maximum is not a mistake.
const LARGEST = { rupees: 1000 * CRORE, area: CRORE, count: 1000 };

/** An end of a range, for each kind of value that has one. */
const BOUNDS = {
  rupees: { schema: field.rupees({ min: 0, max: LARGEST.rupees }), figure: formatRupeesShort },
  area: {
    schema: field
      .typedValue(readArea, 'Enter an area')
      .pipe(z.number().max(LARGEST.area, `Enter at most ${groupDigits(LARGEST.area)} sq ft`)),
    figure: groupDigits,
    unit: 'sq ft',
  },
  count: { schema: field.wholeNumber({ min: 0, max: LARGEST.count }), figure: groupDigits },
};

const boundOf = (fact) =>
  BOUNDS[fact.isAmount ? 'rupees' : fact.kind] ?? { schema: fact.schema, figure: String };

function rangeText(min, max) {
  if (min && max) return `${min} – ${max}`;
  return min ? `From ${min}` : `Up to ${max}`;
}

function among({ param, choices }) {
  const options = labelsOf(choices);
  return {
    options,
    params: { [param]: field.optional(someOf(Object.keys(options))) },
    chosenText: (list) =>
      choicesIn(list)
        .map((key) => options[key])
        .join(', '),
  };
}

const TESTS = {
  anyOf: among,
  allOf: among,

  between({ param, noun, fact }) {
    const { schema, figure, unit } = boundOf(fact);
    return {
      unit,
      params: { [`${param}Min`]: field.optional(schema), [`${param}Max`]: field.optional(schema) },
      reversed: `${capitalise(noun)} minimum must be at most ${noun} maximum`,
      chosenText(...ends) {
        const range = rangeText(...ends.map((end) => end && figure(Number(end))));
        return unit ? `${range} ${unit}` : range;
      },
    };
  },

  atLeast: ({ param, fact }) => ({
    params: { [`${param}Min`]: field.optional(boundOf(fact).schema) },
    chosenText: (least) => `${least}+ ${fact.noun}s`,
  }),

  atMost: ({ param, fact }) => ({
    params: { [`${param}Max`]: field.optional(boundOf(fact).schema) },
    chosenText: (most) => boundOf(fact).figure(Number(most)),
  }),

  within: ({ param }) => ({
    params: { [`${param}Km`]: field.optional(reachField) },
    chosenText: (km) => reachText(Number(km)),
  }),

  onOrBefore: ({ param }) => ({
    params: { [param]: field.optional(field.date) },
    chosenText: formatDate,
  }),
};

// No amenities is an answer, and no date means now.
const IGNORING_UNSTATED = ['allOf', 'onOrBefore'];

function filterOf(fact) {
  const rule = { fact, param: fact.name, choices: fact.choices, ...fact.filter };
  const { chosenText, ...parts } = TESTS[rule.test](rule);
  const names = Object.keys(parts.params);
  return {
    ...rule,
    ...parts,
    names,
    leavesOutUnstated: !(
      fact.required ||
      fact.isWorkedOut ||
      IGNORING_UNSTATED.includes(rule.test)
    ),
    /** Its chip, from the strings of a search that uses it. */
    text(search) {
      const chosen = chosenText(...names.map((name) => search[name]));
      return rule.wording?.(chosen, search) ?? chosen;
    },
  };
}

/** @typedef {ReturnType<typeof filterOf>} FactFilter */

export const FACT_FILTERS = [...ALL_FACTS, ...WORKED_OUT_FACTS]
  .filter(({ filter }) => filter)
  .map(filterOf);

export const filterOn = (name) => FACT_FILTERS.find(({ fact }) => fact.name === name);
