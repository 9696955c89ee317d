import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { findLocality } from '#domain/localities.js';
import { Button, Field, Notice } from '../../kit';
import { canShowMap } from '../map/mapSupport';
import { PinMap } from '../map/PinMap';
import { PinPicker } from '../map/PinPicker';
import { LocalityField } from './LocalityField';
import { useOwnPosition } from './useOwnPosition';

/** With no map to drag, the pin of an unlisted place goes on a listed one beside it. */
function NearestLocality({ control, cityId, onPick }) {
  const locality = useWatch({ control, name: 'locality' });
  const aside = useForm({ defaultValues: { nearest: '' } });
  if (!locality || findLocality(cityId, locality)) return null;
  return (
    <LocalityField
      control={aside.control}
      name="nearest"
      label="Nearest listed locality"
      {...{ cityId, onPick }}
    />
  );
}

export function PinField({ control, cityId, pin, error, onChange, onLocated }) {
  const { locate, isLocating, problem } = useOwnPosition(cityId, onLocated);
  const hasMap = canShowMap();
  return (
    <View className="gap-3">
      {!hasMap && <NearestLocality {...{ control, cityId }} onPick={onChange} />}
      <Field
        isRequired
        label="Pin on the map"
        hint={hasMap && 'Drag the map until the pin is on the property'}
        error={error}
      >
        {hasMap && <PinPicker key={cityId} {...{ cityId, pin, onChange }} />}
        {!hasMap && pin && <PinMap cityId={cityId} {...pin} />}
      </Field>
      <Button
        kind="secondary"
        isSmall
        icon="crosshair"
        title="Use my location"
        className="self-start"
        isBusy={isLocating}
        onPress={locate}
      />
      {problem && (
        <Notice tone="waiting">{`${problem} Pick the locality above, and the pin goes there.`}</Notice>
      )}
    </View>
  );
}
