import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { nameTab } from '../../services/browserTab.web';

// A new page can come into view before the last has heard that it is covered.
let pageInView = null;

function show(page) {
  pageInView = page;
  // The navigator has yet to add the new page to the history, and the last would get its name.
  setTimeout(() => nameTab(pageInView?.title));
}

/** Names the browser's tab while its screen is in view. */
export function PageTitle({ title }) {
  useFocusEffect(
    useCallback(() => {
      const page = { title };
      show(page);
      return () => pageInView === page && show(null);
    }, [title]),
  );
  return null;
}
