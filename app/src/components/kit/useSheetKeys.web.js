import { useEffect, useEffectEvent, useRef } from 'react';

/** While a sheet is the top layer, Escape closes it and Tab leads into it, not to the page beneath. */
export function useSheetKeys(dialog, isOnTop, onEscape) {
  const lastFocus = useRef(null);
  const hear = useEffectEvent((event) => {
    if (event.key === 'Escape' && !event.repeat && !event.isComposing) onEscape();
    if (event.key === 'Tab' && !dialog.current.contains(document.activeElement)) {
      event.preventDefault();
      lastFocus.current = document.activeElement;
      dialog.current.querySelector('button').focus();
    }
  });
  useEffect(() => {
    if (!isOnTop) return undefined;
    const listener = (event) => hear(event);
    // A text box stops its keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => {
      document.removeEventListener('keydown', listener, true);
      // So that the keyboard carries on from the control that opened the sheet.
      lastFocus.current?.focus({ preventScroll: true });
      lastFocus.current = null;
    };
  }, [isOnTop]);
}
