import * as z from 'zod';
import { ALL_FACTS, byFact, isAlwaysStated } from './facts.js';

/** Some facts of an approved listing, as a response's fields. */
export const approvedFields = (facts) =>
  byFact(
    (fact) => (fact.isList || isAlwaysStated(fact) ? fact.shape : fact.shape.nullable()),
    facts,
  );

/** As much of a listing as a list shows. */
export const cardShape = z.object({
  id: z.string(),
  ...approvedFields(ALL_FACTS.filter(({ isOnCard }) => isOnCard)),
  photo: z.string().nullable(),
  verifiedAt: z.coerce.date(),
  confirmedAt: z.coerce.date().nullable(),
});

export const CARD_FIELDS = Object.keys(cardShape.shape);
