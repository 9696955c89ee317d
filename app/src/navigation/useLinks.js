import { useNavigationContainerRef } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useMemo, useRef, useState } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'react-redux';
import { leftOff, selectErrand, takeErrand } from '../redux/slices/guestSlice';
import { isWorthKeeping, routesAfterChange, routesForGuest } from './arrivals';
import { linking } from './linking';

/**
 * The navigation container's props, for a container that is made anew whenever `standing` changes.
 * @param {import('./audiences').Standing} standing
 */
export function useLinks(standing) {
  const ref = useNavigationContainerRef();
  const store = useStore();
  const [openedAs, setOpenedAs] = useState(null);
  const arrivedAt = useRef(null);

  return useMemo(() => {
    // Only a new container uses these, but one that loses them starts again.
    const routes = openedAs && routesAfterChange(standing, store.getState());
    // It also reads the link that opened the app once more, even when given its routes.
    const isLinkSpent = Boolean(routes) && openedAs !== standing;

    function readLink(path, config) {
      const state = linking.getStateFromPath(path, config);
      if (!state || isLinkSpent || standing === 'member') return state;
      if (standing === 'guest') return { routes: routesForGuest(state.routes, store.getState()) };
      if (isWorthKeeping(state.routes)) store.dispatch(leftOff({ routes: state.routes }));
      return state;
    }

    /** A phone may close the app while its user is away reading the code. */
    async function launchLink() {
      if (isLinkSpent) return null;
      const errand = standing === 'guest' && selectErrand(store.getState());
      return (
        (await Linking.getInitialURL()) ?? (errand ? createURL(`/sign-in?to=${errand.kind}`) : null)
      );
    }

    const topKey = () => ref.getRootState()?.routes.at(-1).key;

    function onReady() {
      setOpenedAs(standing);
      arrivedAt.current = topKey();
    }

    /** An errand that its screen could not finish must not be set off by a later visit. */
    function onStateChange() {
      if (standing === 'member' && topKey() !== arrivedAt.current) store.dispatch(takeErrand());
    }

    return {
      ref,
      linking: { ...linking, getStateFromPath: readLink, getInitialURL: launchLink },
      initialState: routes ? { routes } : undefined,
      onReady,
      onStateChange,
    };
  }, [openedAs, ref, standing, store]);
}
