import { describeAccount } from '#domain/payments/payees.js';
import { Avatar, Row } from '../kit';

/** A payee or a payout account. Also takes Row's props. */
export function AccountRow({ account, ...rowProps }) {
  return (
    <Row
      leading={<Avatar icon="bank-outline" />}
      title={account.name}
      detail={describeAccount(account)}
      {...rowProps}
    />
  );
}
