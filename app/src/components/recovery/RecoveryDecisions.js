import { useState } from 'react';
import { formatPhone } from '#domain/accounts/accounts.js';
import { useUser } from '../../hooks/useUser';
import { useDecideRecoveryMutation } from '../../redux/api/recoveryApi';
import { showSuccess } from '../../services/toasts';
import { unbroken } from '../../utils/unbroken';
import { Button, ButtonRow, ReasonSheet, Sheet } from '../kit';
import { VouchForm } from './VouchForm';

const OUTCOMES = {
  agreed_once: 'A colleague must now agree too',
  given_back: 'Account given back',
  refused: 'Request refused',
};

export function RecoveryDecisions({ recovery: { id, agreedBy, phoneE164 } }) {
  const user = useUser();
  const [decideRecovery] = useDecideRecoveryMutation();
  const [opened, setOpened] = useState();
  const close = () => setOpened();

  async function decide(values) {
    const { status } = await decideRecovery({ id, move: opened, ...values }).unwrap();
    showSuccess(OUTCOMES[status]);
    close();
  }

  return (
    <>
      <ButtonRow>
        <Button kind="quietDanger" title="Refuse" writes onPress={() => setOpened('refuse')} />
        {agreedBy !== user.id && (
          <Button title="Agree" className="grow" writes onPress={() => setOpened('agree')} />
        )}
      </ButtonRow>
      <Sheet title="Is the account theirs?" isOpen={opened === 'agree'} onClose={close}>
        <VouchForm
          message={`Once two of you agree, whoever holds ${unbroken(formatPhone(phoneE164))} gets this account and all that is in it.`}
          submitTitle="Yes, it is theirs"
          onSubmit={decide}
        />
      </Sheet>
      <ReasonSheet
        title="Refuse this request?"
        isOpen={opened === 'refuse'}
        onClose={close}
        message="They can still start a new account. Only staff see your reason."
        suggestions={['Could not be reached', 'Their answers were wrong']}
        confirmTitle="Yes, refuse it"
        onSubmit={decide}
      />
    </>
  );
}
