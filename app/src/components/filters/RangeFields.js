import { useEffect } from 'react';
import { Field, FieldPair } from '../kit';

/** A minimum and a maximum side by side, for the fields `<name>Min` and `<name>Max`. */
export function RangeFields({ form, name, noun, as: Bound, children, ...boundProps }) {
  const { control, getFieldState, subscribe, trigger } = form;
  const [min, max] = [`${name}Min`, `${name}Max`];

  // A reversed range is reported on its minimum, but can be mended at either end.
  useEffect(() => {
    const callback = () => getFieldState(min).invalid && trigger(min);
    return subscribe({ name: max, formState: { values: true }, callback });
  }, [min, max, getFieldState, subscribe, trigger]);

  const shared = {
    control,
    hint: undefined,
    placeholder: 'Any',
    ...boundProps,
  };
  return (
    <Field>
      <FieldPair>
        <Bound {...shared} name={min} label={`Minimum ${noun}`} />
        <Bound {...shared} name={max} label={`Maximum ${noun}`} />
      </FieldPair>
      {children}
    </Field>
  );
}
