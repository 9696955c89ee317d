import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { hidePhoneNumbers, phoneNumbersIn } from '#domain/input/phones-in-text.js';

const DISGUISED = {
  '9️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣8️⃣9️⃣': '9123456789',
  '➒➊➋➌➍ ⑤⑥⑦⑧⑨': '9123456789',
  '𝟗𝟏𝟐𝟑𝟒𝟓𝟔𝟕𝟖𝟗': '9123456789',
  '۹۱۲۳۴ ۵۶۷۸۹': '9123456789',
  '9¹23⁴56789': '9123456789',
  '9 1 2 double 3 4 5 6 7 8': '9123345678',
  '9,1,double-2,triple three,4,5,6': '9122333456',
  nineonetwothreefour56789: '9123456789',
  'ninety one twenty-three forty sixty seven nineteen': '9123406719',
  'nau ek do teen char paanch chhe saat aath nau': '9123456789',
  'नौ एक दो तीन चार पाँच छह सात आठ नौ': '9123456789',
  '9l234 5o78O': '9123450780',
  '91234,56789': '9123456789',
  '9,12,34,56,789': '9123456789',
  '91234 // 56789': '9123456789',
  '91234\n56789': '9123456789',
  '91234 and 56789': '9123456789',
  '912 :- 345 🏠 67 ......... 89': '9123456789',
  '9a1b2c3d4e5f6g7h8j9': '9123456789',
  '+91 91 23 45 67 89': '+919123456789',
  '0091 91234 56789': '00919123456789',
  '+971 50 123 4567': '+971501234567',
  '044/2345/6789': '04423456789',
};

test('a number is hidden in any disguise, with no "call" to give it away', () => {
  for (const [written, digits] of Object.entries(DISGUISED)) {
    const typed = `Quiet lane. ${written} Ravi`;
    assert.equal(hidePhoneNumbers(typed), 'Quiet lane. [hidden] Ravi', written);
    assert.equal(phoneNumbersIn(typed)[0].digits, digits, written);
  }
});

test('the figures beside a number stay, and words do not explain a number away', () => {
  const cases = {
    '( 9123 ) ( 456 ) ( 789 )': '( [hidden] )',
    'Rent 65000 91234 56789': 'Rent 65000 [hidden]',
    'Rent 8000, 912 345 6789': 'Rent 8000, [hidden]',
    'Sector 62, 912 345 6789': 'Sector 62, [hidden]',
    'Chennai 600042 9123456789': 'Chennai 600042 [hidden]',
    'Call 9176543210 24 hours': 'Call [hidden] 24 hours',
    'RERA 9123456789': 'RERA [hidden]',
    'Size 91234 56789 sq ft': 'Size [hidden] sq ft',
    'Call me on 90000 80000': 'Call me on [hidden]',
    'Contact: 912345 and 6789': 'Contact: [hidden]',
    'Ph 2345 6789': 'Ph [hidden]',
  };
  for (const [typed, shown] of Object.entries(cases)) assert.equal(hidePhoneNumbers(typed), shown);
});

test('other figures that make ten digits are left as they are', () => {
  const honest = [
    'Chennai 600042\n1200 sq ft',
    'Velachery 600 042. 2019 construction',
    'Sizes 650 875 1050 sq ft',
    'Available in 615, 872, 1048 and 1210 sft',
    'Sectors 81 82 83 84 85',
    'Close to sectors 92, 81, 86, 70, 65, 99 and 102',
    'RERA GGM/612/344/2022/87',
    'HRERA No. RC/REP/HARERA/GGM/612/344/2022/87',
    'TS RERA P02400001234',
    'Survey no. 812/3456/789',
    'Plots of 60x40, 60x80, 90x60 or 60*100 60*120',
    'Rent 65,000, 75,500 furnished',
    'Rent 8500 / 100000 deposit',
    '₹72,345, 81,234 with parking',
    'Carpet 712.25 - 968.75 sq.ft.',
    'Call 9:30-10:30, 6:30 onwards',
    'From 7/12/2027, 950 carpet',
    'Pin at 12.97159871, 77.59456271',
    'Floors 6 7 8 9 10 11 12',
  ];
  for (const text of honest) assert.equal(hidePhoneNumbers(text), text);
});

const NAMES = 'zero one two three four five six seven eight nine'.split(' ');
const WRITINGS = [
  (digit) => digit,
  (digit) => `${digit}\ufe0f\u20e3`,
  (digit) => NAMES[digit],
  (digit) => String.fromCodePoint(0x0be6 + Number(digit)),
];

test('any mix of writings and gaps after "call" is hidden whole', () => {
  const gap = fc.constantFrom('', ' ', ' , ', ' // ', '\n', ') (', '#', ' _-', '\u200b');
  const styles = fc.array(fc.tuple(gap, fc.constantFrom(...WRITINGS)), {
    minLength: 10,
    maxLength: 10,
  });
  fc.assert(
    fc.property(fc.integer({ min: 6e9, max: 1e10 - 1 }), styles, (number, chosen) => {
      const written = chosen.map(([before, write], index) => [before, write(`${number}`[index])]);
      const typed = `Call ${written.flat().slice(1).join('')} today`;
      assert.equal(hidePhoneNumbers(typed), 'Call [hidden] today');
    }),
    { seed: 13, numRuns: 1000 },
  );
});

test('hiding never lengthens a text, and leaves no plain mobile number', () => {
  const piece = fc.constantFrom(...'0169 ,+/\n', '9123456789', '600', 'call ', 'triple ', 'rera ');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      const typed = pieces.join('');
      const shown = hidePhoneNumbers(typed);
      assert.ok(shown.length <= typed.length);
      assert.doesNotMatch(shown, /(?<!\d|triple[ ,]*)9123456789(?!\d|triple)/);
    }),
    { seed: 13, numRuns: 1000 },
  );
});

test('a word of names that can be split in many ways is still read to its end', () => {
  for (const names of ['sixteen', 'sixtyone']) {
    const word = `${names.repeat(400)}x`;
    assert.equal(hidePhoneNumbers(`${word} 9123456789`), `${word} [hidden]`);
  }
});
