import { useState } from 'react';
import { View } from 'react-native';
import { formatInstant } from '#domain/basics/time.js';
import { Bubble } from '../enquiries/Bubble';
import { Button, Text } from '../kit';

// Few enough that the latest is in view when the page opens.
const SHOWN_AT_FIRST = 4;

/** @param {{ messages: object[], isForStaff?: boolean }} props */
export function Messages({ messages, isForStaff = false }) {
  const [hidden, setHidden] = useState(Math.max(0, messages.length - SHOWN_AT_FIRST));
  const writer = isForStaff ? 'Writer' : 'You';
  return (
    <View className="gap-3">
      {hidden > 0 && (
        <Button kind="quiet" isSmall title="Show earlier messages" onPress={() => setHidden(0)} />
      )}
      {messages.slice(hidden).map(({ id, text, isFromStaff, createdAt }) => {
        const isOwn = isFromStaff === isForStaff;
        return (
          <Bubble key={id} text={text} isOwn={isOwn}>
            <Text variant="caption" color={isOwn ? 'white' : 'muted'} className="mt-1">
              {`${isFromStaff ? 'Chaabi team' : writer} · ${formatInstant(createdAt)}`}
            </Text>
          </Bubble>
        );
      })}
    </View>
  );
}
