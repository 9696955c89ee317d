import { useWatch } from 'react-hook-form';
import { istDate } from '#domain/basics/time.js';
import { reachText } from '#domain/search/near.js';
import { serverNow } from '../../services/serverClock';
import { Chips, Field } from '../kit';

const thisYear = () => Number(istDate(serverNow()).slice(0, 4));

/** For each fact, its chips as `[title, ...values]`, with a value for each of the filter's params. */
export const PRESETS = {
  bathrooms: () => [1, 2, 3, 4].map((least) => [`${least}+`, least]),
  floor: () => [
    ['Not ground floor', 1, ''],
    ['Ground floor', 0, 0],
    ['1st to 3rd', 1, 3],
    ['5th or higher', 5, ''],
  ],
  builtYear: () =>
    [2, 5, 10, 20].map((age) => thisYear() - age).map((year) => [`${year} or later`, year]),
  stationMetres: () => [0.5, 1, 2, 3].map((km) => [reachText(km), km]),
};

const keyOf = (values) => `${values.map((value) => value ?? '').join(':')}:`;

/** A bound that is set by one tap and cleared by another. Any other that the search has is a chip too. */
export function PresetField({ form: { control, setValue }, search, filter, label }) {
  const { fact, names, hint } = filter;
  const chosen = useWatch({ control, name: names, compute: keyOf });
  const options = Object.fromEntries(
    PRESETS[fact.name]().map(([title, ...values]) => [keyOf(values), title]),
  );
  if (names.some((name) => search[name]))
    options[keyOf(names.map((name) => search[name]))] ??= filter.text(search);

  function toggle(key) {
    const values = key === chosen ? [] : key.split(':');
    names.forEach((name, at) => setValue(name, values[at] ?? ''));
  }

  return (
    <Field label={label} hint={hint}>
      <Chips label={label} options={options} value={chosen} onChange={toggle} />
    </Field>
  );
}
