import { createContext, use, useCallback, useState } from 'react';
import { useUser } from '../../../hooks/useUser';
import { useConfirmCodeMutation, useSendCodeMutation } from '../../../redux/api/accountApi';
import { abandoned } from '../../../redux/api/request';
import { Sheet } from '../../kit';
import { CodeForm } from './CodeForm';

const WithFreshCode = createContext(null);

/**
 * Gives a runner of requests that the server may refuse with `code_needed`. It then texts a code,
 * asks for it, and makes the request again.
 * @returns {(attempt: () => Promise<{ error?: object }>) => Promise<{ error?: object }>}
 */
export const useWithFreshCode = () => use(WithFreshCode);

export function FreshCodeProvider({ children }) {
  const phoneE164 = useUser()?.phoneE164;
  const [sendCode] = useSendCodeMutation();
  const [confirmCode] = useConfirmCodeMutation();
  const [question, setQuestion] = useState(null);

  const withFreshCode = useCallback(
    async (attempt) => {
      const result = await attempt();
      if (result.error?.code !== 'code_needed') return result;
      const { error } = await sendCode({ phone: phoneE164 });
      if (error && error.code !== 'code_just_sent') return { error };
      const isConfirmed = await new Promise((answer) => setQuestion({ answer }));
      setQuestion(null);
      return isConfirmed ? attempt() : abandoned();
    },
    [phoneE164, sendCode],
  );

  async function confirm(code) {
    await confirmCode({ code }).unwrap();
    question.answer(true);
  }

  return (
    <WithFreshCode value={withFreshCode}>
      {children}
      <Sheet
        title="Confirm that it is you"
        isOpen={Boolean(question)}
        onClose={() => question.answer(false)}
      >
        <CodeForm phoneE164={phoneE164} submitTitle="Confirm" onCode={confirm} />
      </Sheet>
    </WithFreshCode>
  );
}
