import { useCallback } from 'react';
import { useSendCodeMutation } from '../../../redux/api/accountApi';
import { showNews } from '../../../services/toasts';

/**
 * Gives a way to have a code texted, which fails only if there is none to enter. After a restart, a
 * lost answer or a stranger's requests, a refusal may come while a good code is on the phone.
 * @returns {(phone: string) => Promise<{ sentTo?: string, news?: string, error?: object }>}
 */
export function useAskForCode() {
  const [sendCode] = useSendCodeMutation();
  return useCallback(
    async (phone) => {
      const { data, error } = await sendCode({ phone });
      if (!error) return { sentTo: data.phoneE164 };
      if (!error.fields?.code) return { error };
      showNews(error.fields.code);
      return { sentTo: phone, news: error.fields.code };
    },
    [sendCode],
  );
}
