import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';

/**
 * Fields that few people need, behind a row that says what they are.
 * @param {object} props
 * @param {boolean} [props.isNeeded] It opens each time that this turns true, and can be shut again.
 * @param {boolean} [props.isHeldOpen] It opens, and cannot be shut meanwhile.
 */
export function Fold({ title, detail, isNeeded = false, isHeldOpen, children }) {
  const [isOpen, setIsOpen] = useState(isNeeded);
  const [wasNeeded, setWasNeeded] = useState(isNeeded);
  if (isNeeded !== wasNeeded) {
    setWasNeeded(isNeeded);
    if (isNeeded) setIsOpen(true);
  }
  if (isHeldOpen && !isOpen) setIsOpen(true);
  return (
    <>
      <View className="rounded-xl bg-wash px-3.5">
        <Row
          title={title}
          detail={!isOpen && detail}
          aria-expanded={isOpen}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="label" />}
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      {isOpen && children}
    </>
  );
}
