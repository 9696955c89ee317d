import { startTransition, useImperativeHandle, useState } from 'react';
import * as field from '#domain/input/fields.js';
import { IconButton, Input } from '../kit';

/** Keeps its own text, so that a letter shows before the choices are redrawn. `ref` can `clear` it. */
export function PlaceBox({ ref, isSecond, onSettle }) {
  const [typed, setTyped] = useState('');
  useImperativeHandle(ref, () => ({ clear: () => setTyped('') }));

  function type(text) {
    setTyped(text);
    startTransition(() => onSettle(text.trim()));
  }

  const clear = <IconButton icon="x" label="Clear" className="-mr-3" onPress={() => type('')} />;
  return (
    <Input
      label="Place"
      placeholder={isSecond ? 'Add a second place' : 'Office park, college or station'}
      value={typed}
      maxLength={field.locality.maxLength}
      suffix={typed ? clear : null}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      onChangeText={type}
    />
  );
}
