import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ownFieldsOf } from '#domain/listings/changes.js';
import { FACTS } from '#domain/listings/facts.js';
import { formValuesOf, optionsFor, readListingForm } from '#domain/listings/form.js';
import { PRICE_LIMITS } from '#domain/listings/input.js';
import { TYPES, hasRooms } from '#domain/listings/kinds.js';
import { suggestTitle } from '#domain/listings/title.js';
import { FLAT } from '../support/listings.js';

const COMPLETE = { ...FLAT, photos: ['/a.jpg', '/b.jpg', '/c.jpg'] };

const read = (typed) => readListingForm({ ...formValuesOf(COMPLETE), ...typed });

test('a listing put into the form comes out the same', () => {
  const numbers = fc.record({
    price: fc.integer(PRICE_LIMITS.rent),
    deposit: fc.option(fc.integer({ min: 0, max: PRICE_LIMITS.sale.max })),
    areaSqft: fc.integer({ min: 50, max: 100_000 }),
    rooms: fc.integer({ min: 1, max: 50 }),
  });
  fc.assert(
    fc.property(numbers, (fields) => {
      const listing = ownFieldsOf({ ...COMPLETE, ...fields });
      assert.deepEqual(readListingForm(formValuesOf(listing)), {
        listing,
        unreadable: {},
        problems: {},
      });
    }),
    { seed: 1 },
  );
});

test('a gap stops only a submission, and unreadable text stops a draft too', () => {
  const { unreadable, problems } = read({ address: '', price: '25.000' });
  assert.deepEqual(unreadable, { price: 'Use a comma, not a full stop, to separate thousands' });
  assert.deepEqual(problems, { ...unreadable, address: 'Enter the address' });
});

test('a price out of range is told the limits of its purpose', () => {
  assert.match(read({ price: '500' }).problems.price, /monthly rent from ₹1,000 to ₹1,00,00,000$/);
  assert.match(read({ price: '500', purpose: 'sale' }).problems.price, /price from ₹1,00,000 /);
});

test('every type can be completed with its suggested title, and only homes need bedrooms', () => {
  for (const type of Object.keys(TYPES)) {
    const title = suggestTitle({
      ...formValuesOf(COMPLETE),
      type,
      locality: 'whitefield, Bangalore',
    });
    assert.match(title, /^\S.* in Whitefield$/);
    assert.deepEqual(read({ type, title }).problems, {});
    assert.equal('rooms' in read({ type, rooms: '' }).problems, hasRooms(type));
  }
});

test('answers that no longer apply are dropped, even unreadable ones', () => {
  const { listing, problems } = read({
    type: 'plot',
    purpose: 'sale',
    price: '85L',
    furnishing: 'full',
    deposit: 'ten',
  });
  assert.deepEqual([listing.rooms, listing.furnishing, listing.deposit], [null, null, null]);
  assert.deepEqual(problems, {});
});

test('a type is offered only its own amenities, and keeps only those', () => {
  assert.equal(optionsFor(FACTS.amenities, ['plot']).lift, undefined);
  assert.equal(optionsFor(FACTS.amenities, ['plot', 'shop']).lift, 'Lift');
  const { listing } = read({ type: 'plot', amenities: ['lift', 'garden'] });
  assert.deepEqual(listing.amenities, ['garden']);
});

test('a deposit may be none, or so many months of a rent', () => {
  const depositOf = (deposit) => read({ price: '24k', deposit }).listing.deposit;
  assert.deepEqual(['Nil', 'No deposit', '2 months'].map(depositOf), [0, 0, 48_000]);
  assert.deepEqual(read({ price: '', deposit: '2 months' }).unreadable, {
    deposit: 'Without a monthly rent, give the deposit in rupees',
  });
});

test('the title says who it is for and the society, while they apply and fit', () => {
  const titleOf = (fields) =>
    suggestTitle(
      formValuesOf({ cityId: 'pune', locality: 'wakad', type: 'apartment', rooms: 2, ...fields }),
    );
  assert.equal(titleOf({ society: 'Sample Greens' }), '2 BHK apartment in Sample Greens, Wakad');
  assert.equal(titleOf({ rooms: 1, isStudio: true, gender: 'men' }), '1 RK apartment in Wakad');
  assert.equal(titleOf({ type: 'pg', gender: 'women' }), 'PG for women in Wakad');
  assert.equal(
    titleOf({ type: 'plot', isCorner: true, society: 'Sample' }),
    'Corner plot in Wakad',
  );
  assert.equal(
    titleOf({ society: 'S'.repeat(80), locality: 'L'.repeat(40) }),
    `2 BHK apartment in ${'L'.repeat(40)}`,
  );
  assert.equal(titleOf({ locality: '' }), '');
});

test('an earlier answer of 1 RK gives way to more rooms', () => {
  const { listing, problems } = read({ rooms: '12', isStudio: 'yes' });
  assert.deepEqual([listing.isStudio, problems], [null, {}]);
});
