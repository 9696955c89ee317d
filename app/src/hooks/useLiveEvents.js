import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { screenOfNotice } from '#domain/notices/catalogue.js';
import { api } from '../redux/api/api';
import { showMessage, showReadMark } from '../redux/api/enquiriesApi';
import { useReadNotificationMutation } from '../redux/api/notificationsApi';
import { keepLiveConnection } from '../services/liveConnection';
import { showNews } from '../services/toasts';
import { ALL_NOTICE_TAGS, tagsOfNotice } from '../utils/noticeTargets';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useUser } from './useUser';

/** Keeps the cache in step with the server while the app is in front, and toasts what is news. */
export function useLiveEvents() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [readNotification] = useReadNotificationMutation();
  const hasConnected = useRef(false);

  const refresh = (...tags) => dispatch(api.util.invalidateTags(tags));

  function toast(words, [screen, params], onOpen) {
    const showing = navigation.getState().routes.at(-1);
    if (showing.name === screen && showing.params?.id === params?.id) return;
    if (screen === 'Thread' && showing.params?.thread === params.id) return;
    showNews(words, () => {
      navigation.navigate(screen, params);
      onOpen?.();
    });
  }

  const reactions = {
    ready() {
      refresh(
        'Notification',
        ...(hasConnected.current ? [...ALL_NOTICE_TAGS, 'Contacted'] : ['Enquiry']),
      );
      hasConnected.current = true;
    },
    // This polls where sockets are blocked, and lets requests notice an ended session or no network.
    dropped: () => refresh('Notification', 'Enquiry'),
    enquiry: () => refresh('Enquiry', 'Contacted'),
    inbox_read: () => refresh('Notification'),
    read: (mark) =>
      mark.readerId === user.id ? refresh('EnquiryList') : dispatch(showReadMark(mark)),
    message({ enquiryId, message }) {
      dispatch(showMessage(enquiryId, message));
      if (message.fromId === user.id || message.kind !== 'text') return;
      toast('New message', ['Thread', { id: enquiryId }]);
    },
    notification(notice) {
      refresh('Notification', ...tagsOfNotice(notice));
      const screen = screenOfNotice(notice, navigation.getState().routeNames);
      toast(notice.title, screen, () => readNotification(notice.id));
    },
  };
  const onEvent = useEffectEvent((event) => reactions[event.type]?.(event));

  useEffect(() => {
    if (!isOnline || !isForeground) return undefined;
    return keepLiveConnection((event) => onEvent(event));
  }, [isOnline, isForeground]);
}
