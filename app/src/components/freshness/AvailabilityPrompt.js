import { View } from 'react-native';
import { formatDay } from '#domain/basics/time.js';
import { expiresAt } from '#domain/listings/freshness.js';
import { Text } from '../kit';
import { useUnsavedWork } from '../posting/useUnsavedWork';
import { AvailabilityAnswers } from './AvailabilityAnswers';

/** The question and its answers, for a page that shows an owner their own listing. */
export function AvailabilityPrompt({ listing }) {
  const reopening = useUnsavedWork(listing.id).unsavedNote
    ? 'Relist it with your changes, or discard them to reopen it at once.'
    : 'It is unchanged, so it can go live again at once.';
  return (
    <AvailabilityAnswers listing={listing} className="mt-1.5 rounded-2xl bg-wash p-3.5">
      <View className="gap-0.5">
        <Text variant="label">Still available?</Text>
        <Text color="label">
          {listing.canReopen
            ? reopening
            : `It closes on ${formatDay(expiresAt(listing))} unless you confirm it.`}
        </Text>
      </View>
    </AvailabilityAnswers>
  );
}
