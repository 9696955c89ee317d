import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DISCARD_QUESTION, useConfirm } from '../components/kit/confirm';

/**
 * Asks before the screen is left with unsaved typing.
 * @returns {() => void} Call it once the typing is saved, just before navigating away.
 */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirm(DISCARD_QUESTION))) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
