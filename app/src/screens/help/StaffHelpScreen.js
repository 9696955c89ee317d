import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { canMove } from '#domain/basics/lifecycle.js';
import { helpAnswerSchema } from '#domain/help/input.js';
import { HELP_LIFECYCLE } from '#domain/help/rules.js';
import { Claimed } from '../../components/common/staff/Claimed';
import { StaffHistory } from '../../components/common/staff/StaffHistory';
import { useNextInQueue } from '../../components/common/staff/useNextInQueue';
import { MessageField } from '../../components/help/MessageField';
import { Messages } from '../../components/help/Messages';
import { SubjectRow } from '../../components/help/SubjectRow';
import { Writer } from '../../components/help/Writer';
import {
  Body,
  Button,
  ButtonRow,
  Pill,
  QueryView,
  Screen,
  useConfirm,
  useLeaveGuard,
} from '../../components/kit';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import { useDecideHelpMutation, useStaffHelpQuery } from '../../redux/api/helpApi';
import { showSuccess, withToast } from '../../services/toasts';

const CLOSE_QUESTION = {
  title: 'Close it with no answer?',
  message: 'Nothing that you have typed is sent. Its writer can reopen it by writing again.',
  confirmTitle: 'Yes, close it',
};

function HandledRequest({ request }) {
  const { id, version, status } = request;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOwn = request.userId === useUser().id;
  const openNext = useNextInQueue('help');
  const [decide, { isLoading }] = useDecideHelpMutation();
  const form = useSchemaForm(helpAnswerSchema, { text: '' });
  const markSaved = useLeaveGuard(form.hasChanges);
  const can = (move) => !isOwn && canMove(HELP_LIFECYCLE, status, move, 'staff');

  async function moveOn() {
    markSaved();
    if (status === 'waiting') await openNext();
    else navigation.goBack();
  }

  const answer = (close) =>
    form.submit(async ({ text }) => {
      await decide({ id, version, move: 'answer', text, close }).unwrap();
      showSuccess('Answer sent');
      await moveOn();
    });

  async function close() {
    if (!(await confirm(CLOSE_QUESTION))) return;
    if (await withToast(decide({ id, version, move: 'close' }), 'Request closed')) await moveOn();
  }

  const reopen = () => withToast(decide({ id, version, move: 'reopen' }), 'Back in the queue');

  const acting = { writes: true, disabled: isLoading || form.isSubmitting, className: 'grow' };
  const footer = can('answer') && (
    <Claimed itemId={id} isOpen={status === 'waiting'}>
      <ButtonRow>
        <Button kind="secondary" title="Send and close" {...acting} onPress={answer(true)} />
        <Button title="Send" {...acting} onPress={answer(false)} />
      </ButtonRow>
      <ButtonRow>
        {can('reopen') && (
          <Button kind="quiet" isSmall title="Put back in the queue" {...acting} onPress={reopen} />
        )}
        {can('close') && (
          <Button kind="quiet" isSmall title="Close with no answer" {...acting} onPress={close} />
        )}
      </ButtonRow>
    </Claimed>
  );
  return (
    <Body footer={footer}>
      <View className="gap-3">
        <Pill {...HELP_LIFECYCLE.states[status]} />
        <Writer request={request} />
        <SubjectRow about={request.about} isForStaff />
      </View>
      <Messages messages={request.messages} isForStaff />
      {can('answer') && (
        <MessageField
          control={form.control}
          label="Your answer"
          hint="They see it as from the Chaabi team, without your name."
        />
      )}
      <StaffHistory itemId={id} />
    </Body>
  );
}

export function StaffHelpScreen({ route }) {
  const query = useStaffHelpQuery(route.params.id);
  useRefreshOnReturn(query);
  return (
    <Screen title="Request for help">
      <QueryView query={query}>
        {(request) => <HandledRequest key={request.id} request={request} />}
      </QueryView>
    </Screen>
  );
}
