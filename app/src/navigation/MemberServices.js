import { OutboxSender } from '../components/enquiries/OutboxSender';
import { useSaveSearch } from '../components/saved-searches/useSaveSearch';
import { ShortlistKeeper } from '../components/shortlist/ShortlistKeeper';
import { useErrand } from '../hooks/useErrand';
import { useLiveEvents } from '../hooks/useLiveEvents';
import { useContactedQuery } from '../redux/api/enquiriesApi';
import { useSavedSearchesQuery } from '../redux/api/savedSearchesApi';
import { useSetShortlistedMutation } from '../redux/api/shortlistApi';
import { withToast } from '../services/toasts';

const WITHOUT_REDRAWING = { selectFromResult: () => ({}) };

/** What runs for a member whichever screen shows. It draws nothing. */
export function MemberServices() {
  const [setShortlisted] = useSetShortlistedMutation();
  const [saveSearch] = useSaveSearch();
  useLiveEvents();
  useSavedSearchesQuery(undefined, WITHOUT_REDRAWING);
  useContactedQuery(undefined, WITHOUT_REDRAWING);
  useErrand('saveSearch', saveSearch);
  useErrand('shortlist', (listingId) =>
    withToast(setShortlisted({ listingId, isShortlisted: true }), 'Added to your shortlist'),
  );
  return (
    <>
      <ShortlistKeeper />
      <OutboxSender />
    </>
  );
}
