import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ENQUIRY_FILTERS, MOST_AT_ONCE, MOST_COUNTED } from '#domain/enquiries/choosing.js';
import { useNow } from '../../hooks/useNow';
import { itemsOf } from '../../redux/api/api';
import { useListingEnquiriesInfiniteQuery } from '../../redux/api/listingEnquiriesApi';
import { Button, PagedList, StatusTabs, Text } from '../kit';
import { EMPTY_FILTERS } from './emptyFilters';
import { SeekerRow } from './SeekerRow';
import { SelectionActions } from './SelectionActions';
import { StatedTerms } from './StatedTerms';
import { useMarking } from './useMarking';
import { useSelection } from './useSelection';

const shownCounts = (counts) =>
  Object.fromEntries(
    Object.entries(counts).map(([filter, count]) => [
      filter,
      count < MOST_COUNTED ? count : `${MOST_COUNTED - 1}+`,
    ]),
  );

function SelectionLine({ selection: { chosen, selectAll, clear }, hasTooMany }) {
  const control =
    chosen.length > 0
      ? { title: 'Clear selection', onPress: clear }
      : {
          title: hasTooMany ? `Select the newest ${MOST_AT_ONCE}` : 'Select all',
          onPress: selectAll,
        };
  return (
    <View className="flex-row flex-wrap items-center justify-between border-b border-line pr-4">
      <Button kind="quiet" isSmall {...control} />
      <Text color="muted" aria-live="polite">
        {chosen.length > 0 && `${chosen.length} selected`}
      </Text>
    </View>
  );
}

/** A listing's enquiries by filter, to open, tick and act on. */
export function SeekerList({ listing, counts, openId, onOpen }) {
  const now = useNow();
  const markAs = useMarking(listing.id);
  const [filter, setFilter] = useState('all');
  const query = useListingEnquiriesInfiniteQuery({ listingId: listing.id, filter });
  const shown = useMemo(() => itemsOf(query.currentData), [query.currentData]);
  const selection = useSelection(shown);
  const canSelect = selection.chosen.length > 0 || (filter !== 'closed' && shown.length > 0);

  function show(chosenFilter) {
    selection.clear();
    setFilter(chosenFilter);
  }

  return (
    <>
      <StatedTerms {...{ listing, now }} />
      <StatusTabs
        tabs={ENQUIRY_FILTERS}
        counts={shownCounts(counts)}
        value={filter}
        onChange={show}
      />
      {canSelect && (
        <SelectionLine
          selection={selection}
          hasTooMany={query.hasNextPage || shown.length > MOST_AT_ONCE}
        />
      )}
      <PagedList
        key={filter}
        query={query}
        empty={EMPTY_FILTERS[filter]}
        renderItem={({ item }) => (
          <SeekerRow
            enquiry={item}
            now={now}
            isOpen={item.id === openId}
            isTicked={selection.has(item)}
            onOpen={() => onOpen(item.id)}
            onTick={() => selection.toggle(item)}
            onMark={(mark) => markAs([item], mark)}
          />
        )}
      />
      <SelectionActions {...{ listing, selection }} />
    </>
  );
}
