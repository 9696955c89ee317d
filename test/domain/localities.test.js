import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { distanceKm } from '#domain/basics/geo.js';
import { CITIES } from '#domain/localities/cities.js';
import { buildIndex } from '#domain/localities/city-index.js';
import { PLACES_WITHIN } from '#domain/localities/within.js';
import {
  canonicalLocality,
  findLocality,
  localitiesOf,
  localityCovers,
  localityFamilyKey,
  localityKey,
  localityText,
  localityTextKey,
  nearestLocalities,
  suggestLocalities,
} from '#domain/localities.js';

const CITY_IDS = [...CITIES.keys()];
const PLACES = CITY_IDS.flatMap((city) => localitiesOf(city).map((place) => ({ city, place })));

const anyCity = fc.constantFrom(...CITY_IDS);
const anyPlace = fc.constantFrom(...PLACES);
const ADDRESS_WORDS = 'sector Sec phase block II 2 7th c Nagar new Delhi Noida Dwarka GK , - ( )';
const LONGER_ADDRESS_WORDS = `${ADDRESS_WORDS} , , near in Towers East Thane Andheri Saket बाणेर`;
const anyText = fc.oneof(
  fc.string(),
  fc.string({ unit: 'grapheme' }),
  fc.array(fc.constantFrom(...ADDRESS_WORDS.split(' '))).map((words) => words.join(' ')),
  fc.array(fc.constantFrom(...LONGER_ADDRESS_WORDS.split(' '))).map((words) => words.join(' ')),
);

const holds = (...property) => fc.assert(fc.property(...property), { seed: 11, numRuns: 1000 });
const namesOf = (places) => places.map(({ name }) => name);
const suggested = (...query) => namesOf(suggestLocalities(...query));

describe('the bundled list', () => {
  it('covers 11 cities, with 150 places or more in the large ones', () => {
    assert.equal(CITY_IDS.length, 11);
    for (const city of ['bangalore', 'mumbai', 'delhi', 'chennai', 'hyderabad', 'pune']) {
      assert.ok(localitiesOf(city).length >= 150, city);
    }
  });

  it('finds every place by its name and by each alias', () => {
    for (const [city, { rows }] of CITIES) {
      for (const [name, lat, lng, ...aliases] of rows) {
        for (const typed of [name, ...aliases]) {
          assert.deepEqual(findLocality(city, typed), { name, lat, lng }, `${city}: ${typed}`);
        }
      }
    }
  });

  it('keeps every centre in or around its city', () => {
    for (const city of CITY_IDS) {
      const [bestKnown, ...others] = localitiesOf(city);
      assert.deepEqual(namesOf(others.filter((place) => distanceKm(place, bestKnown) > 55)), []);
    }
  });

  it('has nothing for an unknown city', () => {
    assert.deepEqual(localitiesOf('constructor'), []);
    assert.deepEqual(suggestLocalities('jaipur', 'mal'), []);
    assert.equal(findLocality('jaipur', 'Malviya Nagar'), undefined);
  });
});

