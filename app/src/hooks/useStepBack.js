import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back returns through the steps before it leaves the screen. */
export function useStepBack(step, goTo) {
  const isActive = useIsFocused() && step > 0 && Platform.OS === 'android';
  const stepBack = useEffectEvent(() => goTo(step - 1));
  useEffect(() => {
    if (!isActive) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => listener.remove();
  }, [isActive]);
}
