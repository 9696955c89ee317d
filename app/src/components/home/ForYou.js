import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { briefText } from '#domain/search/brief.js';
import { usePlaces } from '../../hooks/usePlaces';
import { CardRow } from '../common/listings/ListingStrip';
import { Section, Text } from '../kit';
import { useIsAtTop } from './useIsAtTop';
import { useNewMatches } from './useNewMatches';

function Reason({ listing: { search } }) {
  const placeNames = usePlaces(search.filters).map(({ name }) => name);
  const brief = briefText(search.filters, placeNames);
  return (
    <Text variant="caption" weight="medium" color="forest" className="pt-1">
      {search.isSaved ? `New for your saved search: ${brief}` : `New for your search: ${brief}`}
    </Text>
  );
}

/**
 * New matches for recent and saved searches, or nothing. It changes only while its page is at the
 * top, where a phone does not yet show it, so that nothing moves under a finger.
 */
export function ForYou({ scrollY }) {
  const isAtTop = useIsAtTop(scrollY);
  const latest = useNewMatches();
  const [shown, setShown] = useState(latest);
  if (isAtTop && !shallowEqual(shown, latest)) setShown(latest);
  if (shown.length === 0) return null;
  return (
    <Section title="For you">
      <CardRow cards={shown} Note={Reason} />
    </Section>
  );
}
