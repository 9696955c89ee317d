import { useNavigation } from '@react-navigation/native';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useSettingsQuery } from '../../redux/api/accountApi';
import { usePausePaymentsMutation, usePayoutAccountQuery } from '../../redux/api/payeesApi';
import { withToast } from '../../services/toasts';
import { useWithFreshCode } from '../common/codes/FreshCode';
import { Button, Card, Notice, PendingPart, SwitchRow, Text } from '../kit';
import { WaitingChange } from '../waiting-changes/WaitingChange';
import { AccountRow } from './AccountRow';

function CheckNotice({ account: { status, refusal } }) {
  if (status === 'refused') {
    return (
      <Notice tone="bad" title="The bank refused this account">
        {refusal}
      </Notice>
    );
  }
  return (
    status === 'pending' && (
      <Notice tone="waiting" icon="clock" title="The bank is checking this account">
        Nobody can pay it until then, which can take a few days. We will tell you when it is done.
      </Notice>
    )
  );
}

function PauseRow({ isPaused }) {
  const withFreshCode = useWithFreshCode();
  const oneAtATime = useOneAtATime();
  const [pause] = usePausePaymentsMutation();
  return (
    <SwitchRow
      title="Pause payments"
      detail={
        isPaused
          ? 'Nobody can pay this account through Chaabi, or see your UPI ID'
          : 'If this account is closed or no longer safe'
      }
      writes
      isOn={isPaused}
      onChange={(isOn) => oneAtATime(() => withToast(withFreshCode(() => pause(isOn))))}
    />
  );
}

export function PayoutAccountCard() {
  const navigation = useNavigation();
  const query = usePayoutAccountQuery();
  const takesCards = useSettingsQuery().data?.paymentsAvailable !== false;
  useRefreshOnReturn(query);
  if (!query.data) return <PendingPart name="Your payout account" query={query} />;

  const { account, isPaused, change } = query.data;
  const edit = () => navigation.navigate('PayoutAccount');
  return (
    <>
      {change && (
        <WaitingChange change={change}>
          <AccountRow account={change.account} />
        </WaitingChange>
      )}
      {account && (
        <Card>
          <Text variant="heading">Your payout account</Text>
          <AccountRow account={account} />
          <CheckNotice account={account} />
          {(change || isPaused) && <PauseRow isPaused={isPaused} />}
          <Button kind="secondary" isSmall title="Change account" writes onPress={edit} />
        </Card>
      )}
      {!account && !change && takesCards && (
        <Card>
          <Text variant="heading">Get paid through Chaabi</Text>
          <Text color="label">
            Add a bank account, and tokens and rent for your listings go straight to it. You receive
            the full amount.
          </Text>
          <Button title="Add payout account" writes onPress={edit} />
        </Card>
      )}
    </>
  );
}
