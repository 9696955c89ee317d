import { PAYMENT_CATEGORIES } from '#domain/payments/categories.js';
import { EmptyState } from '../../components/kit';
import { NewPayment } from '../../components/payments/NewPayment';
import { PayFrame } from '../../components/payments/PayFrame';
import { PayMenu } from '../../components/payments/PayMenu';
import { RentPayment } from '../../components/tenancies/RentPayment';
import { TenancyFirst } from '../../components/tenancies/TenancyFirst';
import { useSettingsQuery } from '../../redux/api/accountApi';

/** The choice of what to pay or, once the params say so, the steps of paying it. */
export function PayScreen({ navigation, route: { params = {} } }) {
  const { data: settings } = useSettingsQuery();
  if (settings?.paymentsAvailable === false) {
    return (
      <PayFrame>
        <EmptyState
          icon="credit-card"
          title="Payments are unavailable"
          message="Card payments are not switched on here. Your earlier receipts are safe."
          action={{ title: 'Payment history', onPress: () => navigation.navigate('Payments') }}
        />
      </PayFrame>
    );
  }
  if (params.tenancyId) return <RentPayment key={JSON.stringify(params)} {...params} />;
  const isChosen =
    params.listingId || params.payeeId || Object.hasOwn(PAYMENT_CATEGORIES, params.category);
  return isChosen ? (
    <NewPayment key={JSON.stringify(params)} {...params} BeforeRent={TenancyFirst} />
  ) : (
    <PayMenu />
  );
}
