import { copyText } from './clipboard';
import { showSuccess } from './toasts';

// The user closed the sheet, or it is still open from an earlier tap.
const NO_FAILURE = ['AbortError', 'InvalidStateError'];

async function copyLink(url) {
  if (!(await copyText(url))) throw new Error('The browser refused to copy');
  showSuccess('Link copied');
}

/** Many desktop browsers have no share sheet, and none has one over plain http. */
export async function shareLink({ title, text, url }) {
  if (!navigator.share) return copyLink(url);
  try {
    await navigator.share({ title, text, url });
  } catch (error) {
    if (!NO_FAILURE.includes(error.name)) await copyLink(url);
  }
}
