import { View } from 'react-native';
import { formatInstant } from '#domain/basics/time.js';
import { useUser } from '../../../hooks/useUser';
import { ContactRow, Card, Fact, Notice } from '../../kit';

/** Whose request this is, and when its next step is due. */
export function CustomerCard({ request: { userId, customerName, customerPhone, dueAt, overdue } }) {
  const user = useUser();
  return (
    <Card isOutlined>
      <View className="-my-3">
        <ContactRow name={customerName} part="Customer" phone={customerPhone} />
      </View>
      <Fact
        label="Next step by"
        value={dueAt && formatInstant(dueAt)}
        color={overdue ? 'bad' : 'ink'}
      />
      {userId === user.id && <Notice>This is yours, so a colleague must handle it.</Notice>}
    </Card>
  );
}
