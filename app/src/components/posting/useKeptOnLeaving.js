import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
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
