import { View } from 'react-native';
import { hasMonthlyTotal } from '#domain/search/filter-form.js';
import { AmountField, CheckboxField } from '../kit';
import { BudgetBands } from './BudgetBands';
import { PriceHistogram } from './PriceHistogram';
import { RangeFields } from './RangeFields';

/** A search in words can limit both the rent and the total, and then each has its own box. */
function Total({ control, search }) {
  return search.priceMax && search.totalMax ? (
    <AmountField
      control={control}
      name="totalMax"
      label="Maximum with maintenance"
      placeholder="Any"
    />
  ) : (
    <CheckboxField
      control={control}
      name="countsMaintenance"
      label="Count maintenance in the maximum"
    />
  );
}

export function BudgetField({ form, search, kind, filter: { param, noun } }) {
  return (
    <View className="gap-2">
      <PriceHistogram control={form.control} />
      <RangeFields form={form} name={param} noun={noun} as={AmountField}>
        <BudgetBands form={form} />
        {hasMonthlyTotal(kind) && <Total control={form.control} search={search} />}
      </RangeFields>
    </View>
  );
}
