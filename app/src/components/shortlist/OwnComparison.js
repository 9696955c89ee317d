import { useState } from 'react';
import { MAX_COMPARED } from '#domain/shortlist/rules.js';
import { itemsOf } from '../../redux/api/api';
import { useShortlistInfiniteQuery } from '../../redux/api/shortlistApi';
import { showNews } from '../../services/toasts';
import { BottomBar, Button, HeaderButton, PagedList, Screen, StaleNote, Text } from '../kit';
import { ShareComparisonButton } from '../sharing/ShareComparisonButton';
import { CompareChoice } from './CompareChoice';
import { ComparisonTable } from './ComparisonTable';

const NOTHING_TO_COMPARE = {
  icon: 'columns',
  title: 'Nothing to compare yet',
  message: 'Shortlist two or more listings to see them side by side.',
};

function Chooser({ query, listings, chosenIds, onChange, onDone }) {
  function toggle(id) {
    if (chosenIds.includes(id)) onChange(chosenIds.filter((other) => other !== id));
    else if (chosenIds.length < MAX_COMPARED) onChange([...chosenIds, id]);
    else showNews(`You can compare up to ${MAX_COMPARED}. Untick one first.`);
  }
  const canCompare = listings.length > 1;
  return (
    <>
      <PagedList
        query={query}
        data={canCompare ? listings : []}
        empty={NOTHING_TO_COMPARE}
        renderItem={({ item }) => (
          <CompareChoice
            listing={item}
            isChosen={chosenIds.includes(item.id)}
            onToggle={() => toggle(item.id)}
          />
        )}
      />
      {canCompare && (
        <BottomBar>
          <Text
            color="muted"
            className="text-center"
          >{`${chosenIds.length} of ${MAX_COMPARED} chosen`}</Text>
          <Button title="See side by side" disabled={chosenIds.length < 2} onPress={onDone} />
        </BottomBar>
      )}
    </>
  );
}

/** A shortlist that fits is compared at once. From a longer one, the user first chooses. */
export function OwnComparison() {
  const query = useShortlistInfiniteQuery();
  const [tickedIds, setTickedIds] = useState([]);
  const [hasChosen, setHasChosen] = useState(false);
  const listings = itemsOf(query.currentData)
    .filter(({ available }) => available)
    .map(({ listing }) => listing);
  const allFit = listings.length <= MAX_COMPARED && !query.hasNextPage;
  const chosen = listings.filter(({ id }) => allFit || tickedIds.includes(id));

  if ((allFit || hasChosen) && chosen.length > 1) {
    const actions = (
      <>
        {!allFit && (
          <HeaderButton icon="repeat" title="Change" onPress={() => setHasChosen(false)} />
        )}
        <ShareComparisonButton listings={chosen} />
      </>
    );
    return (
      <Screen title="Compare" actions={actions}>
        <StaleNote query={query} />
        <ComparisonTable listings={chosen} />
      </Screen>
    );
  }
  return (
    <Screen title="Compare">
      <Chooser
        query={query}
        listings={listings}
        chosenIds={chosen.map(({ id }) => id)}
        onChange={setTickedIds}
        onDone={() => setHasChosen(true)}
      />
    </Screen>
  );
}