describe('spellings of a listed place', () => {
  for (const [city, typed, name] of [
    ['bangalore', '  h.s.r.  LAYOUT ', 'HSR Layout'],
    ['bangalore', 'Hebbal, Bengaluru, Karnataka 560 024, India', 'Hebbal'],
    ['bangalore', '7th Phase, J P Nagar', 'JP Nagar Phase 7'],
    ['bangalore', 'jp nagar ph-VII', 'JP Nagar Phase 7'],
    ['bangalore', 'BTM second stage', 'BTM Layout Stage 2'],
    ['bangalore', 'Belandoor', 'Bellandur'],
    ['chennai', 'Tiruvanmiyur', 'Thiruvanmiyur'],
    ['delhi', 'Rohini Sec-09', 'Sector 9 Rohini'],
    ['delhi', 'GK Part II', 'Greater Kailash 2'],
    ['delhi', 'Mayur Vihar 3', 'Mayur Vihar Phase 3'],
    ['delhi', 'Saket, South Delhi', 'Saket'],
    ['delhi', 'Nizamuddin East Delhi', 'Nizamuddin East'],
    ['delhi', 'Chirag Delhi, New Delhi', 'Chirag Delhi'],
    ['faridabad', 'old faridabad, faridabad', 'Old Faridabad'],
    ['gurgaon', 'sec 10 a gurugram', 'Sector 10A'],
    ['gurgaon', 'DLF City Phase IV', 'DLF Phase 4'],
    ['hyderabad', 'Kukatpalli', 'Kukatpally'],
    ['mumbai', 'Malad (W)', 'Malad West'],
    ['mumbai', 'Nerul, Navi Mumbai', 'Nerul'],
    ['bangalore', 'JP Nagar 7th Stage', 'JP Nagar Phase 7'],
    ['noida', 'Noida Sector 62', 'Sector 62'],
    ['noida', 'सेक्टर ६२', 'Sector 62'],
    ['pune', 'Bibvevadi', 'Bibwewadi'],
    ['ghaziabad', 'इंदिरापुरम', 'Indirapuram'],
    ['pune', 'बाणेर', 'Baner'],
    ['bangalore', 'ಜಯನಗರ', 'Jayanagar'],
    ['chennai', 'வேளச்சேரி', 'Velachery'],
    ['hyderabad', 'కూకట్\u200cపల్లి', 'Kukatpally'],
    ['mumbai', 'मालाड पूर्व', 'Malad East'],
    ['bangalore', 'ಸರ್ಜಾಪುರ ರಸ್ತೆ', 'Sarjapur Road'],
    ['bangalore', 'एच.एस.आर. लेआउट', 'HSR Layout'],
    ['mumbai', 'गोरेगांव पश्चिम', 'Goregaon West'],
    ['delhi', 'पश्चिम विहार', 'Paschim Vihar'],
    ['delhi', 'मयूर विहार फेज़ १', 'Mayur Vihar Phase 1'],
    ['mumbai', 'वाशी', 'Vashi'],
    ['mumbai', 'वसई', 'Vasai'],
  ]) {
    it(`reads "${typed}" as ${name}`, () => {
      assert.equal(canonicalLocality(city, typed), name);
      assert.equal(localityKey(city, typed), localityKey(city, name));
    });
  }

  it('ignores case, punctuation and a trailing city and PIN code', () => {
    const separator = fc.constantFrom(' ', '  ', '-', '. ');
    holds(anyPlace, separator, ({ city, place }, gap) => {
      const name = place.name.toUpperCase().replaceAll(' ', gap);
      assert.deepEqual(findLocality(city, ` ${name}, ${city.replace('_', ' ')} - 400001`), place);
    });
  });
});

describe('different places', () => {
  for (const [city, one, other] of [
    ['bangalore', 'HBR Layout', 'HRBR Layout'],
    ['bangalore', 'HBR Layout 1st Stage', 'HBR Layout 1st Block'],
    ['bangalore', '80 Feet Road', '100 Feet Road'],
    ['chennai', 'KK Nagar', 'K Nagar'],
    ['chennai', 'Madambakkam', 'Adambakkam'],
    ['delhi', 'Saket Block I', 'Saket Block 1'],
    ['mumbai', 'Khar East', 'Khar West'],
    ['noida', 'Sector 1', 'Sector 11'],
    ['noida', 'Sector 93', 'Sector 93A'],
    ['noida', 'Sector 1', 'Sector 1 Greater Noida'],
    ['pune', 'बाणेर', 'बोणेर'],
    ['delhi', 'राज नगर', 'Arjun Nagar'],
    ['chennai', 'பட்டூர்', 'Padur'],
    ['pune', '???', '...'],
    ['pune', '???', ''],
  ]) {
    it(`keeps "${one}" apart from "${other}"`, () => {
      assert.notEqual(localityKey(city, one), localityKey(city, other));
    });
  }

  it('keeps transliteration variants apart when both are listed', () => {
    const rows = [
      ['Ramapur', 17.4, 78.5],
      ['Rampur', 17.5, 78.4],
    ];
    const { stemKeyOf } = buildIndex({ rows, addressEndings: [] });
    assert.notEqual(stemKeyOf('ramapur'), stemKeyOf('rampur'));
  });

  it('suggests a near miss without merging it', () => {
    assert.equal(findLocality('pune', 'Kothurd'), undefined);
    assert.equal(suggested('pune', 'Kothurd')[0], 'Kothrud');
  });
});

describe('an unlisted place', () => {
  it('is kept as typed, tidied', () => {
    assert.equal(findLocality('pune', 'Tulsi Baug'), undefined);
    assert.equal(canonicalLocality('pune', ' tulsi \0 baug, pune 411002'), 'Tulsi Baug');
    assert.equal(canonicalLocality('pune', 'MIDC (Phase 2).'), 'MIDC (Phase 2)');
  });

  it('has one key for its spellings, in any script', () => {
    assert.equal(localityKey('pune', 'Tulshee Baug'), localityKey('pune', 'tulsibaug, Pune'));
    assert.equal(localityKey('chennai', 'அண்ணா நகர்'), localityKey('chennai', 'அண்ணாநகர்,'));
  });

  it('borrows the centre of the listed place that it is part of', () => {
    const name = 'JP Nagar 12th Phase';
    assert.deepEqual(findLocality('bangalore', name), {
      ...findLocality('bangalore', 'JP Nagar'),
      name,
    });
  });

  it('has the same name and keys when its stored name is read again', () => {
    holds(anyCity, anyText, (city, typed) => {
      const stored = canonicalLocality(city, typed);
      assert.equal(canonicalLocality(city, stored), stored);
      assert.equal(localityKey(city, stored), localityKey(city, typed));
      assert.equal(localityFamilyKey(city, stored), localityFamilyKey(city, typed));
      assert.notEqual(localityKey(city, typed), '');
    });
  });
});

