import { useState } from 'react';
import { formatRupees } from '#domain/basics/rupees.js';
import { Notice } from '../kit';

/** Says so when the quote on an open page is replaced by another. */
export function QuoteChange({ booking }) {
  const [{ quote, providerName }] = useState(booking);
  if (quote === booking.quote && providerName === booking.providerName) return null;
  return (
    <Notice tone="waiting" title="This quote has just changed">
      {`It was ${formatRupees(quote)} from ${providerName}. Check the new one before you decide.`}
    </Notice>
  );
}
