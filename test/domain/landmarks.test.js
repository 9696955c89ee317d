import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { CITY_IDS, cityById } from '#domain/basics/cities.js';
import { distanceKm } from '#domain/basics/geo.js';
import { pinProblem } from '#domain/listings/input.js';
import { findLocality, localitiesOf, nearestLocalities } from '#domain/localities.js';
import { listedFor } from '#domain/places/landmarks/catalogue.js';
import {
  findLandmark,
  isStation,
  landmarkAt,
  landmarksOf,
  nearestStation,
  stationsOf,
  suggestLandmarks,
} from '#domain/places/landmarks.js';

const LISTED = CITY_IDS.flatMap((city) => listedFor(city).filter(({ cityId }) => cityId === city));
const STATIONS = LISTED.map(({ landmark }) => landmark).filter(isStation);

const anyCity = fc.constantFrom(...CITY_IDS);
const anyListed = fc.constantFrom(...LISTED);
const degrees = (most) => fc.integer({ min: -1e4, max: 1e4 }).map((step) => (step * most) / 1e4);

const holds = (...property) => fc.assert(fc.property(...property), { seed: 19, numRuns: 500 });

function finds(cases) {
  for (const [cityId, typed, name] of cases) {
    assert.equal(findLandmark(cityId, typed)?.name, name, `${typed} in ${cityId}`);
  }
}

describe('the list of landmarks', () => {
  it('gives every city stations, colleges and hospitals of its own', () => {
    for (const city of CITY_IDS) {
      const kinds = LISTED.filter(({ cityId }) => cityId === city).map((own) => own.landmark.kind);
      for (const kind of ['metro', 'college', 'hospital']) assert.ok(kinds.includes(kind), city);
    }
  });

  it('puts each where its city takes pins, and all but railway stations close to a locality', () => {
    for (const { cityId, landmark } of LISTED) {
      assert.equal(pinProblem(cityId, landmark), undefined, landmark.name);
      const [locality] = nearestLocalities(cityId, landmark, 1);
      assert.ok(landmark.kind === 'rail' || locality.distanceKm < 20, landmark.name);
    }
  });

  it('repeats no name among the landmarks that a city offers', () => {
    for (const city of CITY_IDS) {
      const names = landmarksOf(city).map(({ name }) => name);
      assert.deepEqual(names, [...new Set(names)]);
    }
  });

  it('knows each by its exact position, and none by a position nearby', () => {
    for (const { landmark } of LISTED) {
      const { lat, lng } = landmark;
      assert.equal(landmarkAt({ lat, lng }), landmark);
      assert.equal(landmarkAt({ lat: lat + 1e-5, lng }), undefined);
    }
  });

  it("shares them across Delhi's six cities, with a city's own first", () => {
    assert.deepEqual(new Set(landmarksOf('noida')), new Set(landmarksOf('gurgaon')));
    assert.equal(stationsOf('noida')[0].name, 'Botanical Garden Metro');
    assert.equal(findLandmark('pune', 'IIT Bombay'), undefined);
  });
});

