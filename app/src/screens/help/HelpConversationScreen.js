import { useIsFocused, useNavigation } from '@react-navigation/native';
import { MINUTE } from '#domain/basics/time.js';
import { helpMessageSchema } from '#domain/help/input.js';
import { whyCannotWrite } from '#domain/help/rules.js';
import { MessageField } from '../../components/help/MessageField';
import { Messages } from '../../components/help/Messages';
import { Standing } from '../../components/help/Standing';
import { SubjectRow } from '../../components/help/SubjectRow';
import {
  Body,
  Button,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  useConfirm,
  useLeaveGuard,
} from '../../components/kit';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import {
  useCloseOwnHelpMutation,
  useForgetHelpMutation,
  useHelpConversationQuery,
  useWriteToHelpMutation,
} from '../../redux/api/helpApi';
import { withToast } from '../../services/toasts';

const FORGET_QUESTION = {
  title: 'Remove it from this device?',
  message: 'Nobody will be able to read it here, and you will not see any further answer.',
  confirmTitle: 'Yes, remove it',
  isDestructive: true,
};

function Conversation({ conversation }) {
  const { id, status, about, messages, isHeldHere } = conversation;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [write] = useWriteToHelpMutation();
  const [close, closing] = useCloseOwnHelpMutation();
  const [forget] = useForgetHelpMutation();
  const form = useSchemaForm(helpMessageSchema, { text: '' });
  const markSaved = useLeaveGuard(form.hasChanges);
  const refusal = whyCannotWrite(conversation);

  const send = form.submit(async ({ text }) => {
    await write({ id, text }).unwrap();
    form.reset();
  });

  async function askThenForget() {
    if (!(await confirm(FORGET_QUESTION))) return;
    await forget(id);
    markSaved();
    navigation.popTo('Help');
  }

  const footer = !refusal && (
    <Button title="Send" writes isBusy={form.isSubmitting} onPress={send} />
  );
  return (
    <Body footer={footer}>
      <SubjectRow about={about} />
      <Messages messages={messages} />
      <Standing conversation={conversation} />
      {refusal ? (
        <Notice>{refusal}</Notice>
      ) : (
        <MessageField control={form.control} label="Add a message" />
      )}
      {status !== 'closed' && (
        <Button
          kind="secondary"
          title="I need no more help"
          writes
          isBusy={closing.isLoading}
          onPress={() => withToast(close(id), 'Conversation closed')}
        />
      )}
      {isHeldHere && (
        <Button kind="quietDanger" title="Remove from this device" onPress={askThenForget} />
      )}
    </Body>
  );
}

export function HelpConversationScreen({ navigation, route }) {
  const user = useUser();
  // Nothing tells a guest of an answer, so an open page asks.
  const pollingInterval = useIsFocused() ? MINUTE : 0;
  const query = useHelpConversationQuery(route.params.id, { pollingInterval });
  useRefreshOnReturn(query);
  return (
    <Screen title="Your request">
      {!user && query.error?.status === 404 ? (
        <EmptyState
          icon="lock"
          title="This conversation is not on this device"
          message="If you wrote while signed in, sign in to read it. Otherwise open Help on the device that you wrote from."
          action={{ title: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      ) : (
        <QueryView query={query}>
          {(conversation) => <Conversation key={conversation.id} conversation={conversation} />}
        </QueryView>
      )}
    </Screen>
  );
}
