import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { groupDigits } from '#domain/basics/words.js';
import { AREA_UNITS, readArea } from '#domain/input/areas.js';
import { Field, Input, Text, Touchable, useIsTextLarge } from '../kit';

// The chosen unit rides in the value behind an invisible mark, which the domain's reader drops.
const UNIT_MARK = '\u2063';

// The "x" of "30x40" is no unit.
const sidesOf = (typed) => typed.split(/(?:[x×*]|by) ?(?=\d)/i);
const UNIT_ONWARDS = /[a-z\u0904-\u0939'’′].*/i;

const namesItsUnit = (typed) => sidesOf(typed).some((side) => UNIT_ONWARDS.test(side));

const withoutUnit = (typed) =>
  sidesOf(typed)
    .map((side) => side.replace(UNIT_ONWARDS, '').trim())
    .join('x');

const withUnit = (typed, unit) =>
  unit === 'sqft' || !typed.trim() || namesItsUnit(typed) ? typed : typed + UNIT_MARK + unit;

function UnitChooser({ unit, onChange }) {
  return (
    <View role="radiogroup" aria-label="Unit" className="-mr-1.5 flex-row flex-wrap">
      {Object.entries(AREA_UNITS).map(([key, title]) => (
        <Touchable
          key={key}
          role="radio"
          label={title}
          aria-checked={key === unit}
          onPress={() => onChange(key)}
          className="justify-center"
        >
          <View className={`rounded-full px-2.5 py-1.5 ${key === unit ? 'bg-pine' : 'bg-white'}`}>
            <Text weight="medium" color={key === unit ? 'white' : 'label'}>
              {title}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** An area in square feet, yards or metres. Its value is text that `field.areaSqft` reads. */
export function AreaField({ control, name, label = 'Area', ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const isTextLarge = useIsTextLarge();
  const [typed, unitInValue] = String(value ?? '').split(UNIT_MARK);
  const [chosenUnit, setChosenUnit] = useState(unitInValue ?? 'sqft');
  const isBareNumber = typed.trim() !== '' && !namesItsUnit(typed);
  const unit = isBareNumber ? (unitInValue ?? 'sqft') : chosenUnit;
  const { value: sqft } = readArea(value ?? '');

  function chooseUnit(chosen) {
    setChosenUnit(chosen);
    onChange(withUnit(withoutUnit(typed), chosen));
  }

  const units = <UnitChooser unit={unit} onChange={chooseUnit} />;
  return (
    <Field
      isRequired
      label={label}
      hint={sqft > 0 && /[^\d,. ]/.test(value) && `That is ${groupDigits(sqft)} sq ft`}
      error={error?.message}
      {...fieldProps}
    >
      <Input
        {...{ ref, label, onBlur }}
        inputMode="decimal"
        value={typed}
        onChangeText={(text) => onChange(withUnit(text.replaceAll(UNIT_MARK, ''), unit))}
        isInvalid={Boolean(error)}
        suffix={!isTextLarge && units}
      />
      {isTextLarge && units}
    </Field>
  );
}
