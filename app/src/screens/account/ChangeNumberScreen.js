import { formatPhone } from '#domain/accounts/accounts.js';
import { Body, Card, Fact, Notice, Screen } from '../../components/kit';
import { NewNumber } from '../../components/waiting-changes/NewNumber';
import { WaitingChange } from '../../components/waiting-changes/WaitingChange';
import { useUser } from '../../hooks/useUser';
import { useWaitingChangesQuery } from '../../redux/api/waitingChangesApi';

export function ChangeNumberScreen() {
  const { phoneE164 } = useUser();
  const waiting = useWaitingChangesQuery().data?.changes.find(({ kind }) => kind === 'number');
  return (
    <Screen title="Change number">
      <Body>
        <Card isOutlined>
          <Fact label="Your number now" value={formatPhone(phoneE164)} />
        </Card>
        {waiting ? (
          <WaitingChange change={waiting}>
            <Notice>
              Stay signed in here until then. Signing in with the new number would give it an
              account of its own, and call this change off.
            </Notice>
          </WaitingChange>
        ) : (
          <NewNumber />
        )}
      </Body>
    </Screen>
  );
}
