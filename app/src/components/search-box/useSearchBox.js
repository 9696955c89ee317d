import { useMemo, useRef, useState } from 'react';
import { suggestPlaces, unreadName } from '#domain/search/place-suggestions.js';
import { readBox } from '#domain/search/search-box.js';
import { useSocieties } from './useSocieties';

const isSameSociety = (one) => (other) => one.name === other.name && one.cityId === other.cityId;

/**
 * The search box's state over the search that it was opened with, and what it makes of the words.
 * Give `input` to the SearchInput as its ref.
 */
export function useSearchBox(opened) {
  const input = useRef(null);
  const [state, setState] = useState({ base: opened, text: '' });
  // Every society heard of is kept, so that a name is still read as one when more words follow it.
  const [known, setKnown] = useState([]);
  const { cityId } = state.base;

  const box = useMemo(() => {
    const societies = known.filter((one) => one.cityId === cityId).map(({ name }) => name);
    return { ...state, societies };
  }, [state, known, cityId]);
  const reading = useMemo(() => readBox(box), [box]);
  const suggestions = useMemo(
    () => suggestPlaces(cityId, box.text, reading, known),
    [cityId, box.text, reading, known],
  );

  const mayBeSociety = reading.filters.society ?? unreadName(reading);
  useSocieties(cityId, mayBeSociety, (found) =>
    setKnown([...known, ...found.filter((one) => !known.some(isSameSociety(one)))]),
  );

  return {
    input,
    box,
    reading,
    suggestions,
    refusal: state.refused ?? reading.refusal,
    type: (text) => setState((earlier) => ({ ...earlier, text, refused: undefined })),
    refuse: (refused) => setState((earlier) => ({ ...earlier, refused })),
    change(next) {
      input.current.show(next.text);
      setState({ ...next, refused: undefined });
    },
  };
}
