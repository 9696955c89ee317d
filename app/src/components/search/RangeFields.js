import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '../kit';

/** A minimum and a maximum side by side, for the fields `<name>Min` and `<name>Max`. */
export function RangeFields({ form, name, noun, as: Bound, children, ...boundProps }) {
  const { control, getFieldState, trigger } = form;
  const [min, max] = [`${name}Min`, `${name}Max`];

  // A reversed range is reported on its minimum, but can be mended at either end.
  const typedMax = useWatch({ control, name: max });
  useEffect(() => {
    if (getFieldState(min).invalid) trigger(min);
  }, [typedMax, min, getFieldState, trigger]);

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
