import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CITY_IDS } from '#domain/basics/cities.js';
import { localitiesOf } from '#domain/localities.js';
import { mendAddress } from '#domain/open-web/mending.js';
import { localityPath, placeAt, placePath } from '#domain/open-web/places.js';
import { typicalPrice } from '#domain/open-web/typical-prices.js';

const ID = '0f8fad5b-d9cb-469f-a165-70867728950e';
const SEEDED = { seed: 1, numRuns: 500 };

const placeOf = (address) =>
  placeAt(...mendAddress(address).split('/').slice(2).map(decodeURIComponent));

test('a listing’s link is mended of what a chat adds to it', () => {
  const endings = [
    '',
    '.',
    ').',
    '/',
    '*',
    '%',
    '%20see%20this',
    '%E2%80%8B',
    '?fbclid=1&x=%',
    'ok',
  ];
  for (const ending of endings) assert.equal(mendAddress(`/p/${ID}${ending}`), `/p/${ID}`, ending);
  assert.equal(mendAddress(`/p/${ID}`.toUpperCase()), `/p/${ID}`);
  assert.equal(mendAddress(`/p/${ID}/photos.`), `/p/${ID}/photos`);
  assert.equal(mendAddress(`/p/${ID}/preview.jpg?v=1`), `/p/${ID}/preview.jpg`);
});

test('other addresses are left alone', () => {
  for (const address of ['/payments?page=1', '/inbox', '/photos/A.jpg', '/app/p/1.', '/']) {
    assert.equal(mendAddress(address), address);
  }
});

test('whatever follows /p/ or /in/ becomes an address that a page has', () => {
  const junk = fc.oneof(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), fc.webPath());
  fc.assert(
    fc.property(fc.constantFrom('/p/', '/in/', '/in/pune/'), junk, (start, rest) => {
      const mended = mendAddress(start + rest);
      assert.match(mended, /^\/(p\/[\w-]+|in(\/[\w%-]+){1,2})$/);
      assert.ok(mended.split('/').every((part) => decodeURIComponent(part).length <= 100));
    }),
    SEEDED,
  );
});

test('every listed locality has an address of its own, which leads back to it', () => {
  for (const cityId of CITY_IDS) {
    for (const { name } of localitiesOf(cityId)) {
      const expected = { cityId, locality: name, isListed: true };
      assert.deepEqual(placeOf(localityPath(cityId, name)), expected);
    }
  }
});

test('other spellings of a place share its address', () => {
  const spellings = {
    '/in/pune/viman-nagar': [
      '/in/Pune/Viman%20Nagar',
      '/in/pune/vimannagar/',
      '/in/pune/viman_nagar.',
    ],
    '/in/pune/hinjewadi': ['/in/pune/hinjawadi', '/in/pune/hinjewadi-pune'],
    '/in/bangalore': ['/in/bengaluru', '/IN/BANGALORE/', '/in/bangalore/bengaluru'],
    '/in/greater_noida': ['/in/greater-noida', '/in/greater_noida'],
  };
  for (const [path, others] of Object.entries(spellings)) {
    for (const other of others) assert.equal(placePath(placeOf(other)), path, other);
  }
  assert.equal(placeOf('/in/paris'), undefined);
});

test('a typical price needs five, and a wild one does not move it', () => {
  assert.equal(typicalPrice([1, 2, 3, 4]), undefined);
  assert.deepEqual(typicalPrice([30_000, 9_00_000, 22_000, 24_000, 20_000]), {
    low: 22_000,
    mid: 24_000,
    high: 30_000,
  });
  assert.equal(typicalPrice([10, 20, 30, 40, 50, 60]).mid, 35);
});
