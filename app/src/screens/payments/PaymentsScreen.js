import { useState } from 'react';
import { PAYMENT_CATEGORIES } from '#domain/payments/categories.js';
import { Chips, Screen } from '../../components/kit';
import { PaymentList } from '../../components/payments/PaymentList';
import { usePaymentsInfiniteQuery } from '../../redux/api/paymentsApi';

const FILTERS = { all: 'All', ...PAYMENT_CATEGORIES };

/** A category that cannot be fetched, as when offline, is sifted from the whole history. */
function useHistory(category) {
  const whole = usePaymentsInfiniteQuery({});
  const query = usePaymentsInfiniteQuery({ category });
  if (query.currentData || !query.isError || !whole.currentData) return query;
  const pages = whole.currentData.pages.map((page) => ({
    items: page.items.filter((payment) => payment.category === category),
  }));
  return pages.some(({ items }) => items.length > 0) ? { ...whole, currentData: { pages } } : query;
}

export function PaymentsScreen({ navigation }) {
  const [filter, setFilter] = useState('all');
  const category = filter === 'all' ? undefined : filter;
  return (
    <Screen title="Payment history">
      <Chips scrolls label="Category" options={FILTERS} value={filter} onChange={setFilter} />
      <PaymentList
        query={useHistory(category)}
        empty={{
          icon: 'credit-card',
          title: category ? 'No payments of this kind' : 'No payments yet',
          message: 'Each payment appears here with its receipt.',
          action: {
            title: 'Make a payment',
            writes: true,
            onPress: () => navigation.push('Pay', category && { category }),
          },
        }}
      />
    </Screen>
  );
}
