import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cardCosts, cardFacts, kindAndSize } from '#domain/listings/card-wording.js';
import { rentingCosts } from '#domain/listings/costs.js';
import { statedFacts } from '#domain/listings/leading-facts.js';
import { priceHistoryOnApproval } from '#domain/listings/price-history.js';
import { purchaseOnLoan } from '#domain/loans/emi.js';

const FLAT = { purpose: 'rent', type: 'apartment', price: 24_000, rooms: 2, areaSqft: 1000 };
const PG = { ...FLAT, type: 'pg', rooms: 12, areaSqft: 150, gender: 'women', sharing: 2 };

test('a card claims no cost that its owner has not stated', () => {
  for (const [fields, costs] of [
    [{}, []],
    [{ maintenance: null, deposit: null }, []],
    [{ maintenance: 0, deposit: 0 }, ['No maintenance', 'No deposit']],
    [{ maintenance: 2500, deposit: 1_50_000 }, ['₹26,500 monthly total', '₹1.5 L deposit']],
    [{ purpose: 'sale', price: 95_00_000, deposit: 5000 }, ['₹9,500 per sq ft']],
  ]) {
    assert.deepEqual(cardCosts({ ...FLAT, ...fields }), costs);
  }
});

test("a card's facts read without labels, and suit its type", () => {
  for (const [card, texts] of [
    [FLAT, ['2 BHK', '1,000 sq ft']],
    [{ ...FLAT, rooms: 1, isStudio: true, floor: 0 }, ['1 RK', '1,000 sq ft', 'Ground floor']],
    [PG, ['For women', 'Double sharing', '12 rooms', '150 sq ft room']],
    [{ ...FLAT, type: 'plot', furnishing: 'full' }, ['1,000 sq ft']],
  ]) {
    assert.deepEqual(Object.values(cardFacts(card)), texts);
  }
});

test('a page states each fact once, and a PG leads with the bed on offer', () => {
  const { leading, others } = statedFacts({ ...PG, floor: 1, totalFloors: 3, gateTime: '22:00' });
  const values = (facts) => facts.map(({ value }) => value);
  assert.deepEqual(values(leading), ['Women', 'Double sharing', '150 sq ft', '1st floor of 3']);
  assert.deepEqual(values(others), ['12 rooms', '10 pm']);
});

test("a plot's rent is its whole monthly total", () => {
  assert.deepEqual(rentingCosts({ ...FLAT, type: 'plot' }).monthly, {
    amount: 24_000,
    isExact: true,
  });
});

test('a compact card says what it is before a narrow screen cuts it off', () => {
  assert.equal(kindAndSize(PG), 'PG · 12 rooms · 150 sq ft room');
  assert.equal(kindAndSize(FLAT), '2 BHK · 1,000 sq ft · Apartment');
});

test('a page names the kind of area above its figure', () => {
  const [, { label, value }] = statedFacts({ ...FLAT, areaKind: 'built_up' }).leading;
  assert.deepEqual([label, value], ['Built-up area', '1,000 sq ft']);
});

test('₹1.25 crore takes ₹25 lakh down and ₹89,973 a month', () => {
  assert.deepEqual(purchaseOnLoan(1_25_00_000), {
    downPayment: 25_00_000,
    amount: 1_00_00_000,
    emi: 89_973,
  });
});

test('a long price history keeps its first price and its latest', () => {
  const now = new Date();
  let listing = { ...FLAT, lat: 12.97, lng: 77.75, listedAt: now, priceHistory: null };
  for (let price = 23_900; price >= 20_000; price -= 100) {
    const edited = { ...listing, vouched: listing, price };
    listing = { ...edited, priceHistory: priceHistoryOnApproval(edited, now) };
  }
  const prices = listing.priceHistory.map(({ price }) => price);
  assert.deepEqual([prices.length, prices[0], prices.at(-1)], [12, 24_000, 20_000]);
});
