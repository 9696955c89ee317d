import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CRORE, LAKH } from '#domain/rupees.js';
import { budgetText } from '#domain/search-text.js';
import { groupDigits } from '#domain/words.js';
import { Chips } from '../kit';

const STEPS = {
  rent: [10_000, 20_000, 35_000, 60_000],
  sale: [50 * LAKH, CRORE, 2 * CRORE, 5 * CRORE],
};

const asTyped = (amount) => (amount ? groupDigits(amount) : '');

/** The range below, between and above the steps, each under the text that it puts in the fields. */
const bandsOf = (steps) =>
  Object.fromEntries(
    [undefined, ...steps].map((priceMin, step) => [
      `${asTyped(priceMin)}:${asTyped(steps[step])}`,
      budgetText({ priceMin, priceMax: steps[step] }),
    ]),
  );

const BANDS = { rent: bandsOf(STEPS.rent), sale: bandsOf(STEPS.sale) };

function bandOf([purpose, ...typed]) {
  const band = typed.join(':');
  return { purpose, band: band in BANDS[purpose] ? band : null };
}

/** Common budgets, which fill both fields with one tap. */
export function BudgetBands({ form: { control, setValue } }) {
  const chosen = useWatch({ control, name: ['purpose', 'priceMin', 'priceMax'], compute: bandOf });

  function choose(band) {
    const [min, max] = band.split(':');
    setValue('priceMax', max, { shouldValidate: true });
    setValue('priceMin', min, { shouldValidate: true });
  }

  return (
    <View className="-mx-4">
      <Chips
        scrolls
        label="Common budgets"
        options={BANDS[chosen.purpose]}
        value={chosen.band}
        onChange={choose}
      />
    </View>
  );
}
