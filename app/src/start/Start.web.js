import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { opensOnSignIn } from '#domain/open-web/first-visit.js';
import { HandoverContext } from '../hooks/useHandover';
import { EarlyProviders } from './EarlyProviders.web';
import { FirstScreen } from './FirstScreen.web';
import { Waiting } from './Waiting.web';

/** Whoever has been here before has a session or a city to go on from, and the app in their cache. */
function isFirstVisit() {
  try {
    return localStorage.length === 0 && opensOnSignIn(location.pathname);
  } catch {
    // The browser is set to refuse storage.
    return false;
  }
}

/** Offline start is an extra: plain http has no service workers, and a browser may refuse one. */
function keepForOffline() {
  if (!__DEV__) navigator.serviceWorker?.register('/app/service-worker.js').catch(() => {});
}

/**
 * The web app, from its first frame. A first visit begins on the sign-in form while the whole app is
 * still on its way, and changes over at the first thing that needs it.
 * @param {{ fetchApp: () => Promise<{ App: import('react').ComponentType }> }} props
 */
export function Start({ fetchApp }) {
  const [hasFirstScreen, setHasFirstScreen] = useState(isFirstVisit);
  const [done, setDone] = useState(null);
  const [{ App }, setScript] = useState({});
  const handover = useMemo(
    () => (hasFirstScreen && done ? { ...done, finish: () => setHasFirstScreen(false) } : null),
    [done, hasFirstScreen],
  );
  const isWaiting = !App && (!hasFirstScreen || done !== null);

  useEffect(() => {
    if (App) keepForOffline();
  }, [App]);

  const load = async () => setScript(await fetchApp());
  return (
    <>
      {(hasFirstScreen || !App) && (
        <EarlyProviders>
          {hasFirstScreen && <FirstScreen onLeave={setDone} />}
          {isWaiting && <Waiting load={load} isOverPage={hasFirstScreen} />}
        </EarlyProviders>
      )}
      {App && (
        <View className="absolute inset-0">
          <HandoverContext value={handover}>
            <App />
          </HandoverContext>
        </View>
      )}
    </>
  );
}
