import { startTransition, useState } from 'react';
import { CITY_NAMES } from '#domain/basics/cities.js';
import * as field from '#domain/input/fields.js';
import { IconButton, Input } from '../kit';

/** Keeps its own text, so that a letter shows before the page that follows `settled` is redrawn. */
export function LocalityBox({ cityId, settled, onSettle, onSubmit }) {
  const [typed, setTyped] = useState(settled);

  function type(text) {
    setTyped(text);
    startTransition(() => onSettle(text.trim()));
  }

  const clear = <IconButton icon="x" label="Clear" className="-mr-3" onPress={() => type('')} />;
  return (
    <Input
      autoFocus
      selectTextOnFocus
      label="Locality"
      placeholder={`Locality in ${CITY_NAMES[cityId]}`}
      value={typed}
      maxLength={field.locality.maxLength}
      suffix={settled ? clear : null}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={type}
      onSubmitEditing={() => onSubmit(typed)}
    />
  );
}
