import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { fetchFile } from '../redux/api/fetchFile';
import { shareBytes } from '../services/sharing';
import { showFailure } from '../services/toasts';

const UNSAFE_IN_FILE_NAMES = /[\s/\\:*?"<>|#%]+/g;

/**
 * Fetches one of the user's files and opens the share sheet, or downloads it in a browser.
 * @param {(attempt: () => Promise<object>) => Promise<object>} [run] Makes the request, for a file
 *   that needs more than a token.
 * @returns {[(file: { url: string, name: string, type: string }) => Promise<void>, boolean]}
 *   `share`, which shows its own failures, and whether it is under way.
 */
export function useShareFile(run = (attempt) => attempt()) {
  const dispatch = useDispatch();
  const [isSharing, setIsSharing] = useState(false);

  async function share({ url, name, type }) {
    setIsSharing(true);
    const { bytes, error } = await run(() => dispatch(fetchFile(url)));
    if (error) showFailure(error);
    else {
      await shareBytes(bytes, { name: name.replace(UNSAFE_IN_FILE_NAMES, '-'), type }).catch(() =>
        showFailure({ message: 'This file could not be shared. Try again.' }),
      );
    }
    setIsSharing(false);
  }

  return [share, isSharing];
}
