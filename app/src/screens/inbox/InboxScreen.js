import { screenOfNotice } from '#domain/notices/catalogue.js';
import { InboxAnswers } from '../../components/freshness/InboxAnswers';
import { NotificationRow } from '../../components/inbox/NotificationRow';
import { HeaderButton, PagedList, Screen } from '../../components/kit';
import { InboxEntry } from '../../components/tenancies/InboxEntry';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import {
  useNotificationsInfiniteQuery,
  useReadAllNotificationsMutation,
  useReadNotificationMutation,
  useUnreadNotificationsQuery,
} from '../../redux/api/notificationsApi';
import { withToast } from '../../services/toasts';

const EMPTY = {
  icon: 'bell',
  title: 'Nothing new',
  message: 'News of your enquiries, listings, payments and bookings arrives here.',
};

export function InboxScreen({ navigation }) {
  const now = useNow();
  const isOnline = useIsOnline();
  const notifications = useNotificationsInfiniteQuery();
  const hasUnread = useUnreadNotificationsQuery().data?.count > 0;
  const [readOne] = useReadNotificationMutation();
  const [readAll] = useReadAllNotificationsMutation();

  function open(notification) {
    if (isOnline && !notification.readAt) readOne(notification.id);
    navigation.navigate(...screenOfNotice(notification, navigation.getState().routeNames));
  }

  return (
    <Screen
      title="Inbox"
      actions={
        hasUnread && (
          <HeaderButton
            icon="check"
            title="Mark all read"
            writes
            onPress={() => withToast(readAll())}
          />
        )
      }
    >
      <PagedList
        query={notifications}
        empty={EMPTY}
        renderItem={({ item }) => (
          <>
            <NotificationRow notification={item} now={now} onPress={() => open(item)} />
            <InboxAnswers notification={item} />
            <InboxEntry notification={item} />
          </>
        )}
      />
    </Screen>
  );
}
