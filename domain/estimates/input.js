import * as z from 'zod';
import * as field from '../input/fields.js';
import { FACTS, appliesTo, byFact } from '../listings/facts.js';
import {
  contradictions,
  listingDraftSchema,
  misplacedFacts,
  pinProblem,
} from '../listings/input.js';
import { PURPOSES, TYPES } from '../listings/kinds.js';
import { commaList } from '../search/comma-lists.js';
import { FACILITIES, slopesFor } from './traits.js';

const { rooms, furnishing, amenities, lat, lng } = listingDraftSchema.shape;

/** What sharpens a market view, and leaves the range as it is. */
export const FINER_FACTS = [
  'society',
  'sharing',
  'bathrooms',
  'floor',
  'totalFloors',
  'builtYear',
  'amenities',
].map((name) => FACTS[name]);

/** Those of them that are worth asking of a type, and of amenities only the ones that count. */
export function finerFactsFor(type) {
  const slopes = slopesFor({ type, purpose: 'rent' });
  const counts = ({ name }) =>
    name === 'society' || (name === 'amenities' ? 'facilities' : name) in slopes;
  return FINER_FACTS.filter((fact) => appliesTo(fact, { type }) && counts(fact)).map((fact) =>
    fact.name === 'amenities' ? { ...fact, suiting: () => FACILITIES } : fact,
  );
}

const PROPERTY = {
  cityId: field.cityId,
  locality: field.locality,
  type: field.choice(TYPES, 'Choose a property type'),
  areaSqft: field.areaSqft,
  rooms,
  furnishing,
  ...byFact(({ name }) => listingDraftSchema.shape[name], FINER_FACTS),
};

function checkPin(property, context) {
  const missing = ['lat', 'lng'].filter((name) => typeof property[name] !== 'number');
  if (missing.length === 2) return;
  const message = missing[0] ? 'Give both lat and lng' : pinProblem(property.cityId, property);
  if (message) context.addIssue({ code: 'custom', path: [missing[0] ?? 'lat'], message });
}

function checkFacts(property, context) {
  const problems = { ...contradictions(property), ...misplacedFacts(property, property) };
  for (const [name, message] of Object.entries(problems)) {
    context.addIssue({ code: 'custom', path: [name], message });
  }
}

export const estimateSchema = z
  .strictObject({ ...PROPERTY, lat, lng })
  .superRefine(checkPin)
  .superRefine(checkFacts);

/** `listingId` names the property's own listing, which is never its own comparable. */
export const marketQuerySchema = z
  .object({
    ...PROPERTY,
    purpose: field.choice(PURPOSES, 'Choose rent or sale'),
    amenities: commaList('Choose amenities from the list').pipe(amenities.unwrap()).optional(),
    lat: field.fromQueryString(lat).optional(),
    lng: field.fromQueryString(lng).optional(),
    listingId: field.optional(field.id),
  })
  .superRefine(checkPin)
  .superRefine(checkFacts);
