import { useState } from 'react';
import { IconButton, Sheet, Text } from '../kit';
import { QuickReplies } from './QuickReplies';

/** Opens the quick replies from beside a message box. Takes their props. */
export function QuickRepliesButton({ typed, onPick }) {
  const [isOpen, setIsOpen] = useState(false);

  function pick(text) {
    setIsOpen(false);
    onPick(text);
  }

  return (
    <>
      <IconButton icon="zap" color="forest" label="Quick replies" onPress={() => setIsOpen(true)} />
      <Sheet title="Quick replies" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <QuickReplies typed={typed} onPick={pick} />
        <Text variant="caption" color="muted">
          To add your own, type it in the message box and come back here.
        </Text>
      </Sheet>
    </>
  );
}
