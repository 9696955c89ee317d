import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useHandover } from '../hooks/useHandover';
import { showNews } from '../services/toasts';

/** Carries on from the web's first screen, in the frame that first draws the navigator. */
export function TakeOver() {
  const navigation = useNavigation();
  const [handover] = useState(useHandover());

  useLayoutEffect(() => handover?.finish(), [handover]);
  useEffect(() => {
    if (handover?.news) showNews(handover.news);
    if (!handover?.route) return undefined;
    // The navigator has yet to put its first page in the history, where Back should find it.
    const opening = setTimeout(() => navigation.navigate(handover.route));
    return () => clearTimeout(opening);
  }, [handover, navigation]);

  return null;
}
