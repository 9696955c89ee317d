import { NavigationContext } from '@react-navigation/native';
import { use, useEffectEvent, useLayoutEffect } from 'react';
import { keyOf } from '#domain/input/keys.js';
import { InSheet } from './inSheet';
import { useWidthClass } from './useWidthClass';

const DIALOG = '[aria-modal="true"]';
const TEXT_BOX = 'input, textarea, select, [contenteditable]';

/** Whether `useKey` hears anything, and so whether keys should be shown. */
export const useHasKeys = () => useWidthClass() === 'laptop';

/**
 * Calls `onPress` when a key is pressed by itself, unless it is being typed into a box, or the
 * component lies beneath another page or a dialog.
 * @param {string} name A capital letter, a digit, or a name such as `Enter`.
 * @param {(event: KeyboardEvent) => void} onPress
 * @param {{ isOn?: boolean }} [options]
 */
export function useKey(name, onPress, { isOn = true } = {}) {
  const screen = use(NavigationContext);
  const dialogsAround = use(InSheet) ? 1 : 0;
  const isListening = useHasKeys() && isOn;

  const hear = useEffectEvent((event) => {
    if (keyOf(event) !== name || event.target.closest(TEXT_BOX)) return;
    if (screen?.isFocused() === false) return;
    if (document.querySelectorAll(DIALOG).length !== dialogsAround) return;
    // Enter belongs to a dialog's button that was reached with Tab.
    if (name === 'Enter' && event.target.closest(`${DIALOG} button`)) return;
    event.preventDefault();
    event.stopPropagation();
    onPress(event);
  });

  // From the very frame that shows the key.
  useLayoutEffect(() => {
    if (!isListening) return undefined;
    const listener = (event) => hear(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isListening]);
}
