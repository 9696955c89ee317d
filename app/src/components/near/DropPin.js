import { useState } from 'react';
import { pinProblem } from '#domain/listings/input.js';
import { nearestLocalities } from '#domain/localities.js';
import { roughly } from '#domain/search/distances.js';
import { PinPicker } from '../common/map/PinPicker';
import { Body, Button, Field } from '../kit';

/** The page's body while a place is being shown on the map, starting from `around`. */
export function DropPin({ cityId, around, onChoose, onCancel }) {
  const [pin, setPin] = useState(around);
  const problem = pinProblem(cityId, pin);
  const [locality] = nearestLocalities(cityId, roughly(pin), 1);
  const footer = (
    <>
      <Button
        title="Use this spot"
        disabled={Boolean(problem)}
        onPress={() => onChoose(roughly(pin))}
      />
      <Button kind="quiet" title="Cancel" onPress={onCancel} />
    </>
  );
  return (
    <Body footer={footer}>
      <Field
        label="Drag the map until the pin is where you go"
        hint={`The pin is near ${locality.name}.`}
        error={problem}
      >
        <PinPicker icon="briefcase" {...{ cityId, pin }} onChange={setPin} />
      </Field>
    </Body>
  );
}
