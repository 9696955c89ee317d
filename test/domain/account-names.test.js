import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { accountName, allowedPartOf } from '#domain/accounts/names.js';

const problemOf = (name) => accountName.safeParse(name).error?.issues[0].message;

test('people’s and firms’ names pass in any script', () => {
  const names = [
    'K.S.Rao B.Com',
    'Dr.A.P.Menon M.Com.',
    'Mohd.Imran',
    'R.Indira',
    "Maria D’Souza-O'Brien",
    'Ravi S/o Late Sh.Mohan',
    'Smt.Lata W/o.Mohan',
    'Raju @ Rajesh',
    'Farida Broker',
    'Meena Dalal',
    'Payal Callaghan',
    'M/s. Sample & Co. (HUF)',
    'Sample Trading.Co',
    'A1 Sample Estates Pvt.Ltd.',
    '24x7 Homes 2020',
    'श्रीमती आशा देवी',
    'ஆர். கண்ணன்',
    'ലക്ഷ്മണന്‍',
    'محمد عمران',
  ];
  for (const name of names) {
    assert.equal(problemOf(name), undefined, name);
    assert.equal(allowedPartOf(name), name);
  }
});

test('a number, an address or a pitch is refused, and cut from a stored name', () => {
  const cases = {
    'Broker 2% call 9876543210 pay at evil.example': [/phone numbers/, 'Broker'],
    'Ravi (91234 // 56789)': [/phone numbers/, 'Ravi'],
    'रवि ९१२३४५६७८९': [/phone numbers/, 'रवि'],
    'Ravi nine one two three four 56789': [/phone numbers/, 'Ravi'],
    9123456789: [/phone numbers/, 'Chaabi member'],
    'Ravi - evil.example': [/websites/, 'Ravi'],
    'Ravi ｅｖｉｌ．ｃｏｍ': [/websites/, 'Ravi'],
    'Ravi evil.co.in': [/websites/, 'Ravi'],
    'Ravi evil dot com': [/websites/, 'Ravi'],
    'Ravi t.me/sample': [/websites/, 'Ravi'],
    'Ravi sample@upi': [/UPI/, 'Ravi'],
    'Ravi, 2 % only': [/only your name/, 'Ravi'],
    'Ravi pay token to book': [/only your name/, 'Ravi'],
  };
  for (const [name, [problem, part]] of Object.entries(cases)) {
    assert.match(problemOf(name) ?? '', problem, name);
    assert.equal(allowedPartOf(name), part);
  }
});

test('what is left of any stored name is itself allowed', () => {
  const piece = fc.constantFrom('Ravi', ' ', '.', 'com', '@', '%', '912', 'call', 'one', '/', '(');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 14 }), (pieces) => {
      assert.equal(problemOf(allowedPartOf(`A${pieces.join('')}`)), undefined);
    }),
    { seed: 13, numRuns: 1000 },
  );
});
