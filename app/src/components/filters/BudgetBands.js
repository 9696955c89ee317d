import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CRORE, LAKH } from '#domain/basics/rupees.js';
import { groupDigits } from '#domain/basics/words.js';
import { budgetText } from '#domain/search/wording.js';
import { Chips } from '../kit';

const STEPS = {
  rent: [10_000, 20_000, 35_000, 60_000],
  sale: [50 * LAKH, CRORE, 2 * CRORE, 5 * CRORE],
};

const groupedOrBlank = (amount) => (amount ? groupDigits(amount) : '');

/** The range below, between and above the steps, each under the text that it puts in the fields. */
const bandsOf = (steps) =>
  Object.fromEntries(
    [undefined, ...steps].map((priceMin, step) => [
      `${groupedOrBlank(priceMin)}:${groupedOrBlank(steps[step])}`,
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
