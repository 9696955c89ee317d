import { useEffect } from 'react';
import { screenOfNotice } from '#domain/notices/catalogue.js';
import { Body, DetailSkeleton, EmptyState, QueryView, Screen } from '../../components/kit';
import {
  useLinkedNotificationsQuery,
  useReadNotificationMutation,
} from '../../redux/api/notificationsApi';

function Forward({ notice, navigation }) {
  const [read] = useReadNotificationMutation();
  useEffect(() => {
    if (!notice.readAt) read(notice.id);
    navigation.replace(...screenOfNotice(notice, navigation.getState().routeNames));
  }, [notice, navigation, read]);
  return <DetailSkeleton />;
}

function NotFound({ navigation }) {
  return (
    <Body>
      <EmptyState
        icon="bell"
        title="This update is not in your inbox"
        message="It may be too old, or it was sent to another number than the one you signed in with."
        action={{ title: 'Open inbox', onPress: () => navigation.replace('Inbox') }}
      />
    </Body>
  );
}

/** Where a text's link leads. It gives way to the screen that its notice is about. */
export function LinkedNoticeScreen({ navigation, route }) {
  return (
    <Screen title="From Chaabi">
      <QueryView query={useLinkedNotificationsQuery(route.params?.k ?? '')}>
        {({ items: [notice] }) =>
          notice ? (
            <Forward notice={notice} navigation={navigation} />
          ) : (
            <NotFound navigation={navigation} />
          )
        }
      </QueryView>
    </Screen>
  );
}
