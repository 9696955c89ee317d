import { useOneAtATime } from '../../hooks/useOneAtATime';
import { showFailure } from '../../services/toasts';
import { Button, Notice, useConfirm } from '../kit';
import { ProofForm } from './ProofForm';

const WITH_STAFF = {
  in_recovery: { tone: 'info', icon: 'clock', title: 'Our team is looking into it' },
  recovery_refused: { tone: 'bad', title: 'This account stays closed' },
};

const AFRESH_QUESTION = {
  title: 'Start a new account?',
  message:
    'The old account is closed to this number, and the people who dealt with it are told. If it is yours, only our team can give it back.',
  confirmTitle: 'Yes, start afresh',
  isDestructive: true,
};

/** Whether a refused sign-in had the right code, and met an account that has lain unused. */
export const isAboutDormancy = ({ code, fields }) =>
  code === 'dormant_account' || code in WITH_STAFF || Boolean(fields.proof);

/** Asks whose the account is, or says how its recovery stands. */
export function DormantAccount({ refusal, answer, onAnswer }) {
  const confirm = useConfirm();
  const oneAtATime = useOneAtATime();
  const send = (answer) => oneAtATime(() => onAnswer(answer)).catch(showFailure);

  async function startAfresh() {
    if (await confirm(AFRESH_QUESTION)) await send({ startAfresh: true });
  }

  return (
    <>
      {refusal.code in WITH_STAFF ? (
        <Notice {...WITH_STAFF[refusal.code]}>{refusal.message}</Notice>
      ) : (
        <ProofForm
          typed={answer?.proof}
          problem={refusal.fields.proof}
          onProof={(proof) => onAnswer({ proof })}
        />
      )}
      {refusal.code === 'in_recovery' && (
        <Button title="Check again" writes onPress={() => send({})} />
      )}
      <Button
        kind="secondary"
        title="I am new to this number"
        className="-mt-3 mb-2"
        writes
        onPress={startAfresh}
      />
    </>
  );
}
