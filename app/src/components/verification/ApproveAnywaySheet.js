import { View } from 'react-native';
import { FLAGS } from '#domain/flags/rules.js';
import { Button, KeyButton, Notice, Sheet } from '../kit';

/** Says so when a listing changes under a reviewer's eyes, since a decision covers what is shown. */
export function LateChanges({ changes }) {
  if (changes.length === 0) return null;
  return (
    <Notice tone="waiting" title="Changed since you opened it">
      {`Check again: ${changes.map(({ label }) => label.toLowerCase()).join(', ')}`}
    </Notice>
  );
}

/** Its key is not the one that opens it, so that a double press cannot answer it. */
export function ApproveAnywaySheet({ flags, lateChanges, isOpen, onClose, onApprove }) {
  return (
    <Sheet title="Approve it anyway?" {...{ isOpen, onClose }}>
      <View className="gap-2">
        {flags.map((flag) => (
          <Notice key={flag} tone="waiting" icon="flag" title={FLAGS[flag]} />
        ))}
        <LateChanges changes={lateChanges} />
      </View>
      <View className="gap-1">
        <KeyButton
          title="Yes, approve it"
          shortcut="Enter"
          writes
          disabled={!isOpen}
          onPress={onApprove}
        />
        <Button kind="quiet" title="Look again" onPress={onClose} />
      </View>
    </Sheet>
  );
}
