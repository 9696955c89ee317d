import { memo } from 'react';
import { quotePhrases } from '#domain/flags/text.js';
import { phoneNumbersIn } from '#domain/input/phones-in-text.js';
import { Notice } from '../../kit';

const numbersAsTyped = (text) =>
  phoneNumbersIn(text).map(({ start, end }) => text.slice(start, end).replace(/\s+/g, ' '));

/** For an owner, who reads their own words whole and could not tell otherwise. */
export const HiddenNumbersNotice = memo(function HiddenNumbersNotice({ texts }) {
  const numbers = new Set(texts.filter(Boolean).flatMap(numbersAsTyped));
  if (numbers.size === 0) return null;
  return (
    <Notice tone="waiting" icon="eye-off" title="Phone numbers are hidden">
      {`Seekers see “[hidden]” in place of ${quotePhrases([...numbers])}. They can still contact you through Chaabi.`}
    </Notice>
  );
});
