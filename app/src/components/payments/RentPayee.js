import { formatRupees } from '#domain/basics/rupees.js';
import { formatMonth } from '#domain/basics/time.js';
import { AMOUNT_LIMITS } from '#domain/payments/pricing.js';
import { itemsOf } from '../../redux/api/api';
import { usePayeesInfiniteQuery } from '../../redux/api/payeesApi';
import { Button, Card, Fact, Field, Notice, Text } from '../kit';
import { AccountRow } from './AccountRow';

/** The rent that a payment is for, with a warning until this account has been paid once. */
export function RentTerms({ rent: { address, month, left }, isUntried }) {
  return (
    <>
      <Card isOutlined>
        <Text variant="row" weight="semibold">
          {address}
        </Text>
        <Fact label="Rent for" value={formatMonth(month)} />
        <Fact label="Left to pay" value={formatRupees(left)} />
      </Card>
      {left < AMOUNT_LIMITS.min && (
        <Notice>{`The smallest card payment is ${formatRupees(AMOUNT_LIMITS.min)}. What is over stays as your credit.`}</Notice>
      )}
      {isUntried && (
        <Notice tone="waiting" title="We have not verified this landlord">
          Check the account’s name and number with them in person before you pay.
        </Notice>
      )}
    </>
  );
}

export function SavedLandlords({ onChosen }) {
  const query = usePayeesInfiniteQuery();
  const landlords = itemsOf(query.data).filter(({ category }) => category === 'rent');
  if (landlords.length === 0 && !query.hasNextPage) return null;
  return (
    <Field label="Choose a saved payee, or type a new one below">
      {landlords.map((payee) => (
        <AccountRow key={payee.id} account={payee} onPress={() => onChosen(payee)} />
      ))}
      {query.hasNextPage && (
        <Button
          kind="quiet"
          isSmall
          title="Show more"
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Field>
  );
}
