import { View } from 'react-native';
import { formatDay } from '#domain/basics/time.js';
import { describeChange } from '#domain/tenancies/change-wording.js';
import { CHANGE_KINDS, CHANGE_LIFECYCLE, sideOf } from '#domain/tenancies/changes.js';
import { ButtonRow, Pill, Prompt, Section, Text } from '../kit';
import { ActionButton } from './ActionButtons';

const PROPOSED_BY = {
  landlord: 'Your landlord proposes a change',
  tenant: 'Your tenant proposes a change',
};

/** LinkCard's props for a change that waits for the user's answer. */
export const linkToProposal = ({ tenancyId, kind, proposedBy, address }) => ({
  icon: 'edit-3',
  title: PROPOSED_BY[proposedBy],
  detail: `${CHANGE_KINDS[kind].label} · ${address}`,
  opens: ['Tenancy', { id: tenancyId }],
});

const wordsOf = (change) => describeChange(change).join(' ');

const Message = ({ note }) => Boolean(note) && <Text color="label">{`“${note}”`}</Text>;

function waitingTitleOf({ isShared }, { isFromAgreement }) {
  if (!isShared) return 'Your proposal waits for whoever joins this book';
  return isFromAgreement
    ? 'Your corrected agreement waits for an answer'
    : 'Your proposal waits for an answer';
}

function Proposal({ tenancy, change }) {
  const { id } = tenancy;
  const action = (move, done) => ({ id, path: `changes/${change.id}/${move}`, done });
  if (sideOf(tenancy, change) === 'proposer') {
    return (
      <Prompt title={waitingTitleOf(tenancy, change)} message={wordsOf(change)}>
        <ActionButton
          kind="secondary"
          isSmall
          title="Withdraw proposal"
          action={action('withdraw', 'Proposal withdrawn')}
        />
      </Prompt>
    );
  }
  const question = {
    title: 'Accept this change?',
    message: wordsOf(change),
    confirmTitle: 'Yes, accept it',
    isDestructive: false,
  };
  return (
    <Prompt
      title={
        change.isFromAgreement
          ? 'Your agreement has been corrected'
          : PROPOSED_BY[change.proposedBy]
      }
      message={wordsOf(change)}
    >
      <Message note={change.note} />
      <ButtonRow>
        <ActionButton
          kind="secondary"
          isSmall
          title="Decline"
          action={action('decline', 'Declined')}
        />
        <ActionButton
          isSmall
          className="grow"
          title="Accept"
          question={question}
          action={action('accept', 'Agreed')}
        />
      </ButtonRow>
    </Prompt>
  );
}

export const OpenProposals = ({ tenancy }) =>
  tenancy.changes
    .filter(({ status }) => status === 'proposed')
    .map((change) => <Proposal key={change.id} tenancy={tenancy} change={change} />);

function sourceOf({ proposedBy, wasMadeAlone, isFromAgreement, createdAt }) {
  const day = formatDay(createdAt);
  if (isFromAgreement) return `From the agreement, corrected on ${day}`;
  const sentences = wasMadeAlone
    ? {
        landlord: `Changed by the landlord alone on ${day}`,
        tenant: `Changed by the tenant alone on ${day}`,
      }
    : {
        landlord: `Proposed by the landlord on ${day}`,
        tenant: `Proposed by the tenant on ${day}`,
      };
  return sentences[proposedBy];
}

export function ChangeHistory({ tenancy }) {
  const past = tenancy.changes.filter(({ status }) => status !== 'proposed').reverse();
  if (past.length === 0) return null;
  return (
    <Section title="Changes" className="pt-3">
      <View>
        {past.map((change) => (
          <View key={change.id} className="gap-1 border-b border-line py-3">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <Text variant="row">{CHANGE_KINDS[change.kind].label}</Text>
              {!change.wasMadeAlone && <Pill {...CHANGE_LIFECYCLE.states[change.status]} />}
            </View>
            <Text color="label">{wordsOf(change)}</Text>
            <Message note={change.note} />
            <Text variant="caption" color="muted">
              {sourceOf(change)}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
