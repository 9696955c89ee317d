import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatInstant } from '#domain/basics/time.js';
import { HELP_LIFECYCLE, HELP_SUBJECTS } from '#domain/help/rules.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useHeldHelpQuery, useOwnHelpInfiniteQuery } from '../../redux/api/helpApi';
import { Card, PagedSection, Pill, RetryButton, Section, Text } from '../kit';

function ConversationCard({ conversation: { id, opening, status, about, updatedAt } }) {
  const navigation = useNavigation();
  return (
    <Card isOutlined onPress={() => navigation.navigate('HelpConversation', { id })}>
      <Text variant="row" numberOfLines={2}>
        {opening}
      </Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <Pill {...HELP_LIFECYCLE.states[status]} />
        {about && <Pill label={HELP_SUBJECTS[about.kind].label} />}
        <Text variant="caption" color="muted">
          {formatInstant(updatedAt)}
        </Text>
      </View>
    </Card>
  );
}

const cardOf = (conversation) => (
  <ConversationCard key={conversation.id} conversation={conversation} />
);

export const OwnConversations = () => (
  <PagedSection title="Your conversations" query={useOwnHelpInfiniteQuery()} className="gap-3">
    {cardOf}
  </PagedSection>
);

/** Those that were begun here without an account. It draws nothing while there are none. */
export function HeldConversations() {
  const query = useHeldHelpQuery();
  useRefreshOnReturn(query);
  if (!query.data?.length && !query.isError) return null;
  return (
    <Section title="Sent from this device">
      {query.data?.map(cardOf)}
      {query.isError && (
        <RetryButton query={query} isSmall={false} title="Could not refresh. Retry" />
      )}
    </Section>
  );
}
