import { View } from 'react-native';
import { formatInstant } from '#domain/basics/time.js';
import { MARKS } from '#domain/enquiries/choosing.js';
import { VERDICTS } from '#domain/enquiries/fit.js';
import { EnquiryPreview } from '../enquiries/EnquiryPreview';
import { dayLabel, partyName } from '../enquiries/threadText';
import { IntroductionFacts } from '../introductions/IntroductionFacts';
import { Icon, IconButton, Pill, Text, Touchable } from '../kit';

function Progress({ enquiry: { visitAt, hasAcceptedOffer, mark } }) {
  const pills = [
    hasAcceptedOffer && { label: 'Offer accepted', tone: 'info', icon: 'tag' },
    visitAt && { label: `Visit on ${formatInstant(visitAt)}`, tone: 'info', icon: 'calendar' },
    mark === 'unlikely' && { label: MARKS.unlikely, icon: 'thumbs-down' },
  ];
  return pills.filter(Boolean).map((pill) => <Pill key={pill.label} {...pill} />);
}

function Heading({ enquiry: { otherParty, unreadCount, fit, createdAt }, now }) {
  const { label, tone } = VERDICTS[fit.verdict];
  return (
    <View>
      <Text variant="row" weight={unreadCount ? 'bold' : 'semibold'} numberOfLines={1}>
        {partyName(otherParty)}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="caption" weight="semibold" color={tone === 'neutral' ? 'muted' : tone}>
          {label}
        </Text>
        <Text variant="caption" color="muted">
          {dayLabel(createdAt, now)}
        </Text>
      </View>
    </View>
  );
}

/** One enquiry among a listing's. A closed one can be opened, but neither ticked nor starred. */
export function SeekerRow({ enquiry, now, isOpen, isTicked, onOpen, onTick, onMark }) {
  const { otherParty, introduction, fit, mark, status, lastMessage } = enquiry;
  const name = partyName(otherParty);
  const isStarred = mark === 'starred';
  const isUnderWay = status !== 'closed';
  const ground = isTicked ? 'bg-wash' : '';
  return (
    <View className={`flex-row border-b border-line px-1 ${isOpen ? 'bg-fill' : ground}`}>
      {isUnderWay && (
        <Touchable
          role="checkbox"
          label={`Select ${name}`}
          aria-checked={isTicked}
          onPress={onTick}
          className="w-12 items-center pt-4"
        >
          <Icon
            name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={isTicked ? 'brand' : 'outline'}
          />
        </Touchable>
      )}
      <Touchable
        onPress={onOpen}
        aria-current={isOpen ? 'page' : undefined}
        className={`flex-1 gap-1.5 py-3 ${isUnderWay ? '' : 'px-3'}`}
      >
        <Heading {...{ enquiry, now }} />
        {introduction && <IntroductionFacts {...{ introduction, fit }} />}
        <Progress enquiry={enquiry} />
        {(lastMessage || !introduction) && <EnquiryPreview enquiry={enquiry} />}
      </Touchable>
      {isUnderWay && (
        <IconButton
          role="switch"
          aria-checked={isStarred}
          label={`Star ${name}`}
          icon={isStarred ? 'star-circle' : 'star-outline'}
          color={isStarred ? 'brand' : 'outline'}
          className="mt-1.5"
          writes
          onPress={() => onMark(isStarred ? null : 'starred')}
        />
      )}
    </View>
  );
}
