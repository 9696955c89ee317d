import { skipToken } from '@reduxjs/toolkit/query';
import { useListingPayeeQuery, usePayeeQuery } from '../../redux/api/payeesApi';
import { shownData } from '../kit/QueryView';
import { PayPending } from './PayFrame';
import { PaymentSteps } from './PaymentSteps';

/**
 * Loads the saved payee and the listing that Pay was opened with, and then starts its steps.
 * `price` and `deposit` are those of an accepted offer. `BeforeRent` wraps the steps of a rent that
 * is for no listing.
 */
export function NewPayment({
  category: asked,
  listingId,
  payeeId,
  amount,
  price,
  deposit,
  BeforeRent,
}) {
  const payeeQuery = usePayeeQuery(payeeId ?? skipToken);
  const listingQuery = useListingPayeeQuery(listingId ? { listingId, category: asked } : skipToken);

  const awaited = [payeeId && payeeQuery, listingId && listingQuery].find(
    (query) => query && !shownData(query),
  );
  if (awaited) return <PayPending query={awaited} />;

  const { currentData: saved } = payeeQuery;
  const { listing, account, category: usual } = listingQuery.currentData ?? {};
  const category = saved?.category ?? usual ?? asked;
  const steps = (
    <PaymentSteps
      category={category}
      listing={listing}
      agreed={price && { price: Number(price), deposit: Number(deposit ?? 0) }}
      knownPayee={saved ?? account}
      amount={amount ?? (category === 'rent' ? listing?.price : undefined)}
    />
  );
  return category === 'rent' && !listing ? <BeforeRent>{steps}</BeforeRent> : steps;
}