describe('an address', () => {
  for (const [city, typed, name] of [
    ['hyderabad', 'Sample Towers, Kondapur', 'Kondapur'],
    ['hyderabad', 'Kondapur, NH 65', 'Kondapur'],
    ['hyderabad', 'Sample Towers Kondapur', 'Kondapur'],
    ['bangalore', 'HSR Layout Sector 2, HSR Layout', 'HSR Layout Sector 2'],
    ['bangalore', 'HSR Layout, HSR Layout Sector 2', 'HSR Layout Sector 2'],
    ['bangalore', 'Flat 302, Sample Towers, 5th Phase, JP Nagar', 'JP Nagar Phase 5'],
    ['bangalore', 'Sarjapur Road, Bellandur', 'Bellandur'],
    ['bangalore', 'Off Sarjapur Road', 'Sarjapur Road'],
    ['bangalore', 'Whitefield, Vijayanagar', 'Whitefield'],
    ['gurgaon', 'Sample Garden, Sector-105', 'Sector 105'],
    ['mumbai', 'Tilak Nagar, Goregaon West', 'Goregaon West'],
    ['mumbai', 'Sample Towers, Malad (W)', 'Malad West'],
    ['mumbai', 'Sample Towers, Chembur East', 'Chembur East'],
    ['mumbai', 'Sample Towers, Thane', 'Thane'],
    ['pune', 'Baner near Balewadi', 'Baner'],
    ['pune', 'Opp. Balewadi, Baner', 'Baner'],
  ]) {
    it(`puts "${typed}" in ${name}, and keeps its words`, () => {
      assert.deepEqual(findLocality(city, typed), { ...findLocality(city, name), name });
      assert.equal(localityKey(city, typed), localityKey(city, name));
      assert.equal(localityText(city, `${typed}, ${city}`), typed);
      assert.notEqual(localityTextKey(city, typed), localityTextKey(city, name));
    });
  }

  for (const [city, typed, other] of [
    ['noida', 'Sector 1, Greater Noida', 'Sector 1'],
    ['gurgaon', 'Sector 14, Sohna', 'Sector 14'],
    ['delhi', 'Saket, Block J', 'Saket'],
    ['mumbai', 'Chembur, East', 'Chembur'],
    ['delhi', 'Rajiv Gandhi Nagar', 'Gandhi Nagar'],
  ]) {
    it(`does not take "${typed}" for ${other}`, () => {
      assert.notEqual(localityKey(city, typed), localityKey(city, other));
    });
  }

  it('is found under any listed place that follows a building or precedes a landmark', () => {
    for (const { city, place } of PLACES) {
      for (const typed of [`Sample Towers, ${place.name}`, `${place.name} near the old temple`]) {
        assert.deepEqual(findLocality(city, typed), place, typed);
      }
    }
  });

  it('has the same text and keys when it is stored and read again', () => {
    holds(anyCity, anyText, (city, typed) => {
      const stored = localityText(city, typed);
      assert.equal(localityText(city, stored), stored);
      assert.equal(localityKey(city, stored), localityKey(city, typed));
      assert.equal(localityTextKey(city, stored), localityTextKey(city, typed));
    });
  });
});

describe('a wider place', () => {
  for (const [city, outer, ...inner] of [
    ['pune', 'Kondhwa', 'Kondhwa Budruk', 'Kondhwa Khurd', 'Kondhwa Bk'],
    ['pune', 'Sangvi', 'Old Sangvi', 'New Sangvi'],
    ['pune', 'PCMC', 'Pimpri', 'Chinchwad', 'Old Sangvi', 'Nigdi Pradhikaran'],
    ['mumbai', 'Andheri', 'Marol', 'Versova'],
    ['mumbai', 'Navi Mumbai', 'Vashi', 'Kharghar Sector 20'],
    ['chennai', 'Anna Nagar', 'Anna Nagar West Extension'],
    ['ghaziabad', 'Indirapuram', 'Niti Khand 2'],
    ['greater_noida', 'Greater Noida West', 'Sector 16C', 'Gaur City 2'],
  ]) {
    it(`${outer} covers its parts, and they do not cover it`, () => {
      for (const part of inner) {
        assert.ok(localityCovers(city, outer, part) && !localityCovers(city, part, outer), part);
      }
    });
  }

  it('does not cover a place that only shares its name', () => {
    assert.ok(!localityCovers('delhi', 'Ashok Nagar', 'New Ashok Nagar'));
    assert.ok(!localityCovers('hyderabad', 'Bandlaguda', 'Bandlaguda Jagir'));
    assert.ok(!localityCovers('gurgaon', 'Sohna', 'Sohna Road'));
  });

  it('lies close to each of its parts', () => {
    for (const [city, places] of Object.entries(PLACES_WITHIN)) {
      for (const [outer, inner] of Object.entries(places)) {
        const known = [outer, ...inner].flatMap((name) => findLocality(city, name) ?? []);
        assert.ok(known.length > 0, outer);
        assert.deepEqual(namesOf(known.filter((part) => distanceKm(part, known[0]) > 20)), []);
      }
    }
  });
});

