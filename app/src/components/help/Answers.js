import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Row, Section, Text } from '../kit';

function Answer({ question, answer }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="border-b border-line">
      <Row
        title={question}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="outline" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Text selectable variant="input" color="label" className="pb-4">
          {answer}
        </Text>
      )}
    </View>
  );
}

export const Answers = ({ title, answers }) => (
  <Section title={title}>
    <View className="-mt-2">
      {Object.entries(answers).map(([question, answer]) => (
        <Answer key={question} question={question} answer={answer} />
      ))}
    </View>
  </Section>
);
