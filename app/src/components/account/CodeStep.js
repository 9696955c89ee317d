import { useState } from 'react';
import { useVerifyCodeMutation } from '../../redux/api/accountApi';
import { showNews } from '../../services/toasts';
import { CodeForm } from '../common/codes/CodeForm';
import { useAskForCode } from '../common/codes/useAskForCode';
import { Notice } from '../kit';
import { DormantAccount, isAboutDormancy } from './DormantAccount';
import { Suspended } from './Suspended';

/** Gets a session for the code just sent, asking whose the account is if it has lain unused. */
export function CodeStep({ phone, onVerified }) {
  const askForCode = useAskForCode();
  const [verifyCode] = useVerifyCodeMutation();
  const [last, setLast] = useState({});

  async function signIn(code, answer) {
    const { data, error } = await verifyCode({ phone, code, ...answer });
    if (data) return onVerified(data);
    if (error.code === 'suspended') return setLast({ suspension: error });
    if (!isAboutDormancy(error)) throw error;
    if (error.message === last.refusal?.message) showNews('Nothing has changed yet');
    return setLast({ code, answer, refusal: error });
  }

  // Finding a passbook can take longer than a code lasts. The answer then waits for the next one.
  const answerWithLastCode = (answer) =>
    signIn(last.code, answer).catch(async (error) => {
      if (!error.fields?.code) throw error;
      const asked = await askForCode(phone);
      if (asked.error) throw asked.error;
      setLast({ answer });
    });

  if (last.suspension) return <Suspended refusal={last.suspension} />;
  if (last.refusal) return <DormantAccount {...last} onAnswer={answerWithLastCode} />;
  return (
    <>
      {last.answer && <Notice>Your code ran out, so we have sent another.</Notice>}
      <CodeForm
        phoneE164={phone}
        submitTitle="Sign in"
        onCode={(code) => signIn(code, last.answer)}
      />
    </>
  );
}
