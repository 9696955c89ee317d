import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import * as z from 'zod';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { FINER_FACTS, estimateSchema, finerFactsFor } from '#domain/estimates/input.js';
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
import { FactField } from '../../components/posting/FactField';
import { FoldedFacts } from '../../components/posting/FoldedFacts';
import { useCityId } from '../../hooks/useCityId';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useCreateEstimateMutation } from '../../redux/api/estimatesApi';

const CHOICES = ['rooms', 'furnishing'].map(filterOn);
const BLANK = {
  locality: '',
  type: 'apartment',
  areaSqft: '',
  rooms: '',
  furnishing: '',
  ...byFact(({ isList }) => (isList ? [] : ''), FINER_FACTS),
};

const choicesFor = (type) => CHOICES.filter(({ fact }) => appliesTo(fact, { type }));

/** An answer given for another type stays in the form, and is neither checked nor sent. */
function withoutHidden(values) {
  const { cityId, locality, type, areaSqft } = values;
  const shown = [...choicesFor(type).map(({ fact }) => fact), ...finerFactsFor(type)];
  return { cityId, locality, type, areaSqft, ...byFact(({ name }) => values[name], shown) };
}

const formSchema = z.preprocess(withoutHidden, estimateSchema);

function FinerFacts({ control, type }) {
  const [facts, offer] = [finerFactsFor(type), { type }];
  if (facts.length === 0) return null;
  return (
    <FoldedFacts title="More details, for a closer figure" {...{ control, facts, offer }}>
      {facts.map((fact) => (
        <FactField key={fact.name} {...{ control, fact, offer }} />
      ))}
    </FoldedFacts>
  );
}

/** An estimate shows only while the form describes the property that it was made for. */
function CurrentResult({ control, estimate, asked, onArrive }) {
  const hasArrived = useRef(false);
  const { data: property } = formSchema.safeParse(useWatch({ control }));
  if (JSON.stringify(property) !== JSON.stringify(asked)) return null;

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
  const form = useSchemaForm(formSchema, { ...BLANK, cityId: useCityId() });
  const { control } = form;
  const cityId = useFormCity(form);
  const type = useWatch({ control, name: 'type' });
  useLeaveGuard(() => form.hasChanges() && !estimate);

  const calculate = form.submit((property) => {
    Keyboard.dismiss();
    return createEstimate(property).unwrap();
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
        {choicesFor(type).map(({ fact, options }) => (
          <ChipsField
            key={fact.name}
            {...{ control, options }}
            name={fact.name}
            label={factPrompt(fact, { type })}
          />
        ))}
        <FinerFacts {...{ control, type }} />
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
