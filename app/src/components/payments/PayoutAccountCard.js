import { useNavigation } from '@react-navigation/native';
import { usePayoutAccountQuery } from '../../redux/api/payeesApi';
import { Button, Card, PendingPart, Text } from '../kit';
import { AccountRow } from './AccountRow';

export function PayoutAccountCard() {
  const navigation = useNavigation();
  const query = usePayoutAccountQuery();
  if (!query.data) return <PendingPart name="Your payout account" query={query} />;

  const { account } = query.data;
  const edit = () => navigation.navigate('PayoutAccount');
  return (
    <Card>
      <Text variant="heading">{account ? 'Your payout account' : 'Get paid through Chaabi'}</Text>
      {account ? (
        <>
          <AccountRow account={account} />
          <Button kind="secondary" isSmall title="Change account" writes onPress={edit} />
        </>
      ) : (
        <>
          <Text color="label">
            Add a bank account, and tokens and rent for your listings go straight to it. You receive
            the full amount.
          </Text>
          <Button title="Add payout account" writes onPress={edit} />
        </>
      )}
    </Card>
  );
}
