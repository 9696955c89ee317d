import { messageWithLink } from '#domain/sharing/messages.js';
import { API_URL } from '../../constants/server';
import { useSettingsQuery } from '../../redux/api/accountApi';
import { shareLink } from '../../services/linkSharing';
import { sendOnWhatsApp } from '../../services/otherApps';
import { showFailure } from '../../services/toasts';

/**
 * The ways to pass on a `Share` of domain/sharing/messages.js. Neither waits for the server, since a
 * browser opens its share sheet only straight after a tap.
 */
export function useSharing() {
  // MainTabs has asked for these, so that a results page makes no call but its own.
  const { publicUrl } = useSettingsQuery(undefined, {
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ data }) => ({ publicUrl: data?.publicUrl ?? API_URL }),
  });
  const linked = ({ title, text, path }) => ({ title, text, url: publicUrl + path });
  return {
    toAnyApp: (share) =>
      shareLink(linked(share)).catch(() =>
        showFailure({ message: 'This link could not be shared. Try again.' }),
      ),
    toWhatsApp: (share) => sendOnWhatsApp(messageWithLink(linked(share))),
  };
}
