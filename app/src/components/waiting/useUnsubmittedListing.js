import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { NEW_LISTING, holdsChanges, selectWork } from '../../redux/slices/postingSlice';
import { STEPS } from '../posting/steps';

function selectProgress(state) {
  const work = selectWork(state, NEW_LISTING);
  if (!holdsChanges(work)) return null;
  const name = work.edits.title || 'Your listing';
  return `${name} is not submitted yet. Step ${work.step + 1} of ${STEPS.length}.`;
}

/** A listing that was never saved is only on this phone, so no other screen would mention it. */
export function useUnsubmittedListing() {
  const progress = useSelector(selectProgress);
  // Home lies under the form, whose every keystroke may change the title.
  const settled = useDeferredValue(progress);
  return progress && settled ? [{ kind: 'unsubmitted_listing', progress: settled }] : [];
}
