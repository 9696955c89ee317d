import * as z from 'zod';
import { ALL_FACTS, byFact, isAlwaysStated } from './facts.js';

/** Some facts of an approved listing, as a response's fields. */
export const approvedFields = (facts) =>
  byFact(
    (fact) => (fact.isList || isAlwaysStated(fact) ? fact.shape : fact.shape.nullable()),
    facts,
  );

/** A card leaves these out when they are not stated, which keeps a page of results small. */
export const OPTIONAL_CARD_FACTS = ALL_FACTS.filter(({ isOnCardIfStated }) => isOnCardIfStated);

/** As much of a listing as a list shows. */
export const cardShape = z.object({
  id: z.string(),
  ...approvedFields(ALL_FACTS.filter(({ isOnCard }) => isOnCard)),
  ...byFact(({ shape }) => shape.nullish(), OPTIONAL_CARD_FACTS),
  photo: z.string().nullable(),
  photoCount: z.int(),
  verifiedAt: z.coerce.date(),
  confirmedAt: z.coerce.date().nullable(),
});

export const CARD_FIELDS = Object.keys(cardShape.shape);
