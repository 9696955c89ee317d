import { useNavigation } from '@react-navigation/native';
import { useUnreadNotificationsQuery } from '../../redux/api/notificationsApi';
import { IconButton } from '../kit';

export function InboxButton() {
  const navigation = useNavigation();
  const count = useUnreadNotificationsQuery().data?.count;
  return (
    <IconButton
      icon="bell"
      label={count ? `Inbox, ${count} unread` : 'Inbox'}
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
