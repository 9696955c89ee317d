import { factLabel, factText } from '#domain/listings/facts.js';

/** One of a listing's facts, as a Fact's props. */
export const factProps = (fact, listing) => ({
  label: factLabel(fact, listing),
  value: factText(fact, listing),
});

/** For a fact whose absence is worth saying. */
export const statedText = (fact, listing) => factText(fact, listing) ?? 'Not stated';
