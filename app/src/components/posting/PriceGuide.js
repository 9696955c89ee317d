import { memo, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { readListingForm } from '#domain/listings/form.js';
import { useDebounced } from '../../hooks/useDebounced';
import { MarketNote } from '../estimates/MarketNote';

const TYPING_PAUSE_MS = 400;

const Guide = memo(function Guide({ values, listingId }) {
  const { listing } = readListingForm(values);
  const areaSqft = useDebounced(listing.areaSqft, TYPING_PAUSE_MS);
  const price = useDebounced(listing.price, TYPING_PAUSE_MS);
  return <MarketNote listing={{ ...listing, id: listingId, areaSqft, price }} />;
});

/** What similar properties ask, following the form as it is filled in. */
export function PriceGuide({ control, listingId }) {
  return <Guide values={useDeferredValue(useWatch({ control }))} listingId={listingId} />;
}
