import { skipToken } from '@reduxjs/toolkit/query';
import { useListingPayeeQuery, usePayeeQuery } from '../../redux/api/payeesApi';
import { EmptyState, FormSkeleton, Screen } from '../kit';
import { Pending, shownData } from '../kit/QueryView';
import { PaymentSteps } from './PaymentSteps';

const UNPAYABLE = ['own_listing', 'listing_not_live', 'owner_unavailable'];

/**
 * Loads the saved payee and the listing that Pay was opened with, and then starts its steps.
 * `price` and `deposit` are those of an accepted offer.
 */
export function NewPayment({ category: asked, listingId, payeeId, amount, price, deposit }) {
  const payeeQuery = usePayeeQuery(payeeId ?? skipToken);
  const listingQuery = useListingPayeeQuery(listingId ? { listingId, category: asked } : skipToken);

  if (UNPAYABLE.includes(listingQuery.error?.code) && !shownData(listingQuery)) {
    return (
      <Screen title="Pay">
        <EmptyState icon="slash" title="Nothing to pay here" message={listingQuery.error.message} />
      </Screen>
    );
  }
  const awaited = [payeeId && payeeQuery, listingId && listingQuery].find(
    (query) => query && !shownData(query),
  );
  if (awaited) {
    return (
      <Screen title="Pay">
        <Pending query={awaited} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }

  const { currentData: saved } = payeeQuery;
  const { listing, account, category: usual } = listingQuery.currentData ?? {};
  const category = saved?.category ?? usual ?? asked;
  return (
    <PaymentSteps
      category={category}
      listing={listing}
      agreed={price && { price: Number(price), deposit: Number(deposit ?? 0) }}
      knownPayee={saved ?? account}
      amount={amount ?? (category === 'rent' ? listing?.price : undefined)}
    />
  );
}
