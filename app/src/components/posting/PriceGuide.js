import { memo, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { readListingForm } from '#domain/listing-form.js';
import { useSettled } from '../../hooks/useSettled';
import { MarketNote } from '../estimates/MarketNote';

const TYPING_PAUSE_MS = 400;

const Guide = memo(function Guide({ values, listingId }) {
  const { listing } = readListingForm(values);
  const areaSqft = useSettled(listing.areaSqft, TYPING_PAUSE_MS);
  const price = useSettled(listing.price, TYPING_PAUSE_MS);
  return <MarketNote listing={{ ...listing, id: listingId, areaSqft, price }} />;
});

/** What similar properties ask, following the form as it is filled in. */
export function PriceGuide({ control, listingId }) {
  return <Guide values={useDeferredValue(useWatch({ control }))} listingId={listingId} />;
}
