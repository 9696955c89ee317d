import { useNavigation } from '@react-navigation/native';
import { formatMonth } from '#domain/basics/time.js';
import { usualAmountFor } from '#domain/tenancies/book.js';
import { Button, ButtonRow } from '../kit';
import { PayByUpi } from './upi/PayByUpi';

/** One of a tenancy's months, as Home's next rent comes from the server. */
export const rentOf = ({ id, landlordName, upi }, row) => ({
  toPay: usualAmountFor(row),
  ...row,
  ...{ tenancyId: id, landlordName, upi },
});

/** Pays by card or, when the landlord has a UPI ID, offers both. Also takes Button's props. */
export function PayRentButton({ rent, title, ...buttonProps }) {
  const navigation = useNavigation();
  const { tenancyId, month, upi } = rent;
  const label = `Pay rent for ${formatMonth(month)}`;
  const byCard = { writes: true, onPress: () => navigation.push('Pay', { tenancyId, month }) };
  if (!upi) return <Button title={title ?? label} label={label} {...byCard} {...buttonProps} />;
  return (
    <ButtonRow>
      <Button
        kind="secondary"
        title="By card"
        label={`${label} by card`}
        {...byCard}
        {...buttonProps}
      />
      <PayByUpi rent={rent} className="grow" {...buttonProps} />
    </ButtonRow>
  );
}
