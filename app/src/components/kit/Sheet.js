import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WIDTHS } from '../../constants/theme';
import { DISCARD_QUESTION, useConfirm } from './confirm';
import { IconButton } from './IconButton';
import { InSheet } from './inSheet';
import { SheetLayer, outOfReach } from './Layers';
import { marginAround } from './room';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ReportTyping = createContext(null);

/** While `isDirty`, the surrounding sheet ignores a swipe or a tap outside, and asks on Close or Back. */
export function useSheetGuard(isDirty) {
  const reportTyping = use(ReportTyping);
  useEffect(() => {
    reportTyping(isDirty);
    return () => reportTyping(false);
  }, [isDirty, reportTyping]);
}

const TALL = ['92%'];

// Unless told otherwise a sheet takes every drag on Android, and rows in it cannot scroll sideways.
const DRAG_START = [-8, 8];

const FixedBackdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    pressBehavior="none"
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  />
);

/** The library's own tap would let the second of two taps close the sheet that the first opened. */
function Backdrop(props) {
  const { close } = useBottomSheet();
  return (
    <FixedBackdrop {...props}>
      <Touchable label="Dismiss" className="flex-1" onPress={() => close()} {...outOfReach()} />
    </FixedBackdrop>
  );
}

// The library's own background and handle announce themselves as sliders.
const Background = ({ style }) => <View className="rounded-t-3xl bg-white" style={style} />;
const Handle = () => (
  <View className="items-center pb-1 pt-2.5">
    <View className="h-1 w-10 rounded-full bg-disabled" />
  </View>
);

/** Keeps the library's imperative modal in step with `isOpen`, and hears Android's Back. */
function useModal(isOpen, onClose, onBack) {
  const modal = useRef(null);
  const isPresented = useRef(false);

  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modal.current.present();
    else modal.current.dismiss();
  }, [isOpen]);

  // The latest listener hears first, so listening anew would put a sheet before the one on top of it.
  const close = useEffectEvent(onBack);
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [isOpen]);

  function onDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  // The library drops a dismissal that comes before it has measured the sheet, and opens it anyway.
  function onChange(index) {
    if (index >= 0 && !isPresented.current) modal.current?.dismiss();
  }

  return { ref: modal, onDismiss, onChange };
}

/** A sheet's content over pinned actions. Use it as the child of a tall Sheet. */
export function SheetBody({ footer, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingBottom: bottom }}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-6 p-4">{children}</View>
      </BottomSheetScrollView>
      {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
    </View>
  );
}

/**
 * A bottom sheet, as high as its content or, when `isTall`, nearly the screen (give it a SheetBody).
 * Children are mounted only while it shows, outside the screen's React contexts. Keep a form's
 * state in a child, not in the parent, or the caret jumps.
 */
export function Sheet({ isOpen, onClose, title, isTall, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const margin = marginAround(WIDTHS.narrow, useWindowDimensions().width);
  const confirm = useConfirm();
  const [hasTyping, setHasTyping] = useState(false);
  async function askToClose() {
    if (!hasTyping || (await confirm(DISCARD_QUESTION))) onClose();
  }
  const modalProps = useModal(isOpen, onClose, askToClose);
  const dialog = (
    <SheetLayer
      isOpen={isOpen}
      aria-label={title}
      className={isTall ? 'flex-1' : ''}
      onEscape={askToClose}
    >
      <View className="flex-row items-center gap-2 pl-4 pr-2">
        <Text variant="section" role="heading" aria-level={2} className="flex-1">
          {title}
        </Text>
        <IconButton icon="x" label="Close" onPress={askToClose} />
      </View>
      <InSheet value>
        <ReportTyping value={setHasTyping}>
          {isTall ? (
            children
          ) : (
            <View className="gap-4 px-4 pt-2" style={{ paddingBottom: bottom + 20 }}>
              {children}
            </View>
          )}
        </ReportTyping>
      </InSheet>
    </SheetLayer>
  );
  return (
    <BottomSheetModal
      {...modalProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      style={{ marginHorizontal: margin }}
      topInset={top}
      snapPoints={isTall ? TALL : undefined}
      enableDynamicSizing={!isTall}
      activeOffsetY={DRAG_START}
      failOffsetX={DRAG_START}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!hasTyping}
      backdropComponent={hasTyping ? FixedBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      {isTall ? (
        dialog
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{dialog}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
