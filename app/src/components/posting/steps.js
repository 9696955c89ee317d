import { factsIn } from '#domain/listings/facts.js';

export const DETAILS = [
  { title: 'The property', more: 'More about the property', facts: factsIn('property') },
  { title: 'Your terms', more: 'More terms', facts: factsIn('terms') },
  { title: 'What stands out', facts: factsIn('features', 'words') },
];

const namesOf = (facts) => facts.map(({ name }) => name);

/** Each step's fields, from top to bottom. */
export const STEPS = [
  { title: 'Type', fields: namesOf(factsIn('kind')) },
  { title: 'Location', fields: namesOf(factsIn('place')) },
  { title: 'Details', fields: namesOf(DETAILS.flatMap(({ facts }) => facts)) },
  { title: 'Photos', fields: namesOf(factsIn('photos')) },
];

export const LAST_STEP = STEPS.length - 1;
