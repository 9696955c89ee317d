import { useEffect } from 'react';
import { View } from 'react-native';
import { Field } from '../kit';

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
    className: 'flex-1',
    hint: undefined,
    placeholder: 'Any',
    ...boundProps,
  };
  return (
    <Field>
      <View className="flex-row gap-3">
        <Bound {...shared} name={min} label={`Minimum ${noun}`} />
        <Bound {...shared} name={max} label={`Maximum ${noun}`} />
      </View>
      {children}
    </Field>
  );
}
