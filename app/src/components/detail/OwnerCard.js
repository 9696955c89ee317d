import { View } from 'react-native';
import { formatMonth } from '#domain/basics/time.js';
import { REPLY_HABITS } from '#domain/enquiries/replying.js';
import { useOwnerCardQuery } from '../../redux/api/statsApi';
import { Avatar, Icon, Row, Text } from '../kit';

function Line({ icon, children }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={15} color="muted" />
      <Text color="label" className="flex-1">
        {children}
      </Text>
    </View>
  );
}

/** Who a member would be dealing with. */
export function OwnerCard({ listing: { id, ownerName } }) {
  const { currentData: card } = useOwnerCardQuery(id);
  return (
    <View className="rounded-[20px] bg-wash px-4">
      <Row
        leading={<Avatar name={ownerName} />}
        title={ownerName}
        detail="Owner. You deal with them directly."
      />
      {card?.since && (
        <View className="gap-1.5 border-t border-line py-3">
          <Line icon="calendar">{`On Chaabi since ${formatMonth(card.since)}`}</Line>
          {card.replies && <Line icon="clock">{REPLY_HABITS[card.replies]}</Line>}
        </View>
      )}
    </View>
  );
}
