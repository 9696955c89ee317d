// The library's own mock always shows a sheet's content. This one opens and closes.
import { useImperativeHandle, useState } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

export const BottomSheetModalProvider = ({ children }) => children;

export function BottomSheetModal({ ref, children }) {
  const [isShown, setIsShown] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsShown(true),
    dismiss: () => setIsShown(false),
  }));
  return isShown ? children : null;
}
