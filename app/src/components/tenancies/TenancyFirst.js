import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate, formatMonth } from '#domain/basics/time.js';
import { useRentAgendaQuery } from '../../redux/api/tenanciesApi';
import { Body, Button, Card, Icon, Text } from '../kit';
import { PayFrame, PayPending } from '../payments/PayFrame';

function RentChoice({ rent: { tenancyId, month, address, left, dueDate, state } }) {
  const navigation = useNavigation();
  const [amount, day] = [formatRupees(left), formatDate(dueDate)];
  return (
    <Card
      isOutlined
      className="flex-row items-center"
      onPress={() => navigation.replace('Pay', { tenancyId, month })}
    >
      <View className="flex-1 gap-1">
        <Text variant="row" weight="semibold">{`Rent for ${formatMonth(month)}`}</Text>
        <Text color="muted">{address}</Text>
        <Text variant="label" color={state === 'overdue' ? 'bad' : 'label'}>
          {state === 'overdue' ? `${amount} overdue since ${day}` : `${amount} due on ${day}`}
        </Text>
      </View>
      <Icon name="chevron-right" color="outline" />
    </Card>
  );
}

/** Rent paid outside its book would still show as owed there, so the books are offered before `children`. */
export function TenancyFirst({ children }) {
  const query = useRentAgendaQuery();
  const [isPassed, setIsPassed] = useState(false);
  // An offline copy has no timestamp, and may predate a tenancy.
  const rents = query.fulfilledTimeStamp && query.data.rentsDue;
  // Once the steps have begun, news of a tenancy must not take their place.
  if (!isPassed && rents?.length === 0) setIsPassed(true);
  if (isPassed) return children;
  if (!rents) return <PayPending query={query} />;
  return (
    <PayFrame title="Pay rent">
      <Body
        footer={
          <Button kind="secondary" title="Pay a different rent" onPress={() => setIsPassed(true)} />
        }
      >
        <Text color="label">
          Choose the tenancy, so that its rent book and receipts show this payment.
        </Text>
        {rents.map((rent) => (
          <RentChoice key={rent.tenancyId} rent={rent} />
        ))}
      </Body>
    </PayFrame>
  );
}
