import { View } from 'react-native';
import { formatInstant } from '#domain/basics/time.js';
import { RECOVERY_LIFECYCLE } from '#domain/recovery/rules.js';
import { Claimed } from '../../components/common/staff/Claimed';
import { StaffHistory } from '../../components/common/staff/StaffHistory';
import {
  Body,
  Card,
  ContactRow,
  Fact,
  Notice,
  QueryView,
  Screen,
  Section,
  Text,
} from '../../components/kit';
import { AccountCard } from '../../components/recovery/AccountCard';
import { RecoveryDecisions } from '../../components/recovery/RecoveryDecisions';
import { claimOf } from '../../components/recovery/wording';
import { useUser } from '../../hooks/useUser';
import { useRecoveryQuery } from '../../redux/api/recoveryApi';

const MEANINGS = {
  waiting: 'Two of the staff must each check, and agree.',
  agreed_once: 'A second staff member must check, and agree too.',
  given_back: 'They have been texted, and can sign in.',
  refused: 'The account stays as it was.',
  withdrawn: 'The number’s holder started a new account instead.',
};

function Claim({ recovery }) {
  const { phoneE164, dueAt, overdue } = recovery;
  return (
    <Card isOutlined>
      <View className="-my-3">
        <ContactRow part="Claimant" phone={phoneE164} />
      </View>
      <Text color="label">{claimOf(recovery)}</Text>
      <Fact label="Decide by" value={formatInstant(dueAt)} color={overdue ? 'bad' : 'ink'} />
    </Card>
  );
}

function Checks({ account, checks: { email, payoutName, payoutBank, referees } }) {
  return (
    <Section title="What the owner would know">
      <Text color="muted">Ask for these, and read none of them out.</Text>
      <AccountCard account={account}>
        <Fact label="Email" value={email} />
        <Fact label="Payout bank" value={payoutBank} />
        <Fact label="Name at the bank" value={payoutName} />
        {referees.map(({ id, name, phoneE164 }) => (
          <View key={id} className="-mb-3 border-t border-line">
            <ContactRow name={name} part="Rent book partner" phone={phoneE164} />
          </View>
        ))}
      </AccountCard>
    </Section>
  );
}

function RecoveryPage({ recovery }) {
  const user = useUser();
  const { id, status, account, checks } = recovery;
  const { label, tone } = RECOVERY_LIFECYCLE.states[status];
  return (
    <Body
      footer={
        checks && (
          <Claimed itemId={id} isOpen={recovery.agreedBy !== user.id}>
            <RecoveryDecisions recovery={recovery} />
          </Claimed>
        )
      }
    >
      <View className="gap-3">
        <Notice tone={tone} title={label}>
          {MEANINGS[status]}
        </Notice>
        {checks ? <Claim recovery={recovery} /> : <AccountCard account={account} />}
      </View>
      {checks && <Checks account={account} checks={checks} />}
      <StaffHistory itemId={id} />
    </Body>
  );
}

export function RecoveryScreen({ route }) {
  return (
    <Screen title="Account recovery">
      <QueryView query={useRecoveryQuery(route.params.id)}>
        {(recovery) => <RecoveryPage recovery={recovery} />}
      </QueryView>
    </Screen>
  );
}
