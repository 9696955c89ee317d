import { View } from 'react-native';
import { awaitsAnswer } from '#domain/listings/freshness.js';
import { Button } from '../kit';
import { useAvailability } from './useAvailability';

/** Answers "Still available?" or reopens, beneath `children`. With neither to do, it draws nothing. */
export function AvailabilityAnswers({ listing, className = '', children }) {
  const { closingWords, keep, isKeeping, close } = useAvailability(listing);
  const isAsked = awaitsAnswer(listing);
  if (!isAsked && !listing.canReopen) return null;
  return (
    <View className={`gap-2.5 ${className}`}>
      {children}
      <View className="flex-row flex-wrap gap-x-1">
        <Button
          kind="secondary"
          isSmall
          title={isAsked ? 'Yes, available' : 'Reopen'}
          className="bg-white"
          writes
          isBusy={isKeeping}
          onPress={keep}
        />
        {isAsked && (
          <Button kind="quiet" isSmall title={closingWords.answer} writes onPress={close} />
        )}
      </View>
    </View>
  );
}
