import { View } from 'react-native';
import { CHANGE_KINDS } from '#domain/accounts/waiting-changes.js';
import { noticeText } from '#domain/notices/catalogue.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useStopChangeMutation, useWaitingChangesQuery } from '../../redux/api/waitingChangesApi';
import { withToast } from '../../services/toasts';
import { Button, Card, Pill, Text, useConfirm } from '../kit';

const QUESTION = {
  title: 'Stop this change?',
  message: 'If you ask for it again, its wait starts afresh.',
  confirmTitle: 'Yes, stop it',
  cancelTitle: 'Let it wait',
  isDestructive: true,
};

/** One of the user's waiting changes, with any `children` above the button that stops it. */
export function WaitingChange({ change, children }) {
  const confirm = useConfirm();
  const [stop, { isLoading }] = useStopChangeMutation();
  const askAndStop = async () =>
    (await confirm(QUESTION)) && withToast(stop(change.id), 'The change is stopped');
  return (
    <Card isOutlined>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="row" weight="semibold">
          {CHANGE_KINDS[change.kind]}
        </Text>
        <Pill tone="waiting" icon="clock" label="Waiting" />
      </View>
      <Text color="label">
        {noticeText({ kind: `${change.kind}_waiting`, values: change }, 'body')}
      </Text>
      {children}
      <Button
        kind="danger"
        isSmall
        title="Stop this change"
        writes
        isBusy={isLoading}
        onPress={askAndStop}
      />
    </Card>
  );
}

/** For Home, so that every signed-in device shows what is about to change. */
export function WaitingChanges() {
  const query = useWaitingChangesQuery();
  useRefreshOnReturn(query);
  // A newer server may have kinds that this app lacks. Its inbox still tells of those.
  return query.data?.changes
    .filter(({ kind }) => kind in CHANGE_KINDS)
    .map((change) => <WaitingChange key={change.id} change={change} />);
}