describe('findLandmark', () => {
  it('finds each by its shown name, from every city that offers it', () => {
    for (const city of CITY_IDS) {
      for (const each of landmarksOf(city)) assert.equal(findLandmark(city, each.name), each);
    }
  });

  it('finds each by every alias', () => {
    for (const { cityId, landmark, spellings } of LISTED) {
      const ending = isStation(landmark) ? ` ${landmark.kind} station` : '';
      finds(spellings.map((spelling) => [cityId, spelling + ending, landmark.name]));
    }
  });

  it('ignores case, stray spaces and the city at the end', () => {
    holds(anyListed, fc.boolean(), ({ cityId, landmark }, shouted) => {
      const name = shouted ? landmark.name.toUpperCase() : landmark.name.toLowerCase();
      const typed = ` ${name.replaceAll(' ', '  ')}, ${cityById(cityId).name}. `;
      assert.equal(findLandmark(cityId, typed), landmark);
    });
  });

  it('reads names as people type them', () => {
    finds([
      ['bangalore', 'manyata', 'Manyata Tech Park'],
      ['bangalore', 'manyatha it park', 'Manyata Tech Park'],
      ['bangalore', 'Manyata Embassy Business Park, Nagawara', 'Manyata Tech Park'],
      ['bangalore', 'indira nagar metro station', 'Indiranagar Metro'],
      ['bangalore', 'M.G. Rd metro stn', 'MG Road Metro'],
      ['bangalore', 'st johns hospital', "St John's Hospital"],
      ['mumbai', 'IIT Powai', 'IIT Bombay'],
      ['mumbai', 'i.i.t. mumbai', 'IIT Bombay'],
      ['mumbai', 'elphinstone road station', 'Prabhadevi Station'],
      ['mumbai', 'Borivali (E) railway station', 'Borivali Station'],
      ['hyderabad', 'hi-tech city metro', 'HITEC City Metro'],
      ['gurgaon', 'huda city centre', 'Millennium City Centre Metro'],
      ['delhi', 'cyber city', 'DLF Cyber City'],
      ['delhi', 'sec-62 noida metro', 'Noida Sector 62 Metro'],
      ['delhi', 'Mayur Vihar-I metro', 'Mayur Vihar Phase 1 Metro'],
    ]);
  });

  it('reads Indian scripts', () => {
    finds([
      ['delhi', 'राजीव चौक मेट्रो स्टेशन', 'Rajiv Chowk Metro'],
      ['delhi', 'एम्स मेट्रो', 'AIIMS Metro'],
      ['mumbai', 'दादर रेल्वे स्थानक', 'Dadar Station'],
      ['bangalore', 'ಜಯನಗರ ಮೆಟ್ರೋ ನಿಲ್ದಾಣ', 'Jayanagar Metro'],
      ['bangalore', 'ಮಾನ್ಯತಾ ಟೆಕ್ ಪಾರ್ಕ್', 'Manyata Tech Park'],
      ['chennai', 'வேளச்சேரி ரயில் நிலையம்', 'Velachery Station'],
      ['chennai', 'ஆலந்தூர் மெட்ரோ ரயில் நிலையம்', 'Alandur Metro'],
      ['mumbai', 'लीलावती रुग्णालय', 'Lilavati Hospital'],
      ['hyderabad', 'మియాపూర్ మెట్రో', 'Miyapur Metro'],
    ]);
  });

  it('tells places of one name apart by the word for their kind', () => {
    finds([
      ['mumbai', 'chembur stn', 'Chembur Station'],
      ['mumbai', 'chembur metro', 'Chembur Metro'],
      ['mumbai', 'chembur monorail station', 'Chembur Monorail'],
      ['mumbai', 'versova station', 'Versova Metro'],
      ['mumbai', 'bandra metro', undefined],
      ['ghaziabad', 'sahibabad namo bharat station', 'Sahibabad RRTS'],
      ['pune', 'pune railway station', 'Pune Station'],
      ['delhi', 'aiims', 'AIIMS'],
      ['delhi', 'aiims metro', 'AIIMS Metro'],
    ]);
  });

  it("never takes a locality's name alone for a station", () => {
    for (const city of CITY_IDS) {
      for (const { name } of localitiesOf(city)) {
        const found = findLandmark(city, name);
        assert.ok(!found || !isStation(found), `${name} in ${city}`);
      }
    }
  });

  it("keeps a city's sectors from meaning a neighbour's stations", () => {
    assert.ok(findLocality('gurgaon', 'Sector 15'));
    finds([
      ['gurgaon', 'sector 15 metro', undefined],
      ['gurgaon', 'noida sector 15 metro', 'Noida Sector 15 Metro'],
      ['noida', 'sector 15 metro', 'Noida Sector 15 Metro'],
    ]);
  });

  it('merges no look-alikes', () => {
    finds([
      ['bangalore', 'IIT Bangalore', undefined],
      ['chennai', 'IIIT Chennai', undefined],
      ['hyderabad', 'IIT Hyderabad', 'IIT Hyderabad'],
      ['hyderabad', 'IIIT Hyderabad', 'IIIT Hyderabad'],
      ['mumbai', 'vasai station', 'Vasai Road Station'],
      ['mumbai', 'vashi station', 'Vashi Station'],
      ['mumbai', 'matunga road station', 'Matunga Road Station'],
      ['bangalore', 'Apollo Hospital, Jayanagar', undefined],
      ['bangalore', 'Infosys, Whitefield', undefined],
      ['gurgaon', 'Amity University, Gurugram', 'Amity University Gurgaon'],
      ['noida', 'sector 63 metro', undefined],
      ['delhi', 'dwarka sector 7 metro', undefined],
    ]);
  });

  it('finds nothing in text that names nothing', () => {
    for (const typed of [undefined, null, '', ' , ', 'metro station', 'hospital', 'constructor']) {
      finds(CITY_IDS.map((city) => [city, typed, undefined]));
    }
    assert.equal(findLandmark('atlantis', 'manyata'), undefined);
  });
});

describe('suggestLandmarks', () => {
  const names = (...query) => suggestLandmarks(...query).map(({ name }) => name);

  it('completes half-typed names and forgives a slip', () => {
    assert.equal(names('bangalore', 'many')[0], 'Manyata Tech Park');
    assert.equal(names('bangalore', 'manyeta')[0], 'Manyata Tech Park');
    assert.equal(names('bangalore', 'indiranagar met')[0], 'Indiranagar Metro');
    assert.equal(names('mumbai', 'andh metro')[0], 'Andheri Metro');
  });

  it('offers the stations of a locality that findLandmark leaves alone', () => {
    assert.deepEqual(names('mumbai', 'ghatkopar', 2), ['Ghatkopar Metro', 'Ghatkopar Station']);
  });

  it('starts with the best known, and with the one meant', () => {
    assert.equal(names('bangalore', '')[0], 'Manyata Tech Park');
    holds(anyListed, ({ cityId, landmark }) => {
      assert.equal(suggestLandmarks(cityId, landmark.name)[0], landmark);
    });
  });

  it('keeps to its limit without repeats, whatever is typed', () => {
    holds(anyCity, fc.string({ unit: 'grapheme', maxLength: 12 }), (city, typed) => {
      const found = names(city, typed, 5);
      assert.ok(found.length <= 5);
      assert.deepEqual(found, [...new Set(found)]);
    });
  });
});

describe('nearestStation', () => {
  it('is as close as the closest of all stations, whichever city lists it', () => {
    const anyReach = fc
      .constantFrom(0.02, 1)
      .chain((most) => fc.tuple(degrees(most), degrees(most)));
    holds(anyListed, anyReach, ({ cityId, landmark }, [north, east]) => {
      const point = { lat: landmark.lat + north, lng: landmark.lng + east };
      const least = Math.min(...STATIONS.map((station) => distanceKm(point, station)));
      const nearest = nearestStation(cityId, point);
      assert.deepEqual(nearest, { ...landmarkAt(nearest), distanceKm: least });
    });
  });

  it('gives nothing for a city that is not served', () => {
    assert.equal(nearestStation('atlantis', { lat: 12.97, lng: 77.59 }), undefined);
  });
});
