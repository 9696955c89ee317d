import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  ALL_FACTS,
  FACTS,
  KEY_FACTS,
  factLabel,
  factText,
  factsIn,
} from '#domain/listings/facts.js';
import { PURPOSES, TYPES } from '#domain/listings/kinds.js';
import { kindText } from '#domain/listings/wording.js';
import { activeFilters } from '#domain/search/wording.js';

test('every fact has what its form and pages need to show it', () => {
  const placed = factsIn('kind', 'place', 'property', 'terms', 'features', 'words', 'photos');
  assert.deepEqual(placed, ALL_FACTS);
  for (const fact of ALL_FACTS) {
    const { name, types = [], purposes = [] } = fact;
    assert.ok(factLabel(fact, {}), `${name} needs a label`);
    assert.ok(
      types.every((type) => type in TYPES),
      `${name} names an unknown type`,
    );
    assert.ok(
      purposes.every((purpose) => purpose in PURPOSES),
      `${name} names an unknown purpose`,
    );
  }
  for (const { name, icon, text } of KEY_FACTS) assert.ok(icon && text, `${name} needs an icon`);
  for (const { name, filter } of ALL_FACTS.filter(({ kind }) => kind === 'count')) {
    const isInWords = filter?.test === 'atLeast' || filter?.choices?.[1].label.length > 1;
    const isBareFigure = filter && !isInWords && !filter.wording;
    assert.ok(!isBareFigure, `the chip of ${name} needs a wording`);
  }
  for (const { kind } of factsIn('features')) assert.equal(kind, 'severalOf');
});

const namesOf = (facts) => facts.map(({ name }) => name);

test('no fact joins a part of a screen that is laid out by hand, and so goes unseen', () => {
  const laidOutByHand = [
    ['TypeStep', factsIn('kind'), ['purpose', 'type']],
    ['PlaceFields', factsIn('place'), ['cityId', 'locality', 'address', 'lat', 'lng']],
    ['ListingPage and ReviewFacts', factsIn('words'), ['title', 'description']],
    ['PhotosStep', factsIn('photos'), ['photos']],
    [
      'Costs and comparisonRows',
      ALL_FACTS.filter(({ isAmount }) => isAmount),
      ['price', 'deposit', 'maintenance'],
    ],
  ];
  for (const [parts, facts, shown] of laidOutByHand) {
    assert.deepEqual(namesOf(facts), shown, `Add the new fact to ${parts}, and then here`);
  }
});

test('only the locality, which refuses them, and the private address keep phone numbers', () => {
  const kept = ALL_FACTS.filter(({ kind, isFreeText }) => kind === 'words' && !isFreeText);
  assert.deepEqual(namesOf(kept), ['locality', 'address']);
});

test('rooms read the same on a listing as in the search that finds it', () => {
  const listings = fc.record({
    type: fc.constantFrom(...FACTS.rooms.types),
    rooms: fc.integer({ min: 1, max: 4 }),
  });
  fc.assert(
    fc.property(listings, (listing) => {
      const chips = activeFilters({ type: listing.type, rooms: String(listing.rooms) });
      assert.equal(chips.at(-1).text, factText(FACTS.rooms, listing));
    }),
    { seed: 3 },
  );
  assert.equal(factText(FACTS.rooms, { type: 'apartment', rooms: 2 }), '2 BHK');
  assert.equal(kindText({ type: 'apartment', rooms: 2 }), '2 BHK apartment');
  assert.equal(factText(FACTS.rooms, { type: 'pg', rooms: 12 }), '12 rooms');
});

test('what is unstated says nothing, but no date or a past one reads as now', () => {
  const now = new Date('2027-03-14T06:00:00Z');
  const available = (availableFrom) => factText(FACTS.availableFrom, { availableFrom }, now);
  assert.deepEqual([null, '2027-03-14', '2027-03-15'].map(available), [
    'Now',
    'Now',
    'From 15 Mar 2027',
  ]);
  assert.equal(factText(FACTS.availableFrom, { possession: 'under_construction' }), undefined);
  assert.equal(factText(FACTS.deposit, { deposit: 0 }), '₹0');
  assert.equal(factText(FACTS.deposit, {}), undefined);
  assert.equal(factText(FACTS.amenities, { amenities: [] }), undefined);
});
