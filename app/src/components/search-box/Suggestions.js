import useLatestCallback from 'use-latest-callback';
import { placeChips } from '#domain/search/chips.js';
import { usePlaces } from '../../hooks/usePlaces';
import { SuggestionRow } from './SuggestionRow';

const idOf = ({ kind, cityId, name }) => `${kind} ${cityId} ${name}`;

/** Places to search. Those that `chosen`, a search, already has are ticked. */
export function Suggestions({ suggestions, chosen, onChoose, onAdd, onRemove }) {
  const chips = placeChips(chosen, usePlaces(chosen));
  const chipOf = ({ place }) =>
    chips.find(({ value }) => value && value === (place.locality ?? place.near));
  const withId = (id) => suggestions.find((suggestion) => idOf(suggestion) === id);

  const choose = useLatestCallback((id) => onChoose(withId(id)));
  const toggle = useLatestCallback((id) => {
    const chip = chipOf(withId(id));
    if (chip) onRemove(chip, withId(id));
    else onAdd(withId(id));
  });

  return suggestions.map((suggestion) => (
    <SuggestionRow
      key={idOf(suggestion)}
      id={idOf(suggestion)}
      kind={suggestion.kind}
      name={suggestion.name}
      otherCityId={suggestion.cityId === chosen.cityId ? undefined : suggestion.cityId}
      isChosen={Boolean(chipOf(suggestion))}
      onChoose={choose}
      onToggle={toggle}
    />
  ));
}
