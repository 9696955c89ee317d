import { useWatch } from 'react-hook-form';
import { readListingForm } from '#domain/listing-form.js';
import { useSettled } from '../../hooks/useSettled';
import { MarketNote } from '../estimates/MarketNote';

const TYPING_PAUSE_MS = 400;

/** What similar properties ask, following the form as it is filled in. */
export function PriceGuide({ control, listingId }) {
  const { listing } = readListingForm(useWatch({ control }));
  const areaSqft = useSettled(listing.areaSqft, TYPING_PAUSE_MS);
  const price = useSettled(listing.price, TYPING_PAUSE_MS);
  return <MarketNote listing={{ ...listing, id: listingId, areaSqft, price }} />;
}
