import { totalText } from '#domain/search/wording.js';
import { useCountQuery } from '../../redux/api/searchApi';
import { Button, Text } from '../kit';

function countText(search, { currentData, isError }) {
  if (!currentData) return isError ? 'The count did not load' : 'Counting…';
  return currentData.total > 0 ? totalText(search, currentData.total) : 'Nothing matches yet';
}

/** The button that opens a search, beneath its count. */
export function ShowResults({ search, isPossible, onPress }) {
  const count = useCountQuery(search, { skip: !isPossible });
  return (
    <>
      <Text color="muted" aria-live="polite" className="text-center">
        {isPossible ? countText(search, count) : 'The circles do not meet'}
      </Text>
      <Button title="Show results" disabled={!isPossible} onPress={onPress} />
    </>
  );
}
