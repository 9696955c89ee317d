import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { findLocality, localitiesOf } from '#domain/localities.js';
import { findLandmark, landmarkAt, landmarksOf } from '#domain/places/landmarks.js';
import { nearbyBox, searchFromLink, withPlaces } from '#domain/search/changes.js';
import { roughly } from '#domain/search/distances.js';
import { placesOf, pointText, reachOf } from '#domain/search/near.js';
import { comparedIds, sortOutCompared } from '#domain/sharing/comparison.js';
import {
  comparisonShare,
  listingShare,
  ownersShare,
  searchShare,
} from '#domain/sharing/messages.js';

const IDS = [1, 2, 3, 4].map((digit) => `0b9e2f0c-1111-4222-8333-44445555666${digit}`);

const FLAT = {
  id: IDS[0],
  status: 'live',
  isPublic: true,
  purpose: 'rent',
  type: 'apartment',
  cityId: 'pune',
  locality: 'Wakad',
  society: 'Sample Greens',
  floor: 7,
  address: '14 Palm Grove',
  lat: 18.59871,
  lng: 73.76123,
  ownerName: 'Meenakshi',
  title: 'Call 98450 12345',
  rooms: 2,
  areaSqft: 1050,
  furnishing: 'semi',
  price: 25_000,
  deposit: 75_000,
};

function paramsOf(path) {
  const { searchParams } = new URL(path, 'https://chaabi.example');
  return Object.fromEntries([...searchParams.keys()].map((key) => [key, searchParams.getAll(key)]));
}

test('a listing is told by its facts, without its title, address, owner or floor', () => {
  const summary = [
    '2 BHK apartment for rent',
    'Sample Greens, Wakad, Pune',
    '₹25,000 / month · ₹75,000 deposit',
    '1,050 sq ft · Semi-furnished',
  ];
  for (const { text, path } of [listingShare(FLAT), ownersShare(FLAT)]) {
    assert.deepEqual(text.split('\n').slice(0, -1), summary);
    assert.equal(path, `/p/${FLAT.id}`);
  }
});

test('a door’s number that was typed into a society or a locality stays out of the message', () => {
  const placeOf = (typed) => listingShare({ ...FLAT, ...typed }).text.split('\n')[1];
  assert.equal(placeOf({ society: 'Flat no. 702, Sample Greens' }), 'Sample Greens, Wakad, Pune');
  assert.equal(placeOf({ society: null, locality: '14 Palm Grove, Wakad' }), 'Wakad, Pune');
  assert.equal(placeOf({ society: null, locality: 'H.No 14 Palm Grove' }), 'Palm Grove, Pune');
});

test('only its owner describes a listing that is for members, and both say to sign in', () => {
  for (const isPublic of [false, null, undefined]) {
    const { title, text } = listingShare({ ...FLAT, isPublic });
    assert.doesNotMatch(title + text, /\d|Wakad|Pune|Greens|apartment/);
    assert.match(text, /Sign in/);
    assert.match(ownersShare({ ...FLAT, isPublic }).text, /Wakad.*Sign in/s);
  }
});

test('a shared search keeps its landmark and its distance, and says that a saved address went', () => {
  const office = findLandmark('bangalore', 'Manyata Tech Park');
  // An address whose pin was never moved lies at its locality's centre.
  const home = roughly(findLocality('bangalore', 'HSR Layout'));
  const search = searchFromLink({ near: [office, home].map(pointText), rooms: '2' }, 'bangalore');
  const { text, path, isCutDown } = searchShare(search, [home]);
  assert.equal(isCutDown, true);
  assert.match(text, /^Homes for rent\nWithin \d+ km of Manyata Tech Park, .*\n2 BHK\n/);
  assert.deepEqual(paramsOf(path).near, [pointText(office)]);
});

const cityIds = Object.keys(CITY_NAMES);

function searchesIn(cityId) {
  const localities = localitiesOf(cityId);
  const listed = [...localities, ...landmarksOf(cityId)];
  const centres = new Set(localities.map(pointText));
  const offset = fc.double({ min: -0.02, max: 0.02, noNaN: true });
  const ownPoint = fc
    .tuple(fc.constantFrom(...localities), offset, offset)
    .map(([{ lat, lng }, north, east]) => roughly({ lat: lat + north, lng: lng + east }))
    .filter((point) => !landmarkAt(point) && !centres.has(pointText(point)));
  return fc.record({
    cityId: fc.constant(cityId),
    own: fc.array(ownPoint, { maxLength: 2 }),
    known: fc.array(fc.constantFrom(...listed), { maxLength: 2 }),
    position: fc.option(ownPoint),
    filters: fc.record(
      {
        purpose: fc.constantFrom('rent', 'sale'),
        locality: fc.subarray(localities.slice(0, 5).map(({ name }) => name)),
        society: fc.constantFrom('A&B Towers #2', 'श्री कृपा (50%)', 'Sun+Moon = Home?'),
        rooms: fc.constantFrom('1', '2,3'),
        priceMax: fc.constantFrom('30000', '9000000'),
      },
      { requiredKeys: [] },
    ),
  });
}

test('any shared search holds none of the sender’s own places, and opens the same in any city', () => {
  const searches = fc.oneof(...cityIds.map(searchesIn));
  const check = ({ cityId, own, known, position, filters }, receiversCity) => {
    const places = [...own, ...known].slice(0, 2);
    const bbox = position && nearbyBox(position);
    const search = searchFromLink({ ...withPlaces(filters, places), bbox }, cityId);
    const { title, text, path, isCutDown } = searchShare(search);

    const kept = places.slice(own.length).map(pointText);
    const opened = searchFromLink(paramsOf(path), receiversCity);
    assert.deepEqual(placesOf(opened).map(pointText), kept);
    const rest = kept.reduce((sent, point) => sent.replace(point, ''), decodeURIComponent(path));
    assert.doesNotMatch(title + text + rest, /\d\d\.\d|bbox|a pin near|^Near /m);
    assert.equal(isCutDown, own.length > 0 || Boolean(position));

    const placeless = ({ near, withinKm, bbox, sort, ...others }) => others;
    assert.deepEqual(placeless(opened), placeless(search));
    if (kept.length > 0) assert.equal(reachOf(opened), reachOf(search));
    if (!isCutDown) assert.deepEqual(opened, search);
  };
  fc.assert(fc.property(searches, fc.constantFrom(...cityIds), check), { seed: 20, numRuns: 300 });
});

test('a comparison’s link names its listings in order, however it is mangled', () => {
  const three = IDS.slice(0, 3);
  const { path } = comparisonShare(three.map((id) => ({ ...FLAT, id })));
  assert.deepEqual(comparedIds(paramsOf(path).ids), three);
  assert.deepEqual(comparedIds(`${IDS[0].toUpperCase()}, ${IDS}.`), three);
  assert.deepEqual(comparedIds(`${IDS[0]},${IDS[1].slice(0, 20)}`), [IDS[0]]);
  assert.deepEqual(comparedIds('../me,<b>'), []);
});

test('only live listings are compared, and the rest are counted', () => {
  const found = [{ ...FLAT, status: 'closed' }, FLAT, null];
  assert.deepEqual(sortOutCompared(found), { listings: [FLAT], offMarket: 1, unseen: 1 });
});
