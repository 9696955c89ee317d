import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const NEARLY = 50;

/** Whether a page is scrolled no further than its top. Only a change of the answer redraws. */
export function useIsAtTop(scrollY) {
  const [isAtTop, setIsAtTop] = useState(true);
  useAnimatedReaction(
    () => scrollY.get() < NEARLY,
    (is, was) => {
      if (is !== was) scheduleOnRN(setIsAtTop, is);
    },
  );
  return isAtTop;
}