describe('numbered parts', () => {
  for (const [city, part, family] of [
    ['bangalore', 'JP Nagar', 'JP Nagar'],
    ['bangalore', 'JP Nagar Phase 7', 'JP Nagar'],
    ['bangalore', 'JP Nagar 7th Phase', 'JP Nagar'],
    ['bangalore', '4th T Block Jayanagar', 'Jayanagar'],
    ['delhi', 'Dwarka Sector 12', 'Dwarka'],
    ['delhi', 'Pocket 2, Sector 12 Dwarka', 'Dwarka'],
    ['delhi', 'Sector 5 R K Puram', 'RK Puram'],
    ['greater_noida', 'Gamma II', 'Gamma'],
    ['gurgaon', 'Sector 37', 'Sector 37'],
    ['gurgaon', 'Sector 37C', 'Sector 37C'],
    ['noida', 'Sector 62 B Block', 'Sector 62'],
    ['pune', 'Tulsi Baug Phase 2', 'Tulsi Baug'],
  ]) {
    it(`puts "${part}" in the family of ${family}`, () => {
      assert.equal(localityFamilyKey(city, part), localityKey(city, family));
    });
  }

  it('never loses a number that was typed', () => {
    const anyKind = fc.constantFrom('Sector', 'Phase', 'Stage', 'Block', 'Pocket', 'Part');
    holds(anyPlace, anyKind, fc.integer({ min: 1, max: 200 }), ({ city, place }, kind, number) => {
      const typed = `${place.name} ${kind} ${number}`;
      const key = localityKey(city, typed);
      assert.ok(canonicalLocality(city, typed).split(' ').includes(String(number)));
      assert.notEqual(key, localityKey(city, place.name));
      assert.notEqual(key, localityKey(city, `${place.name} ${kind} ${number + 1}`));
    });
  });
});

describe('suggestions', () => {
  it('start with the best-known places', () => {
    assert.deepEqual(suggestLocalities('mumbai', ' '), localitiesOf('mumbai').slice(0, 8));
  });

  it('put a prefix before a word prefix', () => {
    assert.deepEqual(suggested('mumbai', 'pare', 2), ['Parel', 'Lower Parel']);
  });

  for (const [city, typed, first] of [
    ['bangalore', 'halasu', 'Ulsoor'],
    ['bangalore', 'jp nagar 7th', 'JP Nagar Phase 7'],
    ['bangalore', 'Near Forum Mall, Koramangala', 'Koramangala'],
    ['delhi', 'sec 12 dw', 'Sector 12 Dwarka'],
    ['noida', 'sector 7', 'Sector 7'],
  ]) {
    it(`offer ${first} first for "${typed}"`, () => {
      assert.equal(suggested(city, typed)[0], first);
    });
  }

  it('never repeat a place or pass the limit', () => {
    holds(anyCity, anyText, fc.nat(12), (city, typed, limit) => {
      const names = suggested(city, typed, limit);
      assert.ok(names.length <= limit);
      assert.equal(new Set(names).size, names.length);
    });
  });
});

describe('distances', () => {
  it('measures a degree of latitude, and half the globe', () => {
    assert.equal(Math.round(distanceKm({ lat: 12, lng: 77 }, { lat: 13, lng: 77 })), 111);
    assert.equal(Math.round(distanceKm({ lat: 12, lng: 77 }, { lat: -12, lng: -103 })), 20015);
  });

  it('lists the nearest places in order', () => {
    holds(anyPlace, ({ city, place }) => {
      const [first, second, third, ...more] = nearestLocalities(city, place, 3);
      assert.equal(first.distanceKm, 0);
      assert.ok(second.distanceKm <= third.distanceKm);
      assert.deepEqual(more, []);
    });
  });
});
