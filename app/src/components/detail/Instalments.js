import { useNavigation } from '@react-navigation/native';
import { purchaseOnLoan } from '#domain/loans/emi.js';
import { useSettingsQuery } from '../../redux/api/accountApi';
import { Button } from '../kit';

/** The route to Loans, with what is left of a price after the down payment. */
export const toLoans = (price) => ['Loans', { amount: String(purchaseOnLoan(price).amount) }];

/** Loans carries on from the figures of the whole cost. */
export function OtherLoanTerms({ price }) {
  const navigation = useNavigation();
  const settings = useSettingsQuery(undefined, { refetchOnMountOrArgChange: false });
  if (!settings.data?.lenderName) return null;
  return (
    <Button
      kind="quiet"
      isSmall
      title="Try other loan terms"
      className="-my-2 -ml-4 self-start"
      onPress={() => navigation.navigate(...toLoans(price))}
    />
  );
}
