import { useNavigationContainerRef } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { isOnboarded } from '#domain/accounts/accounts.js';
import { linking } from './linking';

// Only what texts link to: the page on which one person signed out is not for the next to land on.
const KEPT_THROUGH_SIGN_IN = ['LinkedNotice', 'Inbox', 'Tenancies'];

/** The navigation container's props for links. A text's link waits while its reader signs in. */
export function useLinks(user) {
  const ref = useNavigationContainerRef();
  const waiting = useRef(null);
  const isMember = Boolean(user) && isOnboarded(user);

  return useMemo(() => {
    function readLink(path, config) {
      const state = linking.getStateFromPath(path, config);
      const route = state?.routes.at(-1);
      if (!isMember && KEPT_THROUGH_SIGN_IN.includes(route?.name)) waiting.current = route;
      return state;
    }

    function followWaitingLink() {
      if (!isMember || !waiting.current) return;
      const { name, params } = waiting.current;
      waiting.current = null;
      ref.resetRoot({ routes: [{ name: 'Tabs' }, { name, params }] });
    }

    return {
      ref,
      linking: { ...linking, getStateFromPath: readLink },
      onReady: followWaitingLink,
      onStateChange: followWaitingLink,
    };
  }, [isMember, ref]);
}
