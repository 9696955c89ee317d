import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountUnitsFor, depositUnitsFor } from '#domain/input/amount-units.js';

const byUnit = (choices) => Object.fromEntries(choices.map(({ unit, rupees }) => [unit, rupees]));

test('every small number, to two decimals, comes to exact rupees in each unit', () => {
  for (let hundredths = 1; hundredths < 10_000; hundredths += 1) {
    assert.deepEqual(byUnit(amountUnitsFor((hundredths / 100).toFixed(2))), {
      thousand: hundredths * 10,
      lakh: hundredths * 1000,
      crore: hundredths * 1_00_000,
    });
  }
});

test('a half-typed number, or one in another script, is offered units too', () => {
  assert.equal(byUnit(amountUnitsFor('25.')).thousand, 25_000);
  assert.equal(byUnit(amountUnitsFor('.5')).crore, 50_00_000);
  assert.equal(byUnit(amountUnitsFor('२५')).lakh, 25_00_000);
});

test('a unit that would leave paise is not offered', () => {
  assert.deepEqual(byUnit(amountUnitsFor('1.2345')), { lakh: 1_23_450, crore: 1_23_45_000 });
});

test('a whole amount, nothing, or text with a unit is offered none', () => {
  for (const typed of [undefined, '', '.', '0', '500', 25_000, '25,000', '25k', '-2', 'Nil']) {
    assert.deepEqual(amountUnitsFor(typed), [], typed);
  }
});

test('a deposit is offered months, once there is a rent and if they are few enough', () => {
  assert.equal(byUnit(depositUnitsFor('2', '25,000')).months, 50_000);
  assert.equal(byUnit(depositUnitsFor('2', '')).months, undefined);
  assert.deepEqual(Object.keys(byUnit(depositUnitsFor('50', '25,000'))), [
    'thousand',
    'lakh',
    'crore',
  ]);
});
