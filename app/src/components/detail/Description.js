import { useState } from 'react';
import { View } from 'react-native';
import { Button, Section, Text } from '../kit';

const FOLDED = { lines: 6, characters: 400 };

export function Description({ text }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  if (!text) return null;
  const isLong = text.length > FOLDED.characters || text.split('\n').length > FOLDED.lines;
  return (
    <Section title="About">
      <View>
        <Text
          variant="input"
          color="label"
          numberOfLines={isLong && !isUnfolded ? FOLDED.lines : undefined}
        >
          {text}
        </Text>
        {isLong && (
          <Button
            kind="quiet"
            isSmall
            className="-ml-4 self-start"
            title={isUnfolded ? 'Show less' : 'Read more'}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        )}
      </View>
    </Section>
  );
}
