import { View } from 'react-native';
import { HOUR, formatAge, formatDuration } from '#domain/basics/time.js';
import { countOf } from '#domain/basics/words.js';
import { LISTING_LIFECYCLE, SUBMISSIONS } from '#domain/listings/lifecycle.js';
import { placeText, priceText } from '#domain/listings/wording.js';
import { useNow } from '../../hooks/useNow';
import { Pill, Text } from '../kit';

// Against a target of two days, "1 day" would say too little.
const inHours = (time) =>
  time < HOUR ? formatDuration(time) : countOf(Math.floor(time / HOUR), 'hour');

function Deadline({ timeLeft }) {
  return timeLeft < 0 ? (
    <Pill tone="bad" icon="clock" label={`Overdue by ${formatDuration(-timeLeft)}`} />
  ) : (
    <Pill icon="clock" label={`Due in ${inHours(timeLeft)}`} />
  );
}

function Standing({ listing: { status, submission, dueAt }, now }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {dueAt ? (
        <>
          <Pill tone="info" label={SUBMISSIONS[submission]} />
          <Deadline timeLeft={new Date(dueAt) - now} />
        </>
      ) : (
        <Pill {...LISTING_LIFECYCLE.states[status]} />
      )}
    </View>
  );
}

export function ReviewHeading({ listing, isDense }) {
  const { title, submittedAt, ownerName } = listing;
  const now = useNow();
  return (
    <View className={`gap-3 ${isDense ? 'flex-row-reverse items-start' : ''}`}>
      <Standing listing={listing} now={now} />
      <View className={`gap-1 ${isDense ? 'flex-1' : ''}`}>
        <Text selectable variant="section">
          {title}
        </Text>
        <View className={isDense ? 'flex-row flex-wrap gap-x-3' : 'gap-1'}>
          <Text weight="medium">{`${priceText(listing)} · ${placeText(listing)}`}</Text>
          <Text color="muted">
            {`Sent ${formatAge(submittedAt, now)}${ownerName ? ` by ${ownerName}` : ''}`}
          </Text>
        </View>
      </View>
    </View>
  );
}
