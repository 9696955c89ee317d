import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

// Starting a request redraws the screen, which must not hold up its return.
const PAINT_FIRST_MS = 200;

/** A tab stays mounted, so without this it would show what it loaded when it was first opened. */
export function useRefreshOnReturn({ refetch, isUninitialized }, isWanted = true) {
  const navigation = useNavigation();
  const isOn = isWanted && !isUninitialized;
  useEffect(() => {
    if (!isOn) return undefined;
    let timer;
    const stopListening = navigation.addListener('focus', () => {
      clearTimeout(timer);
      timer = setTimeout(refetch, PAINT_FIRST_MS);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [isOn, navigation, refetch]);
}
