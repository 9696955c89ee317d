import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '#domain/basics/time.js';
import { problemsByField } from '#domain/input/fields.js';
import { cardSchema, hasExpired, networkOf } from '#domain/payments/card.js';
import { nextRecheck } from '#domain/payments/lifecycle.js';
import {
  maskAccountNo,
  payeeSchema,
  readAccountNo,
  readIfsc,
  withRepeatedAccountNo,
} from '#domain/payments/payees.js';
import { cashbackFor, feeFor, spendableCashback } from '#domain/payments/pricing.js';
import { paymentRequestSchema } from '#domain/payments/request.js';
import { CREDIT_CARD } from '../../dev/gateway/cards.js';

const problems = (schema, input) => problemsByField(schema.safeParse(input).error?.issues ?? []);

test('fee and cashback equal exact arithmetic for every amount', () => {
  for (let amount = 100n; amount <= 500_000n; amount += 1n) {
    assert.equal(feeFor(Number(amount)), Number((amount * 15n + 999n) / 1000n));
    assert.equal(cashbackFor(Number(amount)), Math.min(500, Number((amount * 5n) / 1000n)));
  }
});

test('cashback pays at most the fee, and nothing from a negative balance', () => {
  const spendable = [-5, 0, 120, 900].map((balance) => spendableCashback(20_000, balance));
  assert.deepEqual(spendable, [0, 0, 120, 300]);
});

test('every IFSC in the published list is accepted', () => {
  const branchesByBank = createRequire(import.meta.url)('ifsc/src/IFSC.json');
  const codes = Object.entries(branchesByBank).flatMap(([bank, branches]) =>
    branches.map((branch) => bank + String(branch).padStart(7, '0')),
  );
  assert.ok(codes.length > 100_000);
  assert.deepEqual(
    codes.filter((code) => readIfsc(code).value !== code),
    [],
  );
});

test('an IFSC is tidied, or refused with its cause', () => {
  assert.equal(readIfsc(' hdfc0001234 ').value, 'HDFC0001234');
  assert.match(readIfsc('ABCD1234567').problem, /fifth character/);
  assert.match(readIfsc('HDFCO001234').problem, /fifth character/);
  assert.match(readIfsc('HDFC000123').problem, /11 characters/);
  assert.match(readIfsc('1DFC0001234').problem, /four letters/);
  assert.match(readIfsc('HDFC000123!').problem, /six letters or digits/);
});

test('an account number keeps its leading zeros, and its mask only the last four digits', () => {
  assert.equal(readAccountNo('0012 3456-7890').value, '001234567890');
  assert.equal(readAccountNo('००१२३४५६७८९०').value, '001234567890');
  assert.match(readAccountNo('1234').problem, /9 to 18/);
  assert.match(readAccountNo('XXXXXXXX7890').problem, /only digits/);
  assert.match(readAccountNo(1234567890).problem, /as text/);
  assert.equal(maskAccountNo('001234567890'), 'XXXXXXXX7890');
});

test('education needs a student ID, and either both bank fields or neither', () => {
  const school = { category: 'education', name: 'Test School', reference: 'S-1' };
  assert.deepEqual(problems(payeeSchema, { ...school, accountNo: '', ifsc: '' }), {});
  const lacking = problems(payeeSchema, { ...school, reference: '', ifsc: 'HDFC0001234' });
  assert.deepEqual(Object.keys(lacking), ['reference', 'accountNo']);
});

test('a form names every wrong field at once, a mistyped repeat among them', () => {
  const form = withRepeatedAccountNo(payeeSchema);
  const typed = { category: 'rent', name: '', accountNo: '0012 3456 7890', ifsc: 'HDFCO001234' };
  const wrongFields = (repeatedAccountNo) =>
    Object.keys(problems(form, { ...typed, repeatedAccountNo }));
  assert.deepEqual(wrongFields('001234567891'), ['name', 'ifsc', 'repeatedAccountNo']);
  assert.deepEqual(wrongFields('001234 567890'), ['name', 'ifsc']);
});

test('a card is read as people type it', () => {
  for (const expiry of ['03/31', '3/31', '0331', '03 / 2031', '03-31']) {
    const card = cardSchema.parse({ ...CREDIT_CARD, number: '4111-1111 1111 1111', expiry });
    assert.deepEqual(card, { ...CREDIT_CARD, expiry: '03/31' });
  }
  const networks = ['41', '55', '22', '37', '36', '6521', '99'].map(networkOf);
  assert.equal(networks.join(), 'Visa,Mastercard,Mastercard,American Express,Diners Club,RuPay,');
});

test('any one wrong digit in a card number is caught', () => {
  const digits = [...CREDIT_CARD.number].map(Number);
  for (const [place, digit] of digits.entries()) {
    for (let slip = 1; slip <= 9; slip += 1) {
      const number = digits.with(place, (digit + slip) % 10).join('');
      assert.ok(problems(cardSchema, { ...CREDIT_CARD, number }).number, number);
    }
  }
});

test('a card lasts until its month ends in India', () => {
  assert.equal(hasExpired('01/31', '2031-01-31T23:59:59+05:30'), false);
  assert.equal(hasExpired('01/31', '2031-02-01T00:00:00+05:30'), true);
});

test('any JSON in any field is accepted or refused, and never throws', () => {
  for (const schema of [payeeSchema, cardSchema, paymentRequestSchema]) {
    const fields = fc.dictionary(fc.constantFrom(...Object.keys(schema.shape)), fc.jsonValue());
    const isJudged = (input) => typeof schema.safeParse(input).success === 'boolean';
    fc.assert(fc.property(fc.oneof(fields, fc.jsonValue()), isJudged), { seed: 4, numRuns: 300 });
  }
});

test('an ended payment is rechecked for its whole window, at most weekly and a bounded number of times', () => {
  const createdAt = new Date(0);
  fc.assert(
    fc.property(fc.nat(2 * DAY), (endedAfter) => {
      for (const [status, days] of [
        ['settled', 180],
        ['failed', 7],
      ]) {
        const times = [new Date(endedAfter)];
        for (
          let next;
          (next = nextRecheck({ status, createdAt }, times.at(-1)));
          times.push(next)
        ) {
          assert.ok(next > times.at(-1) && next - times.at(-1) <= 7 * DAY);
        }
        assert.ok(times.at(-1) >= days * DAY && times.length <= 32);
      }
    }),
    { seed: 1 },
  );
  assert.equal(nextRecheck({ status: 'refunded', createdAt }, createdAt), null);
});
