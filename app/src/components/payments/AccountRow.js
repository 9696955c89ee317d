import { PAYEE_STATUSES, canBePaid } from '#domain/payments/payee-checks.js';
import { describeAccount } from '#domain/payments/payees.js';
import { Avatar, Row } from '../kit';

/** A payee or a payout account. Also takes Row's props. */
export function AccountRow({ account, ...rowProps }) {
  const status = !canBePaid(account) && PAYEE_STATUSES[account.status].label;
  return (
    <Row
      leading={<Avatar icon="bank-outline" />}
      title={account.name}
      detail={[describeAccount(account), status].filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}
