import { useNavigation } from '@react-navigation/native';
import { formatRupees } from '#domain/basics/rupees.js';
import { DOWN_PAYMENT_PERCENT, USUAL_TERMS, purchaseOnLoan } from '#domain/loans/emi.js';
import { useSettingsQuery } from '../../redux/api/accountApi';
import { Button, Text } from '../kit';
import { Totals } from './Totals';

/** The route to Loans, with what is left of a price after the down payment. */
export const toLoans = (price) => ['Loans', { amount: String(purchaseOnLoan(price).amount) }];

/** What buying on a loan would take. Loans carries on from the same figures. */
export function Instalments({ price }) {
  const navigation = useNavigation();
  const settings = useSettingsQuery(undefined, { refetchOnMountOrArgChange: false });
  const { downPayment, amount, emi } = purchaseOnLoan(price);
  const { rate, years } = USUAL_TERMS;
  return (
    <>
      <Totals
        figures={{
          [`${DOWN_PAYMENT_PERCENT}% down payment`]: formatRupees(downPayment),
          'EMI a month': formatRupees(emi),
        }}
      />
      <Text variant="caption" color="muted">
        {`The EMI is a guide, for a loan of ${formatRupees(amount)} at ${rate}% over ${years} years. Stamp duty and registration are extra.`}
      </Text>
      {Boolean(settings.data?.lenderName) && (
        <Button
          kind="quiet"
          isSmall
          title="Try other loan terms"
          className="-my-2 -ml-4 self-start"
          onPress={() => navigation.navigate(...toLoans(price))}
        />
      )}
    </>
  );
}
