import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A tab stays mounted, so without this it would show what it loaded when it was first opened. */
export function useRefreshOnReturn({ refetch, isUninitialized }, isWanted = true) {
  const navigation = useNavigation();
  const isOn = isWanted && !isUninitialized;
  useEffect(
    () => (isOn ? navigation.addListener('focus', () => refetch()) : undefined),
    [isOn, navigation, refetch],
  );
}
