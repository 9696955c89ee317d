import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

/** A form's `cityId`. When the user picks another, its `locality` is emptied and `onChange` runs. */
export function useFormCity({ control, setValue, watch }, onChange) {
  const cityId = useWatch({ control, name: 'cityId' });
  const startAfresh = useEffectEvent((values, { name, type }) => {
    if (name !== 'cityId' || type !== 'change' || values.cityId === cityId) return;
    setValue('locality', '');
    onChange?.();
  });
  useEffect(() => watch((...change) => startAfresh(...change)).unsubscribe, [watch]);
  return cityId;
}
