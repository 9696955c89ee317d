import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { readListingForm } from '#domain/listings/form.js';
import { useDebounced } from '../../hooks/useDebounced';
import { MarketNote } from '../estimates/MarketNote';

const TYPING_PAUSE_MS = 400;

const Guide = memo(function Guide({ values, listingId }) {
  const { listing } = readListingForm(values);
  return <MarketNote listing={{ ...listing, id: listingId }} />;
});

/** What similar properties ask, following the form as it is filled in. */
export function PriceGuide({ control, listingId }) {
  const values = useDebounced(useWatch({ control }), TYPING_PAUSE_MS);
  return <Guide values={values} listingId={listingId} />;
}
