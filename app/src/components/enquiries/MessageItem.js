import { View } from 'react-native';
import { sideOf } from '#domain/enquiries/lifecycle.js';
import { Avatar, Card, Text } from '../kit';
import { Bubble, Stamp } from './Bubble';
import { PROPOSAL_WORDING } from './proposalWording';
import { Standing } from './Standing';

/** Typed words as a bubble, or a step of a visit or offer as a card. The latest step has the buttons. */
export function MessageItem({ message, enquiry, onRevise }) {
  const { kind, text, number, at } = message;
  const { otherParty, messages } = enquiry;
  const isOwn = message.fromId !== otherParty.id;
  const isRead = number <= enquiry[`${sideOf(enquiry, otherParty.id)}ReadUpTo`];

  if (kind === 'text') {
    return (
      <Bubble text={text} isOwn={isOwn}>
        <Stamp {...{ at, isOwn, isRead }} color={isOwn ? 'disabled' : 'muted'} />
      </Bubble>
    );
  }

  const [step, terms] = text.split('\n');
  const isLatest = messages.findLast((other) => other.kind === kind) === message;
  // A live message arrives ahead of the proposal that it tells of.
  const isCaughtUp = number <= enquiry.messageCount;
  return (
    <Card isOutlined className={`w-[88%] max-w-[360px] ${isOwn ? 'self-end' : 'self-start'}`}>
      <View className="flex-row gap-3">
        <Avatar icon={PROPOSAL_WORDING[kind].icon} size={40} />
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="label" className="shrink">
              {step}
            </Text>
            <Stamp {...{ at, isOwn, isRead }} color="muted" />
          </View>
          <Text color={isLatest ? 'ink' : 'muted'}>{terms}</Text>
        </View>
      </View>
      {isLatest && isCaughtUp && (
        <Standing
          enquiry={enquiry}
          kind={kind}
          shownTerms={terms}
          onRevise={() => onRevise(kind)}
        />
      )}
    </Card>
  );
}
