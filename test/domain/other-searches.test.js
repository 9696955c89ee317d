import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLocality } from '#domain/localities.js';
import { searchFromLink } from '#domain/search/changes.js';
import { valuesOf } from '#domain/search/comma-lists.js';
import { FACT_FILTERS } from '#domain/search/fact-filters.js';
import {
  clearedValuesOf,
  filterFormSchema,
  formValuesOf,
  offeredFilters,
} from '#domain/search/filter-form.js';
import { pointText } from '#domain/search/near.js';
import { PLENTY, searchesNextDoor } from '#domain/search/next-door.js';
import {
  MAX_SINGLE_CHANGES,
  bestWaysOut,
  lastResorts,
  singleChanges,
} from '#domain/search/ways-out.js';
import { createRandom } from '../../dev/tools/random.js';

const inPune = (params) => searchFromLink(params, 'pune');
const at = (cityId, name) => pointText(findLocality(cityId, name));
const textsOf = (offers) => offers.map(({ text }) => text);

const EVERYTHING = {
  type: 'apartment,pg',
  locality: ['Baner', 'Aundh'],
  society: 'Sample Towers',
  near: at('pune', 'Baner'),
  withinKm: '4',
  sort: 'nearest',
  priceMin: '10000',
  priceMax: '40000',
  totalMax: '45000',
  depositMax: '100000',
  areaMin: '1200',
  rooms: '2,3',
  bathroomsMin: '2',
  floorMin: '-1',
  floorMax: '7',
  builtYearMin: '2015',
  furnishing: 'full',
  amenities: 'lift,parking,gym',
  facing: 'east',
  welcomes: 'couples',
  gender: 'women',
  sharing: '2,6',
  meals: 'dinner',
  stationKm: '0.5',
  availableFrom: '2030-01-01',
};

const random = createRandom('other searches');
const SEARCHES = Array.from({ length: 30 }, () =>
  inPune(Object.fromEntries(Object.entries(EVERYTHING).filter(() => random.chance(0.6)))),
);

test('opening the sheet and applying it changes no search', () => {
  for (const search of SEARCHES)
    assert.deepEqual(filterFormSchema.parse(formValuesOf(search)), search);
});

test('the sheet offers every filter somewhere, and each only where it applies', () => {
  const offered = (purpose, ...type) =>
    Object.values(offeredFilters({ purpose, type })).map((some) => some.map(({ param }) => param));
  const anywhere = [offered('rent'), offered('sale'), 'type', 'total'].flat(2);
  assert.deepEqual(new Set(anywhere), new Set(FACT_FILTERS.map(({ param }) => param)));

  assert.deepEqual(offered('rent', 'plot'), [
    ['price', 'area', 'amenities', 'availableFrom', 'station'],
    ['deposit'],
  ]);
  assert.ok(offered('rent')[1].includes('gender'));
  assert.ok(offered('rent', 'pg')[0].includes('gender'));
  assert.ok(!offered('rent', 'apartment').flat().includes('gender'));
});

test('the sheet counts maintenance in for rent alone, and ignores what it no longer shows', () => {
  const typed = { ...formValuesOf(inPune({})), priceMax: '45k', countsMaintenance: true };
  assert.deepEqual(filterFormSchema.parse(typed), inPune({ totalMax: '45000' }));
  assert.deepEqual(
    filterFormSchema.parse({ ...typed, purpose: 'sale', depositMax: 'lots', gender: ['men'] }),
    inPune({ purpose: 'sale', priceMax: '45000' }),
  );
  const reversed = filterFormSchema.safeParse({ ...typed, priceMin: '50k' });
  assert.deepEqual(reversed.error.issues[0].path, ['priceMin']);
});

test("the sheet's Reset keeps the place and the order", () => {
  const { locality, society, near, withinKm, sort } = EVERYTHING;
  assert.deepEqual(
    filterFormSchema.parse(clearedValuesOf(inPune(EVERYTHING))),
    inPune({ locality, society, near, withinKm, sort }),
  );
});

test('every way out is a search that the app opens as it is, and there are few to count', () => {
  for (const search of SEARCHES) {
    const changes = singleChanges(search);
    assert.ok(changes.length <= MAX_SINGLE_CHANGES);
    for (const way of [...changes, ...lastResorts(search)]) {
      assert.deepEqual(inPune(way.search), way.search, way.text);
      assert.notDeepEqual(way.search, search);
    }
  }
});

test('ways out are worded as one small change each', () => {
  const search = inPune({ locality: 'Baner', priceMax: '30000', rooms: '2', floorMin: '1' });
  const texts = textsOf(singleChanges(search));
  for (const text of ['₹3,000 more', 'Add Balewadi', 'Add 3 BHK', 'Remove “Not ground floor”'])
    assert.ok(texts.includes(text), `${text} in ${texts}`);
  assert.ok(!texts.includes('Add Baner'));

  const circle = inPune({ near: at('pune', 'Baner'), withinKm: '40' });
  assert.deepEqual(textsOf(singleChanges(circle)), ['Within 50 km', 'All of Pune']);
  const full = inPune({ locality: ['Baner', 'Aundh', 'Wakad', 'Kharadi', 'Kothrud'] });
  assert.deepEqual(textsOf(singleChanges(full)), ['All of Pune']);
});

test('the best ways out give up little, find something, and differ in kind', () => {
  const totals = {
    '₹2,000 more': 0,
    '₹3,000 more': 14,
    '₹8,000 more': 40,
    'Remove “Up to ₹30,000”': 900,
    'Add Balewadi': 6,
    'Add 3 BHK': 5,
    'All of Pune': 500,
  };
  const counted = singleChanges(inPune({ locality: 'Baner', priceMax: '30000', rooms: '2' })).map(
    (way) => ({ ...way, total: totals[way.text] ?? 0 }),
  );
  assert.deepEqual(textsOf(bestWaysOut(counted)), ['₹3,000 more', 'Add Balewadi', 'Add 3 BHK']);
  assert.deepEqual(textsOf(bestWaysOut(counted.filter(({ kind }) => kind === 'budget'))), [
    '₹3,000 more',
    '₹8,000 more',
    'Remove “Up to ₹30,000”',
  ]);
});

test('neighbours are counted only for what can lie across the border', () => {
  const asked = (params, total, cityId = 'noida') =>
    searchesNextDoor(searchFromLink(params, cityId), total).map(({ search }) =>
      [search.cityId, ...valuesOf(search.locality)].join(' '),
    );
  assert.deepEqual(asked({ locality: ['Sector 62', 'gaur city'] }, 40), [
    'greater_noida Gaur City',
  ]);
  assert.deepEqual(asked({ locality: 'Noida Extension' }, 2), ['greater_noida Noida Extension']);
  assert.ok(asked({ locality: 'Greater Noida' }, 0).includes('greater_noida'));
  assert.deepEqual(asked({ locality: 'Sector 45' }, 0), []);
  assert.deepEqual(asked({ locality: 'Lajpat Nagar' }, 0, 'delhi'), []);
  assert.deepEqual(asked({ locality: 'Sector 45' }, 3, 'ghaziabad'), []);

  assert.deepEqual(asked({}, PLENTY), []);
  assert.equal(asked({}, PLENTY - 1).length, 5);
  assert.deepEqual(asked({}, 0, 'pune'), []);

  const circle = (name, withinKm) => asked({ near: at('noida', name), withinKm }, 500);
  assert.ok(circle('Sector 62', '2').includes('ghaziabad'));
  assert.ok(!circle('Sector 62', '2').includes('gurgaon'));
});
