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

/** A guest is given no pin, and the centre of the locality in its stead. */
export const PLACE_AS_SEEN = {
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  centre: z
    .object({ lat: z.number(), lng: z.number() })
    .nullish()
    .describe('For a guest, who gets no pin: the centre of the locality, if that is known'),
};

/** A card in a list that guests may read too. */
export const seenCardShape = cardShape.extend(PLACE_AS_SEEN);

export const CARD_FIELDS = Object.keys(cardShape.shape);
