import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'react-redux';
import { holdsChanges, selectWork } from '../../redux/slices/postingSlice';
import { showNews } from '../../services/toasts';

/** Leaving loses nothing, so it needs no question, but nobody should take it for a save. */
export function useKeptOnLeaving(id) {
  const navigation = useNavigation();
  const store = useStore();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (holdsChanges(selectWork(store.getState(), id))) {
          showNews('Your unsaved changes are kept on this phone');
        }
      }),
    [navigation, store, id],
  );
}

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
