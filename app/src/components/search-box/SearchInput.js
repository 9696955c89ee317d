import { startTransition, useImperativeHandle, useRef, useState } from 'react';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { MAX_SEARCH_LENGTH } from '#domain/search/read-search.js';
import { IconButton, Input } from '../kit';

/**
 * Keeps its own text, so that a letter shows before the page that follows `onType` is redrawn.
 * `ref.current.show(text)` replaces that text, and `focus()` puts the caret there. Any other props go
 * to the Input.
 */
export function SearchInput({ ref, cityId, onType, onSubmit, ...inputProps }) {
  const [typed, setTyped] = useState('');
  const box = useRef(null);
  useImperativeHandle(ref, () => ({ show: setTyped, focus: () => box.current.focus() }), []);

  function type(text) {
    setTyped(text);
    startTransition(() => onType(text));
  }

  const clear = <IconButton icon="x" label="Clear" className="-mr-3" onPress={() => type('')} />;
  return (
    <Input
      ref={box}
      autoFocus
      label="Locality"
      accessibilityHint="Or a landmark, a society, or what you need in plain words"
      placeholder={`Search ${CITY_NAMES[cityId]}`}
      value={typed}
      maxLength={MAX_SEARCH_LENGTH}
      suffix={typed ? clear : null}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={type}
      onSubmitEditing={() => onSubmit?.(typed)}
      {...inputProps}
    />
  );
}
