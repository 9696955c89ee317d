import { useState } from 'react';
import { WAIT_HOURS } from '#domain/accounts/waiting-changes.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useRemoveUpiIdMutation, useUpiIdQuery } from '../../redux/api/payeesApi';
import { withToast } from '../../services/toasts';
import { Avatar, Button, Card, IconButton, PendingPart, Row, Text, useConfirm } from '../kit';
import { WaitingChange } from '../waiting-changes/WaitingChange';
import { UpiIdSheet } from './UpiIdSheet';

const REMOVAL = {
  title: 'Remove your UPI ID?',
  message: `We tell your tenants to stop paying it. Any that you add later waits ${WAIT_HOURS} hours.`,
  confirmTitle: 'Yes, remove',
  isDestructive: true,
};

const UpiIdRow = ({ upiId, ...rowProps }) => (
  <Row leading={<Avatar icon="at-sign" />} title={upiId} {...rowProps} />
);

function RemoveButton() {
  const confirm = useConfirm();
  const [remove] = useRemoveUpiIdMutation();
  const askAndRemove = async () =>
    (await confirm(REMOVAL)) && withToast(remove(), 'UPI ID removed');
  return <IconButton icon="x" color="muted" writes label="Remove UPI ID" onPress={askAndRemove} />;
}

export function UpiIdCard() {
  const query = useUpiIdQuery();
  const [isEditing, setIsEditing] = useState(false);
  useRefreshOnReturn(query);
  if (!query.data) return <PendingPart name="Your UPI ID" query={query} />;

  const { upiId, change } = query.data;
  const edit = {
    kind: 'secondary',
    isSmall: true,
    writes: true,
    onPress: () => setIsEditing(true),
  };
  return (
    <>
      {change && (
        <WaitingChange change={change}>
          <UpiIdRow upiId={change.upiId} />
        </WaitingChange>
      )}
      {upiId && (
        <Card>
          <Text variant="heading">Your UPI ID</Text>
          <UpiIdRow upiId={upiId} trailing={<RemoveButton />} />
          <Button {...edit} title="Change UPI ID" />
        </Card>
      )}
      {!upiId && !change && (
        <Card>
          <Text variant="heading">Take rent by UPI</Text>
          <Text color="label">
            Your tenants copy your UPI ID from the rent book and pay in their own app, with no fee.
          </Text>
          <Button {...edit} title="Add UPI ID" />
        </Card>
      )}
      <UpiIdSheet
        isChange={Boolean(upiId)}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
