// BottomSheetTextInput throws on the web, where the browser avoids the keyboard by itself.
export { TextInput as SheetInput } from 'react-native';
