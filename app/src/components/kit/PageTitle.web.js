import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Names the browser's tab while its screen is in view. */
export function PageTitle({ title }) {
  useFocusEffect(
    useCallback(() => {
      // The navigator has yet to add this page to the history, and the last page would get its name.
      const naming = setTimeout(() => (document.title = `${title} · Chaabi`));
      return () => clearTimeout(naming);
    }, [title]),
  );
  return null;
}
