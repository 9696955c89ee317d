import { ActivityIndicator, FlatList, View } from 'react-native';
import { istDate } from '#domain/basics/time.js';
import { isIntroduced } from '#domain/enquiries/introductions.js';
import { GUTTER, colors } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { useLoadEarlierMessagesMutation } from '../../redux/api/enquiriesApi';
import { OwnIntroduction } from '../introductions/OwnIntroduction';
import { SeekerIntroduction } from '../introductions/SeekerIntroduction';
import { Button, Card, Notice, Pill, Text, usePageMargin } from '../kit';
import { MessageItem } from './MessageItem';
import { SafetyLine } from './SafetyLine';
import { dayLabel, partyName } from './threadText';
import { UnsentMessage } from './UnsentMessage';
import { useUnsentMessages } from './useUnsentMessages';

function Beginning({ enquiry }) {
  const { otherParty, ownerId } = enquiry;
  if (otherParty.id === ownerId) {
    return (
      <View className="gap-2">
        <SafetyLine />
        <OwnIntroduction enquiry={enquiry} />
      </View>
    );
  }
  if (isIntroduced(enquiry)) {
    return (
      <Card isOutlined>
        <Text variant="label">{`About ${partyName(otherParty)}`}</Text>
        <SeekerIntroduction enquiry={enquiry} />
      </Card>
    );
  }
  return (
    <Notice icon="message-circle">
      {`${partyName(otherParty)} asked about your property. Their number stays private unless they send it.`}
    </Notice>
  );
}

/** A thread, resting on its newest message. Earlier ones load as the user scrolls up. */
export function MessageList({ ref, enquiry, onRevise }) {
  const { id, messages, status } = enquiry;
  const now = useNow();
  const margin = usePageMargin();
  const unsent = useUnsentMessages(enquiry);
  const [loadEarlierMessages, earlier] = useLoadEarlierMessagesMutation();
  const newestFirst = [...messages].reverse();
  const hasEarlier = messages[0]?.number > 1;
  const loadEarlier = () => loadEarlierMessages({ id, before: messages[0].number });

  function renderRow({ item: message, index }) {
    const previous = newestFirst[index + 1];
    const startsDay = previous ? istDate(previous.at) !== istDate(message.at) : !hasEarlier;
    return (
      <View className="pt-1.5">
        {startsDay && (
          <View className="self-center py-3">
            <Pill label={dayLabel(message.at, now)} />
          </View>
        )}
        <MessageItem {...{ message, enquiry, onRevise }} />
      </View>
    );
  }

  const loadingEarlier = earlier.isError ? (
    <Button kind="quiet" isSmall title="Load earlier messages" onPress={loadEarlier} />
  ) : (
    <ActivityIndicator aria-label="Loading earlier messages" color={colors.brand} />
  );

  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      className="flex-1 bg-wash"
      style={{ marginHorizontal: -margin }}
      contentContainerStyle={{ paddingVertical: GUTTER, paddingHorizontal: GUTTER + margin }}
      keyboardShouldPersistTaps="handled"
      data={newestFirst}
      renderItem={renderRow}
      initialNumToRender={20}
      onEndReached={() => hasEarlier && !earlier.isLoading && !earlier.isError && loadEarlier()}
      ListHeaderComponent={
        <View>
          {unsent.map((message) => (
            <UnsentMessage key={message.clientId} message={message} canSend={status !== 'closed'} />
          ))}
        </View>
      }
      ListFooterComponent={hasEarlier ? loadingEarlier : <Beginning enquiry={enquiry} />}
    />
  );
}
