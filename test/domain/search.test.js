import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CITY_IDS } from '#domain/basics/cities.js';
import { PLACES_WITHIN } from '#domain/localities/within.js';
import {
  findLocality,
  localitiesOf,
  localityCovers,
  localityFamilyKey,
  localityScope,
} from '#domain/localities.js';
import {
  CATEGORIES,
  nearbyBox,
  searchFromLink,
  withPurpose,
  withoutFilters,
} from '#domain/search/changes.js';
import { searchSchema } from '#domain/search/filters.js';
import { savedPlaceText } from '#domain/search/saved.js';
import { activeFilters, totalText, whereText } from '#domain/search/wording.js';

const HOMES = { cityId: 'pune', purpose: 'rent', type: CATEGORIES.homes };

test('any link reads as a valid search, which reads as itself', () => {
  const likely = [
    'sale',
    'mumbai',
    'pg,plot',
    '2,5',
    '0',
    '25k',
    '900',
    'gym',
    '2027-02-01',
    '1,2,3,4',
    'area_asc',
  ];
  const params = fc.dictionary(
    fc.constantFrom(...Object.keys(searchSchema.shape)),
    fc.oneof(fc.constantFrom(...likely), fc.string()),
  );
  fc.assert(
    fc.property(params, (link) => {
      const search = searchFromLink(link, 'pune');
      assert.ok(searchSchema.safeParse(search).success);
      assert.deepEqual(searchFromLink(search, 'delhi'), search);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('turning to sales drops the budget and the types that are only let', () => {
  const search = { ...HOMES, type: 'apartment,pg', priceMax: '20000', rooms: '2' };
  assert.deepEqual(withPurpose(search, 'sale'), {
    cityId: 'pune',
    purpose: 'sale',
    type: 'apartment',
    rooms: '2',
  });
});

test('all homes stay all homes, for sale and back', () => {
  const forSale = withPurpose(HOMES, 'sale');
  assert.deepEqual(activeFilters(forSale), []);
  assert.deepEqual(withPurpose(forSale, 'rent'), HOMES);
});

test('a reset stays within the category', () => {
  assert.deepEqual(withoutFilters({ ...HOMES, type: 'pg', locality: 'Baner', rooms: '1' }), HOMES);
  assert.equal(withoutFilters({ ...HOMES, type: 'shop' }).type, CATEGORIES.commercial);
});

test('a search reads in plain words', () => {
  const search = { ...HOMES, priceMax: '12500000', rooms: '4,5', areaMin: '1200' };
  assert.deepEqual(
    activeFilters(search).map(({ text }) => text),
    ['Up to ₹1.25 Cr', '4, 5+ BHK', 'From 1,200 sq ft'],
  );
  assert.equal(totalText(HOMES, 1000), '1,000 homes for rent');
  assert.equal(totalText(HOMES, 1001), '1,000+ homes for rent');
});

test('a place covers its East and West, written on either side', () => {
  assert.ok(localityCovers('mumbai', 'Goregaon', 'Goregaon East'));
  assert.ok(localityCovers('mumbai', 'Chembur', 'Chembur (E)'));
  assert.ok(localityCovers('delhi', 'Patel Nagar', 'West Patel Nagar'));
  assert.ok(!localityCovers('mumbai', 'Andheri East', 'Andheri West'));
  assert.ok(!localityCovers('mumbai', 'Andheri East', 'Andheri'));
});

test('no listed place covers another family, unless that is its side or is listed as within it', () => {
  for (const cityId of CITY_IDS) {
    const places = localitiesOf(cityId).map(({ name }) => ({
      name,
      family: localityFamilyKey(cityId, name),
    }));
    const within = Object.values(PLACES_WITHIN[cityId] ?? {})
      .flat()
      .map((name) => localityFamilyKey(cityId, name));
    for (const { name, family } of places) {
      const sides = localityScope(cityId, name).familyKeys.filter(
        (key) => key !== family && !within.includes(key),
      );
      for (const side of places.filter((other) => sides.includes(other.family))) {
        assert.equal(side.name.replace(/^(East|West) | (East|West)$/, ''), name);
      }
    }
  }
});

test('a map area is named by its own place, wherever the user is now', () => {
  const places = [{ bbox: nearbyBox(findLocality('pune', 'Baner')) }, { locality: 'Baner' }, {}];
  const searches = places.map((place) => ({ ...HOMES, ...place }));
  assert.deepEqual(searches.map(whereText), ['Near Baner', 'Baner', 'All of Pune']);
  assert.deepEqual(searches.map(savedPlaceText), [
    'Near Baner, Pune',
    'Baner, Pune',
    'All of Pune',
  ]);
});
