import { View } from 'react-native';
import { formatInstant } from '#domain/basics/time.js';
import { useUser } from '../../../hooks/useUser';
import { ContactRow, Card, Fact, Notice } from '../../kit';

export const NextStepBy = ({ request: { dueAt, overdue } }) => (
  <Fact
    label="Next step by"
    value={dueAt && formatInstant(dueAt)}
    color={overdue ? 'bad' : 'ink'}
  />
);

/** Whose request this is, and when its next step is due. */
export function CustomerCard({ request }) {
  const { userId, customerName, customerPhone } = request;
  const user = useUser();
  return (
    <Card isOutlined>
      <View className="-my-3">
        <ContactRow name={customerName} part="Customer" phone={customerPhone} />
      </View>
      <NextStepBy request={request} />
      {userId === user.id && <Notice>This is yours, so a colleague must handle it.</Notice>}
    </Card>
  );
}
