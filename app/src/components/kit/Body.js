import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Frosted } from './Frosted';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { useBleed } from './room';

// Room beneath the focused field for its error.
const ERROR_ROOM = 56;

/** Actions pinned to the foot of a screen, riding above the keyboard. */
export function BottomBar({ children, onLayout }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} onLayout={onLayout}>
      <Frosted
        className="gap-2 border-t border-line px-4 pt-3"
        style={{ paddingBottom: bottom + 12 }}
      >
        {children}
      </Frosted>
    </KeyboardStickyView>
  );
}

/** A screen's scrolling content, evenly spaced, which keeps the focused field above the keyboard. */
export function Body({ footer, children, ...scrollProps }) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bleed = useBleed();
  return (
    <>
      <KeyboardAwareScrollView
        style={{ flex: 1, ...bleed.outer }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottom, ...bleed.inner }}
        bottomOffset={footerHeight + ERROR_ROOM}
        keyboardShouldPersistTaps="handled"
        // A page with no controls must still scroll from a keyboard.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        {...scrollProps}
      >
        <View className="grow gap-6 p-4 pb-8">{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <BottomBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </BottomBar>
      )}
    </>
  );
}
