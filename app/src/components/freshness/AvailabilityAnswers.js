import { useState } from 'react';
import { View } from 'react-native';
import { awaitsAnswer } from '#domain/listings/freshness.js';
import { DealSheet } from '../deals/DealSheet';
import { dealWordsFor } from '../deals/dealWording';
import { Button } from '../kit';
import { useAvailability } from './useAvailability';

/** Answers "Still available?" or reopens, beneath `children`. With neither to do, it draws nothing. */
export function AvailabilityAnswers({ listing, className = '', children }) {
  const { keep, isKeeping } = useAvailability(listing);
  const [isClosing, setIsClosing] = useState(false);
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
          <Button
            kind="quiet"
            isSmall
            title={dealWordsFor(listing).answer}
            writes
            onPress={() => setIsClosing(true)}
          />
        )}
      </View>
      <DealSheet listing={listing} isOpen={isClosing} onClose={() => setIsClosing(false)} />
    </View>
  );
}
