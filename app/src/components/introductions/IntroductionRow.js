import { useState } from 'react';
import { Row } from '../kit';
import { IntroductionSheet } from './IntroductionSheet';

/** A menu's line that opens the introduction. Also takes IntroductionSheet's `enquiry` and `onSent`. */
export function IntroductionRow({ enquiry, onSent, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row icon="user-check" {...rowProps} onPress={() => setIsOpen(true)} />
      <IntroductionSheet {...{ enquiry, onSent, isOpen }} onClose={() => setIsOpen(false)} />
    </>
  );
}
