// A search as the filter sheet holds it, and which filters the sheet offers.
import * as z from 'zod';
import { groupDigits } from '../basics/words.js';
import { FACTS, appliesToAny } from '../listings/facts.js';
import { optionsFor } from '../listings/form.js';
import { RESIDENTIAL_TYPES } from '../listings/kinds.js';
import {
  ANYWHERE,
  CATEGORIES,
  searchFromLink,
  typesOfferedFor,
  withoutFilters,
} from './changes.js';
import { choicesIn } from './comma-lists.js';
import { FACT_FILTERS, filterOn } from './fact-filters.js';
import { searchSchema } from './filters.js';

/** These come first, in this order, and are never folded away. */
const IN_VIEW = [
  'price',
  'areaSqft',
  'rooms',
  'bathrooms',
  'furnishing',
  'amenities',
  'availableFrom',
  'floor',
  'stationMetres',
].map(filterOn);

/** The sheet asks for the type above all these, and for the total as part of the budget. */
const OTHERS = FACT_FILTERS.filter(
  (filter) => !IN_VIEW.includes(filter) && !['type', 'total'].includes(filter.fact.name),
);

const typesMeant = ({ type, purpose }) =>
  type.length > 0 ? type : typesOfferedFor(RESIDENTIAL_TYPES, purpose);

const suits = (fact, values) => appliesToAny(fact, typesMeant(values), values.purpose);

/** With only the choices that suit the types: a plot has no lift. */
const suited = (filters, values) =>
  filters
    .filter(({ fact }) => suits(fact, values))
    .map((filter) =>
      filter.fact.suiting
        ? { ...filter, options: optionsFor(filter.fact, typesMeant(values)) }
        : filter,
    );

/** Whom a PG is for matters little among all homes, and most to someone who wants only a PG. */
const isOfTheEssence = ({ fact }, values) =>
  fact.types?.length < RESIDENTIAL_TYPES.length &&
  typesMeant(values).every((type) => fact.types.includes(type));

/**
 * The filters that apply to a purpose and types.
 * @param {{ purpose: string, type: string[] }} values
 * @returns {Record<'inView' | 'folded', import('./fact-filters.js').FactFilter[]>}
 */
export function offeredFilters(values) {
  const others = suited(OTHERS, values);
  return {
    inView: [...suited(IN_VIEW, values), ...others.filter((one) => isOfTheEssence(one, values))],
    folded: others.filter((one) => !isOfTheEssence(one, values)),
  };
}

/** Whether a budget can count maintenance in. */
export const hasMonthlyTotal = (values) =>
  suits(filterOn('total').fact, values) && suits(FACTS.maintenance, values);

const byParam = (filters, valueOf) =>
  Object.fromEntries(
    filters.flatMap((filter) => filter.names.map((name) => [name, valueOf(name, filter)])),
  );

function formValueOf({ options, fact, unit }, text) {
  if (options) return choicesIn(text);
  return fact.isAmount || unit ? groupDigits(text ?? '') : (text ?? '');
}

/**
 * A search of all homes starts with no type ticked, so that one tap narrows it to that type. A total
 * is typed as the maximum budget, with `countsMaintenance` ticked, unless the rent has one too.
 */
export function formValuesOf(search) {
  const countsMaintenance = Boolean(search.totalMax && !search.priceMax);
  const shown = countsMaintenance ? { ...search, priceMax: search.totalMax, totalMax: '' } : search;
  return {
    ...shown,
    ...byParam(FACT_FILTERS, (name, filter) => formValueOf(filter, shown[name])),
    ...(search.type === CATEGORIES.homes && { type: [] }),
    countsMaintenance,
  };
}

/** The sheet's Reset keeps the place, which the sheet does not show. */
export const clearedValuesOf = (search) =>
  formValuesOf({
    ...withoutFilters(search),
    ...Object.fromEntries(
      [...Object.keys(ANYWHERE), 'withinKm', 'sort'].map((name) => [name, search[name]]),
    ),
  });

/** What is no longer offered must neither narrow the search nor be refused out of sight. */
function onlyOffered(values) {
  const offered = (name, { fact, options }) =>
    fact.suiting ? values[name].filter((key) => key in options) : values[name];
  return {
    ...values,
    ...byParam([...IN_VIEW, ...OTHERS], () => null),
    ...byParam(Object.values(offeredFilters(values)).flat(), offered),
    ...(!hasMonthlyTotal(values) && { totalMax: null, countsMaintenance: false }),
  };
}

function searchOf({ countsMaintenance, ...filters }) {
  const total = countsMaintenance && { priceMax: null, totalMax: filters.priceMax };
  return searchFromLink({ ...filters, ...total }, filters.cityId);
}

/** Checks the sheet's values, and gives the search that applying them shows. */
export const filterFormSchema = z
  .preprocess(onlyOffered, searchSchema.safeExtend({ countsMaintenance: z.boolean() }))
  .transform(searchOf);
