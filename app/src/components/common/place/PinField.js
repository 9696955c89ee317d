import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { findLocality, nearestLocalities } from '#domain/localities.js';
import { Button, Field, Notice } from '../../kit';
import { PinPicker } from '../map/PinPicker';
import { useOwnPosition } from './useOwnPosition';

const DRAG = 'Drag the map until the pin is on the property';

/** Nothing can check a pin against an unlisted place, so the user is told where it is. */
const whereabouts = (cityId, pin) =>
  `The pin is near ${nearestLocalities(cityId, pin, 1)[0].name}. Move it if that is not right.`;

export function PinField({ control, cityId, pin, error, onChange, onLocated }) {
  const { locate, isLocating, problem } = useOwnPosition(cityId, onLocated);
  const { centre, isUnlisted } = useWatch({
    control,
    compute(values) {
      const found = values.locality ? findLocality(values.cityId, values.locality) : undefined;
      return { centre: found, isUnlisted: Boolean(values.locality) && !found };
    },
  });
  return (
    <View className="gap-3">
      <Field
        isRequired
        label="Pin on the map"
        hint={isUnlisted && pin ? whereabouts(cityId, pin) : DRAG}
        error={error}
      >
        <PinPicker key={cityId} around={centre} {...{ cityId, pin, onChange }} />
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
