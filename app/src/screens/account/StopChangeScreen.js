import { formatInstant } from '#domain/basics/time.js';
import { Body, Button, EmptyState, QueryView, Screen } from '../../components/kit';
import { useUser } from '../../hooks/useUser';
import {
  useLinkedChangeQuery,
  useStopLinkedChangeMutation,
} from '../../redux/api/waitingChangesApi';
import { withToast } from '../../services/toasts';

const WAITING_TITLES = {
  payout_account: 'Payments to you are about to go to a new account',
  upi_id: 'Your tenants are about to see a new UPI ID',
  number: 'Your account is about to move to a new number',
};

const STOPPED = {
  icon: 'check-circle',
  title: 'The change is stopped',
  message:
    'If you did not ask for it, somebody else may be signed in as you. Open Settings in Chaabi and sign out your other devices.',
};

const ENDINGS = {
  stopped: STOPPED,
  failed: STOPPED,
  replaced: {
    icon: 'alert-triangle',
    title: 'A later request replaced this one',
    message: 'Read our latest text, or open Chaabi to check your account.',
  },
  made: {
    icon: 'alert-triangle',
    title: 'This change has already been made',
    message: 'This link cannot undo it. Open Chaabi to check your account.',
  },
};

const describe = ({ kind, status, dueAt }) =>
  ENDINGS[status] ?? {
    icon: 'shield',
    title: WAITING_TITLES[kind],
    message: `This happens on ${formatInstant(dueAt)}. If you asked for it, there is nothing to do.`,
  };

/** Where the link in a security text leads. It needs no sign-in. */
export function StopChangeScreen({ navigation, route }) {
  const user = useUser();
  const linkKey = route.params?.k;
  const query = useLinkedChangeQuery(linkKey);
  const [stop, { isLoading }] = useStopLinkedChangeMutation();
  const openApp = () =>
    navigation.reset({ routes: [{ name: user ? navigation.getState().routeNames[0] : 'SignIn' }] });

  const buttonFor = ({ status }) =>
    status === 'waiting' ? (
      <Button
        kind="danger"
        title="Stop this change"
        writes
        isBusy={isLoading || query.isFetching}
        onPress={() => withToast(stop(linkKey))}
      />
    ) : (
      <>
        <Button title="Open Chaabi" onPress={openApp} />
        <Button
          kind="quiet"
          title="Write to us"
          onPress={() => navigation.navigate('AskForHelp')}
        />
      </>
    );

  return (
    <Screen title="Chaabi" pageTitle="Stop a change" isRoot={!navigation.canGoBack()}>
      <QueryView query={query}>
        {(change) => (
          <Body footer={buttonFor(change)}>
            <EmptyState {...describe(change)} />
          </Body>
        )}
      </QueryView>
    </Screen>
  );
}
