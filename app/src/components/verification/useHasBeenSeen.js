import { useEffect, useState } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { loadCardPhotos } from '../../services/photoCache';

// Longer than the gap in a double press, and shorter than anybody takes to read a listing.
const GLANCE_MS = 600;

function useHasPhotos(photos) {
  const urls = photos.join();
  const [loaded, setLoaded] = useState();
  useEffect(() => {
    loadCardPhotos(urls.split(',')).then(() => setLoaded(urls));
  }, [urls]);
  return loaded === urls;
}

/**
 * Whether a listing, with its photos and present flags, has been in view for a moment.
 * @param {boolean} isSettled It is fresh from the server, read to its end, and free to decide.
 * @returns {{ isSeen: boolean, ifSeen: (action: () => void) => (event: KeyboardEvent) => void }}
 *   A key that comes too early starts the moment again, so drumming on it gets nowhere.
 */
export function useHasBeenSeen({ version, flags, photos }, isSettled) {
  const showing = [version, ...flags].join();
  const hasPhotos = useHasPhotos(photos);
  const isInView = useIsForeground() && isSettled && hasPhotos;
  const [seen, setSeen] = useState();
  const [earlyKeys, setEarlyKeys] = useState(0);
  const isSeen = seen?.showing === showing;

  useEffect(() => {
    if (!isInView || isSeen) return undefined;
    const timer = setTimeout(() => setSeen({ showing, at: performance.now() }), GLANCE_MS);
    return () => clearTimeout(timer);
  }, [showing, isInView, isSeen, earlyKeys]);

  const ifSeen = (action) => (event) => {
    // By the event's own time, since a busy browser hands it over late.
    if (isSeen && event.timeStamp >= seen.at) return action();
    setSeen();
    return setEarlyKeys((count) => count + 1);
  };
  return { isSeen, ifSeen };
}
