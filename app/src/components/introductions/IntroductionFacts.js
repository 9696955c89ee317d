import { View } from 'react-native';
import { formatDate, istDate } from '#domain/basics/time.js';
import { VERDICTS } from '#domain/enquiries/fit.js';
import { HOUSEHOLDS } from '#domain/enquiries/introductions.js';
import { useNow } from '../../hooks/useNow';
import { Pill, Text } from '../kit';

const DIFFERENCES = {
  household: 'Not a household that your listing welcomes.',
  moveIn: 'Wants to move in before it is available.',
};

const moveInText = (day, today) =>
  day < today ? `Wanted to move on ${formatDate(day)}` : `Moving on ${formatDate(day)}`;

const labelsOf = ({ household, hasPets, moveIn }, today) => ({
  household: HOUSEHOLDS[household],
  hasPets: { true: 'Has pets', false: 'No pets' }[hasPets],
  moveIn: moveIn && moveInText(moveIn, today),
});

/** An introduction in a few lines. With a `fit`, each part shows how it meets the listing's terms. */
export function IntroductionFacts({ introduction, fit }) {
  const today = istDate(useNow());
  const parts = Object.entries(labelsOf(introduction, today)).filter(([, label]) => label);
  return (
    <View className="gap-1.5">
      {Boolean(introduction.work) && <Text color="label">{introduction.work}</Text>}
      {parts.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {parts.map(([name, label]) => (
            <Pill key={name} {...VERDICTS[fit?.[name]]} label={label} />
          ))}
        </View>
      )}
      {Object.entries(DIFFERENCES)
        .filter(([name]) => fit?.[name] === 'differs')
        .map(([name, sentence]) => (
          <Text key={name} variant="caption" color="waiting">
            {sentence}
          </Text>
        ))}
    </View>
  );
}
