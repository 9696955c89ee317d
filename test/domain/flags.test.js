import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isFarBelow } from '#domain/flags/rules.js';
import { suspectPhrases } from '#domain/flags/text.js';
import { hidePhoneNumbers } from '#domain/input/phones-in-text.js';
import { sampleListingRows } from '../../dev/samples/listing-rows.js';

const found = (description) => suspectPhrases({ description });

test('a mobile number is found however it is spaced', () => {
  const gaps = fc.array(fc.constantFrom('', ' ', '*', '\u200b'), { minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(fc.integer({ min: 6e9, max: 1e10 - 1 }), gaps, (number, after) => {
      const typed = [...String(number)].map((digit, index) => digit + after[index]).join('');
      assert.deepEqual(found(`Call ${typed} today`), [String(number)]);
    }),
    { seed: 6 },
  );
});

test('numbers and brokerage are found as people write them', () => {
  const cases = {
    'WhatsApp +91-98450-12345': '+919845012345',
    'Rent 25000 9845012345': '9845012345',
    'Office (080) 2345 6789': '08023456789',
    '९८४५० १२३४५ पर कॉल करें': '9845012345',
    'Nine eight four 50 one two 345': '9845012345',
    'One month BROKERAGE applies': 'brokerage',
    'No pets. Brokerage 15 days': 'brokerage',
    'Brokerage 0.5% of the price': 'brokerage',
    '10% commission': 'commission',
    'No brokerage, only visiting charges': 'visiting charges',
    'दलाली एक महीना': 'दलाली',
    "Our service charge is 15 days' rent": 'service charge',
    'Service charges as applicable': 'service charges',
    'One month rent as service fee': 'service fee',
    'Contact Sample Realtors': 'realtors',
    'We are a leading real estate firm': 'real estate firm',
    'Brokerage not negotiable': 'brokerage',
    'One month brokerage, no pets': 'brokerage',
    'Fee of 1.0% commission': 'commission',
  };
  for (const [text, phrase] of Object.entries(cases)) assert.deepEqual(found(text), [phrase], text);
});

test('hiding a number leaves the rest of the text as it was typed', () => {
  const cases = {
    '🏠 90 m²\n\nWhatsApp +91-98450-12345.': '🏠 90 m²\n\nWhatsApp [hidden].',
    'Rent 25000 9845012345 9900011223': 'Rent 25000 [hidden] [hidden]',
    '९८४५० १२३४५ पर कॉल करें': '[hidden] पर कॉल करें',
    'From 01-02-2027: Nine eight four 50 one two 34 FIVE, Ok': 'From 01-02-2027: [hidden], Ok',
    'Rent 60000-75000, PIN 560066': 'Rent 60000-75000, PIN 560066',
  };
  for (const [typed, shown] of Object.entries(cases)) assert.equal(hidePhoneNumbers(typed), shown);
});

test('prices, dates and an honest "no brokerage" pass', () => {
  const honest = [
    'Price ₹8,50,00,000, deposit 90,000, 1200 sq ft, PIN 560066',
    'Rent 60000-75000 by furnishing',
    'Free from 01-02-2027 100 m from the metro',
    'No brokerage or commission. Brokers please excuse.',
    'Zero-brokerage home, brokerage free, 0% commission, I am not a broker',
    'Brokerage charges: nil',
    'बिना दलाली',
    'Newly commissioned lift',
    'Brokers, please excuse',
    'Brokers need not call',
    'Brokers/dealers plz excuse',
    'Move in without paying brokerage',
    'There is no need to pay any broker',
    'You don’t have to pay commission',
    'No agents or brokers',
    'ब्रोकर संपर्क न करें',
    'Society service charge of ₹2,000 a month',
    'The service charge is 1500 a month',
  ];
  for (const text of honest) assert.deepEqual(found(text), [], text);
  assert.deepEqual(
    [...sampleListingRows({ seed: 'flags', count: 500 })].flatMap(suspectPhrases),
    [],
  );
});

test('a low price is judged against how much the market itself varies', () => {
  const [tight, wide] = [27_000, 12_000].map((low) => ({ low, mid: 30_000 }));
  const verdicts = (market) => [25_000, 20_000, 15_000].map((price) => isFarBelow(price, market));
  assert.deepEqual(verdicts(tight), [false, true, true]);
  assert.deepEqual(verdicts(wide), [false, false, true]);
});
