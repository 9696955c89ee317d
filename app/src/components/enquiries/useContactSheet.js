import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Gives a ContactSheet's props, and the `onContacted` of the button that opens it. The page holds
 * the sheet, because the button moves when a phone is turned on its side.
 */
export function useContactSheet() {
  const navigation = useNavigation();
  const [contact, setContact] = useState({ isOpen: false });
  const onClose = () => setContact((shown) => ({ ...shown, isOpen: false }));

  function onMessage() {
    onClose();
    navigation.navigate('Thread', { id: contact.enquiry.id });
  }

  return [{ ...contact, onClose, onMessage }, (made) => setContact({ ...made, isOpen: true })];
}
