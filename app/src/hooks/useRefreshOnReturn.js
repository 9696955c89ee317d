import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

// Starting a request redraws the screen, which must not hold up its return.
const PAINT_FIRST_MS = 200;

/**
 * Reads a query again when its user comes back, from another screen or another app. A screen stays
 * mounted meanwhile, so without this it would show what it loaded when it was first opened.
 */
export function useRefreshOnReturn(query) {
  const screen = use(NavigationContext);
  const refresh = useEffectEvent(() => query.isUninitialized || query.refetch());
  useEffect(() => {
    if (!screen) return undefined;
    const isInView = () => screen.isFocused() && AppState.currentState !== 'background';
    let wasInView = isInView();
    let timer;
    function onChange() {
      if (isInView() === wasInView) return;
      wasInView = !wasInView;
      clearTimeout(timer);
      if (wasInView) timer = setTimeout(() => refresh(), PAINT_FIRST_MS);
    }
    const stops = ['focus', 'blur'].map((event) => screen.addListener(event, onChange));
    const appChanges = AppState.addEventListener('change', onChange);
    return () => {
      for (const stop of stops) stop();
      appChanges.remove();
      clearTimeout(timer);
    };
  }, [screen]);
}
