import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cityById } from '#domain/basics/cities.js';
import { distanceKm } from '#domain/basics/geo.js';
import { findLandmark } from '#domain/places/landmarks.js';
import { circlesMeet, distanceText, distancesFrom, roughly } from '#domain/search/distances.js';
import { usualReachKm } from '#domain/search/near.js';
import { createRandom } from '../../dev/tools/random.js';

const STATION = findLandmark('bangalore', 'Indiranagar metro');
const MANYATA = findLandmark('bangalore', 'Manyata Tech Park');
const flatAt = ({ lat, lng }) => ({ cityId: 'bangalore', lat, lng });

test('a distance claims nothing finer than 100 metres', () => {
  assert.deepEqual([0.04, 0.06, 0.94, 0.96, 2.449, 12].map(distanceText), [
    'Under 100 m',
    '100 m',
    '900 m',
    '1 km',
    '2.4 km',
    '12 km',
  ]);
});

test('someone who sees the exact pin reads the same distances as everyone else', () => {
  const exact = flatAt({ lat: 12.97849, lng: 77.64049 });
  assert.deepEqual(
    distancesFrom(exact, [MANYATA]),
    distancesFrom(flatAt(roughly(exact)), [MANYATA]),
  );
});

test('a station is named only when it is near, and not twice', () => {
  assert.equal(distancesFrom(flatAt(STATION), []).station.name, STATION.name);
  assert.equal(distancesFrom(flatAt(STATION), [STATION]).station, undefined);

  const outskirts = flatAt({ lat: 12.75, lng: 77.3 });
  assert.equal(distancesFrom(outskirts, []).station, undefined);
  assert.ok(distancesFrom(outskirts, [], 50).station.distanceKm > 2);
});

test('a place in another city, or a listing with no pin, gives no distance', () => {
  const { places } = distancesFrom(flatAt(STATION), [cityById('pune'), MANYATA]);
  assert.deepEqual(
    places.map(({ name }) => name),
    [MANYATA.name],
  );
  assert.deepEqual(distancesFrom({ cityId: 'bangalore' }, [MANYATA]), { places: [] });
});

test('a guest’s listing is measured from the centre of its locality, if that is known', () => {
  const pinless = { cityId: 'bangalore', lat: null, lng: null };
  const { places, isFromCentre } = distancesFrom({ ...pinless, centre: STATION }, [MANYATA]);
  assert.deepEqual([places[0].distanceKm, isFromCentre], [distanceKm(STATION, MANYATA), true]);
  assert.deepEqual(distancesFrom({ ...pinless, centre: null }, [MANYATA]), { places: [] });
});

test('the distance that is offered for two places always lets their circles meet', () => {
  const random = createRandom('circles');
  const anywhere = () => ({ lat: 12.7 + random.next() * 0.6, lng: 77.3 + random.next() * 0.6 });
  for (let pair = 0; pair < 200; pair++) {
    const places = [anywhere(), anywhere()];
    assert.ok(circlesMeet(places, usualReachKm(places)));
    assert.ok(!circlesMeet(places, distanceKm(...places) / 2));
  }
});
