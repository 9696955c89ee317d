// On a phone `aria-modal` does nothing, so whatever lies beneath a sheet must hide itself from
// VoiceOver and TalkBack. A browser ignores these props, and goes by `aria-modal`.
import { createContext, use, useEffect, useId, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSheetKeys } from './useSheetKeys';

const OpenSheets = createContext([]);
const SetOpenSheets = createContext(null);

/** Props that keep a phone's screen reader out of a view. */
export const outOfReach = (isOut = true) => ({
  accessibilityElementsHidden: isOut,
  importantForAccessibility: isOut ? 'no-hide-descendants' : 'auto',
  // Otherwise the view would exist natively only while hidden, and its children would be moved.
  collapsable: false,
});

/** Keeps the order in which the sheets that are open were opened. */
export function Layers({ children }) {
  const [openSheets, setOpenSheets] = useState([]);
  return (
    <SetOpenSheets value={setOpenSheets}>
      <OpenSheets value={openSheets}>{children}</OpenSheets>
    </SetOpenSheets>
  );
}

/** The screens, which lie beneath every sheet. */
export function PageLayer({ children }) {
  const isCovered = use(OpenSheets).length > 0;
  return (
    <View className="flex-1" {...outOfReach(isCovered)}>
      {children}
    </View>
  );
}

/** A sheet's content, which only a later sheet covers. Takes View's props. */
export function SheetLayer({ isOpen, onEscape, ...props }) {
  const id = useId();
  const setOpenSheets = use(SetOpenSheets);
  const isCovered = use(OpenSheets).slice(0, -1).includes(id);
  const dialog = useRef(null);
  useSheetKeys(dialog, isOpen && !isCovered, onEscape);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheets((sheets) => [...sheets, id]);
    return () => setOpenSheets((sheets) => sheets.filter((other) => other !== id));
  }, [id, isOpen, setOpenSheets]);
  return (
    <View
      ref={dialog}
      role="dialog"
      aria-modal
      onAccessibilityEscape={onEscape}
      {...outOfReach(isCovered)}
      {...props}
    />
  );
}
