import { useState } from 'react';
import { useClearNumberMutation } from '../../redux/api/recoveryApi';
import { showSuccess } from '../../services/toasts';
import { Button, Card, Fact, Notice, ReasonSheet } from '../kit';

export function HeldAgainstNumber({ number: { phoneE164, isSuspended, blockedBy } }) {
  const [clearNumber] = useClearNumberMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function clear({ reason }) {
    await clearNumber({ phone: phoneE164, reason }).unwrap();
    showSuccess('Number cleared');
    setIsOpen(false);
  }

  return (
    <>
      {isSuspended || blockedBy > 0 ? (
        <Card isOutlined>
          <Fact label="Suspended" value={isSuspended && 'Yes'} color="bad" />
          <Fact label="Blocks from earlier accounts" value={blockedBy > 0 && blockedBy} />
          <Button
            kind="secondary"
            isSmall
            title="Clear for a new holder"
            writes
            onPress={() => setIsOpen(true)}
          />
        </Card>
      ) : (
        <Notice tone="good">Nothing is held against this number.</Notice>
      )}
      <ReasonSheet
        title="Has the number changed hands?"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        message="Its suspension and blocks stay with the old account only, which is set aside. This cannot be undone."
        confirmTitle="Yes, clear it"
        onSubmit={clear}
      />
    </>
  );
}
