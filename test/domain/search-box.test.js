import assert from 'node:assert/strict';
import { test } from 'node:test';
import { societyKey, societyKeyStart } from '#domain/listings/societies.js';
import { findLandmark } from '#domain/places/landmarks.js';
import { CATEGORIES, searchFromLink } from '#domain/search/changes.js';
import { filterChips, placeChips } from '#domain/search/chips.js';
import { searchSchema } from '#domain/search/filters.js';
import { placesOf, pointText } from '#domain/search/near.js';
import { suggestAtRest, suggestPlaces } from '#domain/search/place-suggestions.js';
import {
  inCity,
  readBox,
  withMaintenanceCounted,
  withSuggestion,
  withoutChip,
} from '#domain/search/search-box.js';

const searchOf = (params) => searchFromLink(params, 'pune');
const boxOf = (text, params) => ({ base: searchOf(params), text, societies: [] });
const meaning = (box) => readBox(box).search;
const suggestionsIn = (box, societies = []) =>
  suggestPlaces(box.base.cityId, box.text, readBox(box), societies);

function chipsOf(search) {
  const places = placesOf(search).map((place) => ({ ...place, name: 'there' }));
  return [...placeChips(search, places), ...filterChips(search)];
}

function add(box, text) {
  const typed = { ...box, text };
  return withSuggestion(typed, suggestionsIn(typed)[0], { keepsOthers: true });
}

const OPEN = { locality: 'Baner', rooms: '2', priceMin: '20000', priceMax: '30000' };

test('words replace their like in the open search, and leave the rest', () => {
  for (const [text, expected] of [
    ['', OPEN],
    ['sea view', OPEN],
    ['3 bhk', { ...OPEN, rooms: '3' }],
    ['wakad', { ...OPEN, locality: 'Wakad' }],
    ['under 15k', { locality: 'Baner', rooms: '2', priceMax: '15000' }],
    ['40k with maintenance', { locality: 'Baner', rooms: '2', totalMax: '40000' }],
    ['under 1 cr', { locality: 'Baner', rooms: '2', purpose: 'sale', priceMax: '10000000' }],
    ['shop', { ...OPEN, rooms: null, type: 'shop' }],
  ]) {
    assert.deepEqual(meaning(boxOf(text, OPEN)), searchOf(expected), text);
  }
  assert.equal(meaning(boxOf('2 bhk', { type: CATEGORIES.commercial })).type, CATEGORIES.homes);
});

test('removing a chip removes that alone, and keeps the sentence where it can', () => {
  for (const text of [
    'baner, aundh or wakad 2-3bhk 20 to 30k furnished',
    'girls pg hinjewadi with food',
    '3bhk ready to move under 1.2 cr near metro',
    'wakad under 45k sea view',
  ]) {
    for (const box of [boxOf(text), boxOf(text, OPEN)]) {
      for (const chip of chipsOf(meaning(box))) {
        assert.deepEqual(meaning(withoutChip(box, chip)), chip.removed, `${text}: ${chip.text}`);
      }
    }
  }
  const box = boxOf('2 bhk wakad furnished');
  assert.equal(withoutChip(box, chipsOf(meaning(box))[0]).text.trim(), '2 bhk furnished');
});

test('the distance that joined two places goes with either, and a typed one stays', () => {
  for (const [text, left, withinKm] of [
    ['near manyata and itpl', 'near itpl', '3'],
    ['within 12 km of manyata and itpl', 'within 12 km of itpl', '12'],
  ]) {
    const box = boxOf(text, { cityId: 'bangalore' });
    const edited = withoutChip(box, chipsOf(meaning(box))[0]);
    assert.deepEqual([edited.text, meaning(edited).withinKm], [left, withinKm]);
  }
});

test('a chosen place replaces the open one, and added places gather up to five', () => {
  const typed = boxOf('3 bhk in wak', OPEN);
  const chosen = withSuggestion(typed, suggestionsIn(typed)[0]).box;
  assert.deepEqual(chosen.base, searchOf({ ...OPEN, rooms: '3', locality: 'Wakad' }));

  let box = boxOf('', OPEN);
  for (const text of ['wak', 'aundh', 'BANER', 'kharadi', 'kothr']) ({ box } = add(box, text));
  assert.deepEqual([...box.base.locality].sort(), [
    'Aundh',
    'Baner',
    'Kharadi',
    'Kothrud',
    'Wakad',
  ]);
  assert.match(add(box, 'hadap').refusal, /up to 5 localities/);
  assert.match(readBox({ ...box, text: 'hadapsar' }).refusal, /up to 5 localities/);
  assert.deepEqual(meaning({ ...box, text: 'hadapsar' }), box.base);
});

