import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDay } from '#domain/basics/time.js';
import { otherRole } from '#domain/tenancies/parties.js';
import { Avatar, Body, ButtonRow, Card, Fact, Notice, Text } from '../kit';
import { ActionButton } from './ActionButtons';
import { MoneyTerms } from './MoneyTerms';

const DECLINE_QUESTION = {
  title: 'Decline this invitation?',
  message: 'Whoever sent it is told.',
  confirmTitle: 'Yes, decline',
};

const headlineOf = ({ inviterName, role, renewsId }) =>
  `${inviterName ?? 'Someone'} invites you ${renewsId ? 'to renew' : `as their ${role}`}`;

/** LinkCard's props for an invitation. */
export const linkToInvitation = (invitation) => ({
  icon: 'mail',
  title: headlineOf(invitation),
  detail: `Answer by ${formatDay(invitation.expiresAt)}`,
  opens: ['Tenancy', { id: invitation.id }],
});

export function Invitation({ invitation }) {
  const navigation = useNavigation();
  const { id, role, version, expiresAt } = invitation;
  return (
    <Body
      footer={
        <ButtonRow>
          <ActionButton
            kind="secondary"
            title="Decline"
            question={DECLINE_QUESTION}
            action={{ id, path: 'decline', done: 'Invitation declined' }}
            onDone={() => navigation.goBack()}
          />
          <ActionButton
            title="Accept"
            className="grow"
            action={{ id, path: 'accept', data: { version }, done: 'You now share this rent book' }}
          />
        </ButtonRow>
      }
    >
      <View className="items-center gap-2">
        <Avatar standsAlone icon="mail" size={88} />
        <Text variant="section" className="mt-2 text-center">
          {headlineOf(invitation)}
        </Text>
        <Text color="muted" className="text-center">
          You will both see one rent book. Nothing is ever charged by itself.
        </Text>
      </View>
      <Card isOutlined>
        <MoneyTerms tenancy={invitation} />
        <Fact label="Answer by" value={formatDay(expiresAt)} />
      </Card>
      <Notice tone="waiting">{`Accept only if you know that this is your ${otherRole(role)}. We have not verified them.`}</Notice>
    </Body>
  );
}
