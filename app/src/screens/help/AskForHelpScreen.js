import { helpRequestSchema } from '#domain/help/input.js';
import { HELP_SUBJECTS, HOURS_TO_ANSWER } from '#domain/help/rules.js';
import { MessageField } from '../../components/help/MessageField';
import { Body, Button, Notice, Screen, TextField, useLeaveGuard } from '../../components/kit';
import { useKeyed } from '../../hooks/useKeyed';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import { useAskForHelpMutation } from '../../redux/api/helpApi';

const ADVICE = {
  payment: 'Our team will see the payment, so you need not copy its details.',
  booking: 'Our team will see the booking, so you need not copy its details.',
  agreement: 'Our team will see the agreement. For a correction, tell us what it should say.',
  listing: 'Our team will see the listing, so you need not copy its details.',
};

const PROMISE = `We answer within ${HOURS_TO_ANSWER} hours`;
const FOR_MEMBERS =
  'If it is about a payment, booking, agreement or listing, you can also ask from its own page. Our team then sees it too.';
const FOR_GUESTS =
  'You are not signed in, so the answer comes only to Help on this device. A private window forgets it when it closes.';

const subjectIn = ({ about: kind, id } = {}) =>
  Object.keys(HELP_SUBJECTS).includes(kind) && id ? { kind, id } : undefined;

/** Its params, if any, name the kind of thing that it is `about`, and that thing's `id`. */
export function AskForHelpScreen({ navigation, route }) {
  const user = useUser();
  const about = subjectIn(route.params);
  const ask = useKeyed(useAskForHelpMutation());
  const form = useSchemaForm(helpRequestSchema, { text: '', phone: '' });
  const markSaved = useLeaveGuard(form.hasChanges);

  const send = form.submit(async (values) => {
    const { id } = await ask({ ...values, about }).unwrap();
    markSaved();
    if (navigation.isFocused()) navigation.replace('HelpConversation', { id });
  });

  return (
    <Screen title={about ? HELP_SUBJECTS[about.kind].label : 'Write to us'}>
      <Body footer={<Button title="Send" writes isBusy={form.isSubmitting} onPress={send} />}>
        <Notice tone="info" icon="clock" title={PROMISE}>
          {user ? (ADVICE[about?.kind] ?? FOR_MEMBERS) : FOR_GUESTS}
        </Notice>
        <MessageField isRequired control={form.control} label="How can we help?" />
        {!user && (
          <TextField
            control={form.control}
            name="phone"
            label="Your account’s mobile number"
            hint="If you cannot sign in, this helps us to find the account. We will not text it."
            inputMode="tel"
            autoComplete="tel"
          />
        )}
      </Body>
    </Screen>
  );
}
