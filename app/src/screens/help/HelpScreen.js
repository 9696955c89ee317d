import { isOnboarded } from '#domain/accounts/accounts.js';
import { topicsFor } from '#domain/help/answers.js';
import { HOURS_TO_ANSWER } from '#domain/help/rules.js';
import { Answers } from '../../components/help/Answers';
import { HeldConversations, OwnConversations } from '../../components/help/Conversations';
import { Body, Button, Screen, Text } from '../../components/kit';
import { useUser } from '../../hooks/useUser';

export function HelpScreen({ navigation }) {
  const user = useUser();
  const footer = (
    <>
      <Button
        title="Write to us"
        icon="message-circle"
        onPress={() => navigation.navigate('AskForHelp')}
      />
      <Text variant="caption" color="muted" className="text-center">
        {`Our team answers within ${HOURS_TO_ANSWER} hours.`}
      </Text>
    </>
  );
  return (
    <Screen title="Help">
      <Body footer={footer}>
        {user && <OwnConversations />}
        <HeldConversations />
        {topicsFor({ isMember: Boolean(user) && isOnboarded(user) }).map((topic) => (
          <Answers key={topic.title} {...topic} />
        ))}
      </Body>
    </Screen>
  );
}
