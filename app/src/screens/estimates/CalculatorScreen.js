import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { estimateSchema } from '#domain/estimates/input.js';
import { appliesTo, byFact, factPrompt } from '#domain/listings/facts.js';
import { TYPES } from '#domain/listings/kinds.js';
import { filterOn } from '#domain/search/fact-filters.js';
import { LocalityField } from '../../components/common/place/LocalityField';
import { useFormCity } from '../../components/common/place/useFormCity';
import { EstimateResult } from '../../components/estimates/EstimateResult';
import {
  Body,
  Button,
  ChipsField,
  Screen,
  SelectField,
  Text,
  useLeaveGuard,
} from '../../components/kit';
import { AreaField } from '../../components/posting/AreaField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import { useCreateEstimateMutation } from '../../redux/api/estimatesApi';

const CHOICES = ['rooms', 'furnishing'].map(filterOn);
const BLANK = { locality: '', type: 'apartment', areaSqft: '', rooms: '', furnishing: '' };

function withoutHidden(property) {
  const hidden = CHOICES.map(({ fact }) => fact).filter((fact) => !appliesTo(fact, property));
  return { ...property, ...byFact(() => null, hidden) };
}

/** An estimate shows only while the form describes the property that it was made for. */
function CurrentResult({ control, estimate, asked, onArrive }) {
  const hasArrived = useRef(false);
  const { data: property } = estimateSchema.safeParse(useWatch({ control }));
  if (!property || !shallowEqual(withoutHidden(property), asked)) return null;

  function announceOnce({ nativeEvent }) {
    if (!hasArrived.current) onArrive(nativeEvent.layout.y);
    hasArrived.current = true;
  }

  return (
    <View aria-live="polite" onLayout={announceOnce}>
      <EstimateResult estimate={estimate} />
    </View>
  );
}

export function CalculatorScreen() {
  const page = useRef(null);
  const [createEstimate, { data: estimate, originalArgs: asked }] = useCreateEstimateMutation();
  const form = useSchemaForm(estimateSchema, { ...BLANK, cityId: useUser().cityId });
  const { control } = form;
  const cityId = useFormCity(form);
  const type = useWatch({ control, name: 'type' });
  useLeaveGuard(() => form.hasChanges() && !estimate);

  const calculate = form.submit((property) => {
    Keyboard.dismiss();
    return createEstimate(withoutHidden(property)).unwrap();
  });

  return (
    <Screen title="Calculator">
      <Body
        ref={page}
        footer={<Button title="Calculate" writes isBusy={form.isSubmitting} onPress={calculate} />}
      >
        <Text color="muted">
          See what a property could rent or sell for, from verified listings.
        </Text>
        <SelectField control={control} name="cityId" label="City" options={CITY_NAMES} isRequired />
        <LocalityField control={control} name="locality" cityId={cityId} />
        <ChipsField
          control={control}
          name="type"
          label="Property type"
          options={TYPES}
          isRequired
        />
        <AreaField control={control} name="areaSqft" />
        {CHOICES.filter(({ fact }) => appliesTo(fact, { type })).map(({ fact, options }) => (
          <ChipsField
            key={fact.name}
            {...{ control, options }}
            name={fact.name}
            label={factPrompt(fact, { type })}
          />
        ))}
        {estimate && (
          <CurrentResult
            key={estimate.id}
            {...{ control, estimate, asked }}
            onArrive={(y) => page.current?.scrollTo({ y })}
          />
        )}
      </Body>
    </Screen>
  );
}
