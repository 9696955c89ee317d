import { View } from 'react-native';
import { formatInstant } from '#domain/basics/time.js';
import { CustomerCard } from '../common/staff/CustomerCard';
import { Card, ContactRow, Fact, Notice } from '../kit';

/** Tells staff who wrote, and how far to believe it. */
export function Writer({ request }) {
  const { isUnproven, givenPhone, dueAt, overdue } = request;
  if (!isUnproven) return <CustomerCard request={request} />;
  return (
    <Card isOutlined>
      <Notice tone="waiting" title="Unproven: this could be anybody">
        They were not signed in. Tell them nothing about any account, not even that there is one,
        and change nothing on their word alone.
      </Notice>
      {givenPhone && (
        <View className="-my-3">
          <ContactRow name="Number that they typed" part="Writer" phone={givenPhone} />
        </View>
      )}
      <Fact
        label="Next step by"
        value={dueAt && formatInstant(dueAt)}
        color={overdue ? 'bad' : 'ink'}
      />
    </Card>
  );
}
