import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { countOf } from '#domain/basics/words.js';
import {
  KIND_REFUSAL,
  SKIP_REASONS,
  VISIT_INVITATION,
  replyWordsSchema,
} from '#domain/enquiries/choosing.js';
import { useActOnSeveralMutation } from '../../redux/api/listingEnquiriesApi';
import { showSuccess } from '../../services/toasts';
import { partyName } from '../enquiries/threadText';
import { Button, Notice, Row, Sheet, Text, TextField, useSheetForm } from '../kit';
import { QuickReplies } from '../quick-replies/QuickReplies';

const people = (count) => countOf(count, 'person', 'people');

const SENDING = {
  action: 'reply',
  button: (count) => ({ title: `Send to ${people(count)}` }),
  done: (count) => `Sent to ${people(count)}`,
};

const KINDS = {
  reply: {
    ...SENDING,
    title: 'Reply',
    text: '',
    note: 'Each person gets it in their own conversation, and sees nobody else.',
  },
  invite: {
    ...SENDING,
    title: 'Invite to visit',
    text: VISIT_INVITATION,
    note: 'Each person can book one of your open times. A time goes to whoever books it first.',
  },
  decline: {
    action: 'decline',
    title: 'Decline',
    text: KIND_REFUSAL,
    note: 'They get this message and their enquiry closes. They can ask again only if you relist.',
    button: (count) => ({ kind: 'danger', title: `Decline ${people(count)}` }),
    done: (count) => `Declined ${people(count)}`,
  },
};

const namesOf = (enquiries) => enquiries.map(({ otherParty }) => partyName(otherParty)).join(', ');

/** Select all can sweep up someone whom the owner means to keep. */
function SecondThought({ recipients }) {
  const promising = recipients.filter(
    ({ visitAt, hasAcceptedOffer, mark }) => visitAt || hasAcceptedOffer || mark === 'starred',
  );
  if (promising.length === 0) return null;
  return (
    <Notice tone="waiting" title={namesOf(promising)}>
      You have starred them, or agreed a visit or an offer with them. Declining cancels any visit.
    </Notice>
  );
}

function QuickRepliesFor({ form: { control, setValue } }) {
  const pick = (text) => setValue('text', text, { shouldValidate: true });
  return <QuickReplies typed={useWatch({ control, name: 'text' })} onPick={pick} />;
}

function ReplyForm({ kind, listingId, recipients, onAnswer }) {
  const { action, text, note, button } = KINDS[kind];
  const form = useSheetForm(replyWordsSchema, { text });
  const [actOnSeveral] = useActOnSeveralMutation();
  // Every try from this form is the same reply, so a second one reaches only those whom the first missed.
  const [clientId] = useState(randomUUID);

  async function send(words) {
    const enquiryIds = recipients.map(({ id }) => id);
    onAnswer(await actOnSeveral({ listingId, action, enquiryIds, clientId, ...words }).unwrap());
  }

  return (
    <>
      <Text variant="label" numberOfLines={3}>
        {namesOf(recipients)}
      </Text>
      {kind === 'decline' && <SecondThought recipients={recipients} />}
      <TextField control={form.control} name="text" label="Message" hint={note} multiline />
      <Button
        {...button(recipients.length)}
        writes
        isBusy={form.isSubmitting}
        onPress={form.submit(send)}
      />
      {kind === 'reply' && <QuickRepliesFor form={form} />}
    </>
  );
}

function Outcome({ done, outcome: { sent, skipped }, recipients, onClose }) {
  return (
    <>
      <Notice tone="waiting" title={sent.length > 0 ? done(sent.length) : 'Nothing was sent'}>
        {`We left out ${people(skipped.length)}.`}
      </Notice>
      {skipped.map(({ id, reason }) => (
        <Row
          key={id}
          title={namesOf(recipients.filter((enquiry) => enquiry.id === id))}
          detail={SKIP_REASONS[reason]}
        />
      ))}
      <Button title="Done" onPress={onClose} />
    </>
  );
}

function Steps({ onSent, onClose, ...props }) {
  const { done } = KINDS[props.kind];
  const [outcome, setOutcome] = useState(null);

  function onAnswer(answer) {
    onSent();
    if (answer.skipped.length > 0) return setOutcome(answer);
    showSuccess(done(answer.sent.length));
    return onClose();
  }

  if (!outcome) return <ReplyForm {...props} onAnswer={onAnswer} />;
  return <Outcome {...{ done, outcome, onClose }} recipients={props.recipients} />;
}

/**
 * One message to several enquiries, and then whom it left out.
 * @param {{ kind: keyof KINDS, listingId: string, recipients: object[], onSent: () => void }} props
 *   `opening` is new each time that it opens, which may be before it has finished closing.
 */
export function ReplySheet({ isOpen, opening, ...props }) {
  return (
    <Sheet title={KINDS[props.kind].title} isOpen={isOpen} onClose={props.onClose}>
      <Steps key={opening} {...props} />
    </Sheet>
  );
}
