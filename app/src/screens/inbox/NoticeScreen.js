import { View } from 'react-native';
import { formatInstant } from '#domain/basics/time.js';
import { NOTICES } from '#domain/notices/catalogue.js';
import { Avatar, Body, Button, QueryView, Screen, Text } from '../../components/kit';
import { useNotificationQuery } from '../../redux/api/notificationsApi';
import { iconOfNotice } from '../../utils/noticeTargets';

function NoticeInFull({ notice, onNavigate }) {
  const { text, next, opens } = NOTICES[notice.kind]?.ownPage ?? {};
  return (
    <Body footer={next && <Button title={next} onPress={() => onNavigate(...opens)} />}>
      <Avatar icon={iconOfNotice(notice)} size={64} />
      <View className="gap-1">
        <Text variant="section">{notice.title}</Text>
        <Text color="muted">{formatInstant(notice.createdAt)}</Text>
      </View>
      <Text variant="row">{notice.body}</Text>
      {text && (
        <Text variant="input" color="label">
          {text}
        </Text>
      )}
    </Body>
  );
}

/** For news that has no other screen to open. */
export function NoticeScreen({ navigation, route }) {
  return (
    <Screen title="From Chaabi">
      <QueryView query={useNotificationQuery(route.params.id)}>
        {(notice) => <NoticeInFull notice={notice} onNavigate={navigation.popTo} />}
      </QueryView>
    </Screen>
  );
}
