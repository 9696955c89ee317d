import { createContext, use, useCallback, useState } from 'react';
import { useUser } from '../../../hooks/useUser';
import { useConfirmCodeMutation } from '../../../redux/api/accountApi';
import { abandoned } from '../../../redux/api/request';
import { Sheet } from '../../kit';
import { CodeForm } from './CodeForm';
import { useAskForCode } from './useAskForCode';

const WithFreshCode = createContext(null);

/**
 * Gives a runner of requests that the server may refuse with `code_needed`. It then texts a code,
 * asks for it, and makes the request again.
 * @returns {(attempt: () => Promise<{ error?: object }>) => Promise<{ error?: object }>}
 */
export const useWithFreshCode = () => use(WithFreshCode);

export function FreshCodeProvider({ children }) {
  const phoneE164 = useUser()?.phoneE164;
  const askForCode = useAskForCode();
  const [confirmCode] = useConfirmCodeMutation();
  const [question, setQuestion] = useState(null);

  const withFreshCode = useCallback(
    async (attempt) => {
      const result = await attempt();
      if (result.error?.code !== 'code_needed') return result;
      const { error } = await askForCode(phoneE164);
      if (error) return { error };
      const isConfirmed = await new Promise((answer) => setQuestion({ answer }));
      setQuestion(null);
      return isConfirmed ? attempt() : abandoned();
    },
    [phoneE164, askForCode],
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
