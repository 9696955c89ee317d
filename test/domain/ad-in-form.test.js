import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  LONGEST_AD,
  adProblem,
  fillFromAd,
  isTooLongToDescribe,
} from '#domain/listings/ad-in-form.js';
import { differences, formValuesOf, readListingForm } from '#domain/listings/form.js';

const formWith = (fields) => formValuesOf({ purpose: 'rent', cityId: 'pune', ...fields });
const NEW = formWith({});
const AD = '*2BHK* in Wakad, rent 24k, lift';

test('an ad fills a new form, and is its description', () => {
  const { values, spared } = fillFromAd(AD, NEW);
  assert.deepEqual(differences(NEW, values), {
    type: 'apartment',
    locality: 'Wakad',
    price: '24,000',
    rooms: '2',
    amenities: ['lift'],
    description: '2BHK in Wakad, rent 24k, lift',
  });
  assert.deepEqual(spared, {});
  assert.equal(
    fillFromAd('30*40 site, or 20*30, for sale', NEW).values.description,
    '30*40 site, or 20*30, for sale',
  );
});

test('the owner’s answers stay until they ask for the ad’s, and return when it is cleared', () => {
  const typed = formWith({ price: 25_000, rooms: 2, description: 'Mine' });
  const first = fillFromAd(AD, typed);
  assert.deepEqual([first.values.price, first.values.description], ['25,000', 'Mine']);
  assert.deepEqual(Object.keys(first.spared), ['price', 'description']);

  const second = fillFromAd(AD, first.values, { ...first, overruled: ['price'] });
  assert.equal(second.values.price, '24,000');
  assert.deepEqual(fillFromAd('', second.values, second).values, typed);
});

test('another ad replaces the first one’s answers, but not the owner’s corrections', () => {
  const first = fillFromAd(AD, NEW);
  const { values } = fillFromAd('Villa for sale, 3 bhk', { ...first.values, rooms: '4' }, first);
  assert.deepEqual(differences(NEW, values), {
    purpose: 'sale',
    type: 'house',
    rooms: '4',
    description: 'Villa for sale, 3 bhk',
  });
});

test('a price for sale does not become the rent of what the owner is letting', () => {
  const { values, spared } = fillFromAd('Flat for sale, 60 lakh', formWith({ type: 'apartment' }));
  assert.deepEqual([values.price, Object.keys(spared)], ['', ['purpose', 'price']]);
});

test('a pin is never left on a place that an ad has replaced', () => {
  const first = fillFromAd(AD, NEW);
  const pinned = { ...first.values, lat: 18.6, lng: 73.76 };
  const elsewhere = '2bhk in Sector 45, Noida';
  const kept = fillFromAd(elsewhere, pinned, first);
  assert.deepEqual(
    [kept.values.cityId, kept.values.locality, kept.values.lat],
    ['pune', 'Wakad', 18.6],
  );
  const { values } = fillFromAd(elsewhere, kept.values, {
    ...kept,
    overruled: Object.keys(kept.spared),
  });
  assert.deepEqual([values.cityId, values.locality, values.lat], ['noida', 'Sector 45', null]);
});

test('an ad too long to be a description is kept whole, and a longer one is refused', () => {
  const long = 'Airy. '.repeat(1000).trim();
  const { values, fills } = fillFromAd(long, NEW);
  assert.equal(values.description, long);
  assert.equal(isTooLongToDescribe(fills), true);
  assert.equal(readListingForm(values).problems.description, 'Use at most 4,000 characters');
  assert.equal(adProblem('a'.repeat(LONGEST_AD)), undefined);
  assert.match(adProblem('a'.repeat(LONGEST_AD + 1)), /10,001 characters.*at most 10,000/);
});
