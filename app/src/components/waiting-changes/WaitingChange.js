import { View } from 'react-native';
import { CHANGE_KINDS } from '#domain/accounts/waiting-changes.js';
import { noticeText } from '#domain/notices/catalogue.js';
import { useStopChangeMutation } from '../../redux/api/waitingChangesApi';
import { withToast } from '../../services/toasts';
import { Button, Card, Pill, Text, useConfirm } from '../kit';

const QUESTION = {
  title: 'Stop this change?',
  message: 'If you ask for it again, its wait starts afresh.',
  confirmTitle: 'Yes, stop it',
  cancelTitle: 'Let it wait',
  isDestructive: true,
};

export const warningOf = (change) =>
  noticeText({ kind: `${change.kind}_waiting`, values: change }, 'body');

export function StopChangeButton({ change }) {
  const confirm = useConfirm();
  const [stop, { isLoading }] = useStopChangeMutation();
  const askAndStop = async () =>
    (await confirm(QUESTION)) && withToast(stop(change.id), 'The change is stopped');
  return (
    <Button
      kind="danger"
      isSmall
      title="Stop this change"
      writes
      isBusy={isLoading}
      onPress={askAndStop}
    />
  );
}

/** One of the user's waiting changes, with any `children` above the button that stops it. */
export function WaitingChange({ change, children }) {
  return (
    <Card isOutlined>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="row" weight="semibold">
          {CHANGE_KINDS[change.kind]}
        </Text>
        <Pill tone="waiting" icon="clock" label="Waiting" />
      </View>
      <Text color="label">{warningOf(change)}</Text>
      {children}
      <StopChangeButton change={change} />
    </Card>
  );
}