test('suggestions are for the name being typed, and keep the words before it', () => {
  const first = (text, cityId) => {
    const box = boxOf(text, { cityId });
    return withSuggestion(box, suggestionsIn(box)[0]).box.base;
  };
  assert.deepEqual(first('baner wak').locality, ['Baner', 'Wakad']);
  assert.deepEqual(first('baner, aundh').locality, ['Baner', 'Aundh']);
  assert.equal(first('2bhk viman na').locality, 'Viman Nagar');
  assert.equal(first('2bhk in tulsi baug').locality, 'Tulsi Baug');
  assert.deepEqual(
    first('tulsi baug under 30k'),
    searchOf({ locality: 'Tulsi Baug', priceMax: 30_000 }),
  );
  assert.equal(suggestionsIn(boxOf('Colony 25000')).at(-1).name, 'Colony 25000');
  const near = first('within 2 km of manyata te', 'bangalore');
  const manyata = findLandmark('bangalore', 'Manyata Tech Park');
  assert.deepEqual([near.near, near.withinKm], [pointText(manyata), '2']);
  assert.deepEqual(suggestionsIn(boxOf('2 bhk under 30k')), []);
  assert.deepEqual(suggestionsIn(boxOf('baner aundh wakad kothrud kharadi hadapsar 2bhk')), []);
  assert.equal(suggestAtRest(searchOf(OPEN)).around, 'Baner');
});

test('a society replaces the localities, and a neighbour’s place moves the search there', () => {
  const box = boxOf('2 bhk sample gre', OPEN);
  const societies = ['Sample Greens', 'Sample Towers'].map((name) => ({ name, cityId: 'pune' }));
  const [society] = suggestionsIn(box, societies);
  assert.deepEqual(
    withSuggestion(box, society, { keepsOthers: true }).box.base,
    searchOf({ ...OPEN, locality: null, society: 'Sample Greens' }),
  );

  const inNoida = boxOf('2 bhk indirap', { cityId: 'noida', locality: 'Sector 62' });
  const elsewhere = suggestionsIn(inNoida).find(({ cityId }) => cityId === 'ghaziabad');
  const there = searchOf({ cityId: 'ghaziabad', locality: 'Indirapuram', rooms: '2' });
  assert.deepEqual(withSuggestion(inNoida, elsewhere).box.base, there);
  assert.deepEqual(meaning(inCity({ ...inNoida, text: '2 bhk indirapuram' }, 'ghaziabad')), there);
  const inHindi = { ...inNoida, text: '2 bhk इंदिरापुरम' };
  assert.deepEqual(withSuggestion(inHindi, suggestionsIn(inHindi)[0]).box.base, there);
});

test('only a rental’s budget can count maintenance in', () => {
  const counted = withMaintenanceCounted(searchOf(OPEN));
  assert.deepEqual(counted, searchOf({ ...OPEN, priceMax: null, totalMax: '30000' }));
  assert.equal(withMaintenanceCounted(counted), undefined);
  assert.equal(withMaintenanceCounted(searchOf({ ...OPEN, purpose: 'sale' })), undefined);
});

test('a half-typed sentence, and every suggestion for it, is a search that the API takes', () => {
  const text = 'girls pg near hinjewadi station or baner, wakad 5 to 12k 100%_off (बाणेर) for sale';
  for (let length = 0; length <= text.length; length += 3) {
    const box = boxOf(text.slice(0, length), OPEN);
    const chosen = suggestionsIn(box).map((one) => withSuggestion(box, one).box.base);
    for (const search of [meaning(box), ...chosen]) {
      assert.equal(searchSchema.safeParse(search).error, undefined, box.text);
    }
  }
});

test('each start of a society’s name leads to its key', () => {
  for (const name of ['Sample Palace', 'Shree Sample Apartments', 'Sample Greens Society']) {
    for (let length = 1; length <= name.length; length += 1) {
      const start = societyKeyStart(name.slice(0, length));
      assert.ok(societyKey(name).startsWith(start ?? ''), name.slice(0, length));
    }
    assert.ok(societyKeyStart(name));
  }
});
