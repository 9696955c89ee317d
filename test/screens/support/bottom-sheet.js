// The library's own mock always shows a sheet's content. This one opens and closes, and like the
// real one draws it through a portal, outside the screen.
import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';
export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

export function BottomSheetModal({ ref, children }) {
  const [isShown, setIsShown] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsShown(true),
    dismiss: () => setIsShown(false),
  }));
  if (!isShown) return null;
  return (
    <Portal>
      <View>{children}</View>
    </Portal>
  );
}
