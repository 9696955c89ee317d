import { useEffect } from 'react';
import { useShortlistInfiniteQuery } from '../../redux/api/shortlistApi';
import { keepCardPhoto } from '../../services/photoCache';

/**
 * Keeps the whole shortlist ready for offline use, whether or not its tab is ever opened. To spare
 * mobile data, only the first page's photos are fetched unseen.
 */
export function ShortlistKeeper() {
  const { data, status, hasNextPage, fetchNextPage } = useShortlistInfiniteQuery();
  useEffect(() => {
    if (status !== 'fulfilled') return;
    for (const { listing } of data.pages[0].items) keepCardPhoto(listing.photo);
    if (hasNextPage) fetchNextPage();
  }, [data, status, hasNextPage, fetchNextPage]);
  return null;
}
