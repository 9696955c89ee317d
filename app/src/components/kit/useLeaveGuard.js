import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { DISCARD_QUESTION, useConfirm } from './confirm';

/**
 * Asks before the screen is left with unsaved typing.
 * @param {() => boolean} hasChanges
 * @returns {() => void} Call it once the typing is saved, just before navigating away.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  const askFirst = useEffectEvent(async (leaving) => {
    if (isSaved.current || !hasChanges()) return;
    leaving.preventDefault();
    if (await confirm(DISCARD_QUESTION)) navigation.dispatch(leaving.data.action);
  });
  useEffect(
    () => navigation.addListener('beforeRemove', (leaving) => askFirst(leaving)),
    [navigation],
  );

  return () => {
    isSaved.current = true;
  };
}
