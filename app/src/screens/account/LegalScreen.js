import { OperatorDetails } from '../../components/account/OperatorDetails';
import { Body, Screen, Section, Text } from '../../components/kit';
import { LEGAL_PAGES } from '../../constants/legal';

export function LegalScreen({ route }) {
  const { title, parts } = LEGAL_PAGES[route.name];
  return (
    <Screen title={title}>
      <Body>
        {Object.entries(parts).map(([heading, words]) => (
          <Section key={heading} title={heading}>
            <Text variant="input" color="label">
              {words}
            </Text>
          </Section>
        ))}
        <OperatorDetails />
      </Body>
    </Screen>
  );
}
