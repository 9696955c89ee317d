import { useFonts } from 'expo-font';
import { useEffect, useRef } from 'react';
import { LOOK_AROUND, PhoneStep } from '../components/account/PhoneStep';
import { SIGN_IN_TITLE, SignInFrame } from '../components/account/SignInFrame';
import { ToastHost } from '../components/kit/ToastHost';
import { TEXT_FONTS } from '../constants/textFonts';
import { useConnectionWatch } from '../hooks/useConnectionWatch';
import { nameTab } from '../services/browserTab.web';

/**
 * The sign-in page's first step, with no navigator behind it.
 * @param {{ onLeave: (done: Omit<import('../hooks/useHandover').Handover, 'finish'>) => void }} props
 */
export function FirstScreen({ onLeave }) {
  const typed = useRef('');
  const open = (route) => onLeave({ typed: typed.current, route });
  // The page has preloaded them, so there is nothing to wait for.
  useFonts(TEXT_FONTS);
  useConnectionWatch();

  useEffect(() => nameTab(SIGN_IN_TITLE), []);
  useEffect(() => {
    const follow = () => onLeave({ typed: typed.current });
    addEventListener('popstate', follow);
    return () => removeEventListener('popstate', follow);
  }, [onLeave]);

  return (
    <>
      <SignInFrame onOpen={open}>
        <PhoneStep
          typed=""
          onType={(text) => (typed.current = text)}
          onSent={onLeave}
          wayOut={{ title: LOOK_AROUND, onPress: () => open('LookAround') }}
        />
      </SignInFrame>
      <ToastHost />
    </>
  );
}
