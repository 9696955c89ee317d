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

export function ReviewHeading({ listing }) {
  const { title, status, submission, submittedAt, dueAt, ownerName } = listing;
  const now = useNow();
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2 pb-2">
        {dueAt ? (
          <>
            <Pill tone="info" label={SUBMISSIONS[submission]} />
            <Deadline timeLeft={new Date(dueAt) - now} />
          </>
        ) : (
          <Pill {...LISTING_LIFECYCLE.states[status]} />
        )}
      </View>
      <Text selectable variant="section">
        {title}
      </Text>
      <Text weight="medium">{`${priceText(listing)} · ${placeText(listing)}`}</Text>
      <Text color="muted">
        {`Sent ${formatAge(submittedAt, now)}${ownerName ? ` by ${ownerName}` : ''}`}
      </Text>
    </View>
  );
}
