import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CITY_IDS } from '#domain/basics/cities.js';
import { searchSchema } from '#domain/search/filters.js';
import { MAX_SEARCH_LENGTH, readSearch, withoutWordsFor } from '#domain/search/read-search.js';
import { GRAMMAR } from '#domain/vocabulary/words/grammar.js';
import { MONEY } from '#domain/vocabulary/words/money.js';
import { PLACES } from '#domain/vocabulary/words/places.js';
import { PROPERTY } from '#domain/vocabulary/words/property.js';
import { SEEKING } from '#domain/vocabulary/words/seeking.js';
import { LABELLED_AT, queryMeant } from '../support/search-meanings.js';

const read = (text, cityId, options) => readSearch(text, cityId, { now: LABELLED_AT, ...options });

/** Each line is "city | search | filters", and then each stretch of words that is not used. */
function assertReads(table) {
  for (const line of table.trim().split(/\n\s*/)) {
    const [cityId, text, label, ...unused] = line.split(' | ');
    const reading = read(text, cityId);
    assert.deepEqual(
      { text, filters: reading.filters, unused: reading.unused },
      { text, filters: label === 'none' ? {} : queryMeant(label, cityId), unused },
    );
  }
}

test('a sentence becomes a search, in English, Hinglish or Hindi', () =>
  assertReads(`
    bangalore | 2 bhk near manyata under 45k no ground floor | purpose=rent; rooms=2; near=Manyata; priceMax=45000; floorMin=1
    pune | baner, aundh or wakad 2-3bhk 20 to 30k furnished | purpose=rent; locality=Baner/Aundh/Wakad; rooms=2,3; priceMin=20000; priceMax=30000; furnishing=full
    pune | girls pg hinjewadi with food | purpose=rent; type=pg; gender=women; locality=Hinjewadi; meals=breakfast,lunch,dinner
    pune | 3bhk ready to move under 1.2 cr near metro | purpose=sale; rooms=3; possession=ready; priceMax=12000000; stationKm=1
    delhi | dwarka mein 2 bhk 25 hazar tak | purpose=rent; locality=Dwarka; rooms=2; priceMax=25000
    gurgaon | sector 45 shop sea view | type=shop; locality=Sector 45 | sea view
    ghaziabad | इंदिरापुरम में ३ बीएचके बीस हज़ार से कम | purpose=rent; locality=Indirapuram; rooms=3; priceMax=20000
    bangalore | my office is in manyata, wife's office in ITPL, 2bhk 45k all in, not on ground floor | purpose=rent; near=Manyata/ITPL; rooms=2; totalMax=45000; floorMin=1`));

test('a place is one to live in, or one to be near', () =>
  assertReads(`
    bangalore | within 3 km of manyata and itpl | near=Manyata/ITPL; withinKm=3
    bangalore | close to indiranagar metro | near=Indiranagar metro
    bangalore | manyata se 3 km metro se 500 m | near=Manyata; withinKm=3; stationKm=0.5
    bangalore | near metro within 3 km of manyata | near=Manyata; withinKm=3; stationKm=1
    bangalore | walking distance from manyata | near=Manyata; withinKm=1
    bangalore | in hebbal near manyata | locality=Hebbal; near=Manyata
    pune | between baner and kharadi | near=Baner/Kharadi
    pune | बाणेर जवळ | near=Baner
    pune | baner ke paas | near=Baner
    pune | near baner or aundh | locality=Baner/Aundh
    pune | wakad, pune | locality=Wakad
    pune | पुणे में घर | none
    pune | 2 bhk near office | rooms=2 | near office
    pune | within 3 km | none | within 3 km
    mumbai | kharghar navi mumbai | locality=Kharghar
    chennai | beach house | type=house | beach
    delhi | south delhi | none | south delhi`));

test('the words and numbers of a name ask for nothing else', () =>
  assertReads(`
    gurgaon | sector 45 20k | purpose=rent; locality=Sector 45; priceMax=20000
    gurgaon | sec 45 or 46 2 or 3 bhk | locality=Sector 45/Sector 46; rooms=2,3
    bangalore | koramangala 5th block 2 bhk | locality=Koramangala 5th Block; rooms=2
    pune | hinjewadi 1 or 2 bhk | locality=Hinjewadi; rooms=1,2
    bangalore | एच.एस.आर. लेआउट 2 bhk | locality=HSR Layout; rooms=2
    bangalore | ಜೆ.ಪಿ. ನಗರ | locality=JP Nagar
    chennai | கே.கே. நகர் | locality=KK Nagar
    delhi | आर.के. पुरम में | locality=RK Puram
    mumbai | four bungalows | locality=Four Bungalows
    mumbai | malad east facing | locality=Malad; facing=east
    mumbai | borivali east or west | locality=Borivali East/Borivali West
    delhi | rajouri garden | locality=Rajouri Garden
    pune | kothrud 411038 | locality=Kothrud | 411038`));

test('a society is known by its name, or by the look of one', () => {
  assertReads(`
    pune | in sample apartments | society=Sample Apartments
    pune | sample heights 2 bhk | society=Sample Heights; rooms=2
    bangalore | prestige samplewood | society=Prestige Samplewood
    pune | tennis court | none | tennis court
    pune | sea view apartment | type=apartment | sea view
    pune | near sample heights | none | near sample heights`);
  const { filters } = read('shree sample 2 bhk', 'pune', { societies: ['Sri Sample Apartments'] });
  assert.deepEqual(filters, { society: 'Sri Sample Apartments', rooms: '2' });
});

test('an amount is what its label says, or else the most to pay', () =>
  assertReads(`
    pune | 25000 | purpose=rent; priceMax=25000
    pune | 80 to 1.2 cr | purpose=sale; priceMin=8000000; priceMax=12000000
    pune | above 20k <30k | purpose=rent; priceMin=20000; priceMax=30000
    pune | office 8 lakh | purpose=rent; type=office; priceMax=800000
    pune | 25k rent 1 lakh deposit | purpose=rent; priceMax=25000; depositMax=100000
    pune | 25k deposit 1 lakh | purpose=rent; priceMax=25000; depositMax=100000
    pune | 25k, 2 months deposit | purpose=rent; priceMax=25000; depositMax=50000
    pune | no deposit | purpose=rent; depositMax=0
    pune | 30k including maintenance | purpose=rent; totalMax=30000
    pune | 30k + maintenance | purpose=rent; priceMax=30000
    pune | maintenance under 2k | none | maintenance under 2k
    pune | plot 6500 per sqft | purpose=sale; type=plot | 6500 per sqft`));

test('each fact has its words', () =>
  assertReads(`
    pune | 3+ bhk 2 baths 1200 sqft | rooms=3,4,5; bathroomsMin=2; areaMin=1200
    mumbai | 500 carpet | areaMin=500
    mumbai | 45000 carpet 600 sqft | purpose=rent; priceMax=45000; areaMin=600
    pune | around 1000 sqft | areaMin=900; areaMax=1100
    pune | 2nd to 5th floor | floorMin=2; floorMax=5
    pune | higher floor above 10th | floorMin=11
    pune | east or north facing, under 5 years old | facing=north,east; builtYearMin=2022
    pune | 2 bhk for 1 year | rooms=2 | 1 year
    pune | family, lift and parking from 1st feb | purpose=rent; welcomes=families; amenities=lift,parking; availableFrom=2027-02-01
    pune | ready to move 20k | purpose=rent; priceMax=20000; availableFrom=2027-01-10
    pune | pg single room | purpose=rent; type=pg; sharing=1
    pune | room in a flat | purpose=rent; type=shared_flat
    pune | 2 bhk for girls | purpose=rent; rooms=2 | girls`));

test('what is not wanted becomes its opposite or nothing, and is never asked for', () =>
  assertReads(`
    pune | not furnished | furnishing=unfurnished
    pune | not semi furnished | furnishing=unfurnished,full
    pune | no ground or first floor | floorMin=2
    pune | ground floor nahi chahiye | floorMin=1
    pune | ground floor no | floorMin=1
    pune | no pg, flat | type=apartment
    pune | no gym or pool, with lift | amenities=lift | no gym or pool
    pune | lift not needed | none | lift not needed
    pune | furnished optional | none | furnished optional
    pune | not near metro | none | not near metro
    pune | anywhere but wakad | none | anywhere but wakad
    pune | no bachelors | none | no bachelors
    pune | near a gym, pool view | none | near a gym | pool view
    pune | no brokerage furnished | furnishing=full`));

test('what is said in passing is not asked for', () =>
  assertReads(`
    pune | my salary is 1 lakh, 2 bhk under 30k | purpose=rent; rooms=2; priceMax=30000 | salary is 1 lakh
    pune | currently paying 20k, want 2 bhk | rooms=2 | currently paying 20k
    pune | 30k with maintenance under 3000 | purpose=rent; priceMax=30000 | maintenance under 3000
    pune | with maintenance under 30k | purpose=rent; totalMax=30000
    pune | moving from baner to wakad | locality=Wakad | moving from baner
    pune | moving from 1st feb | availableFrom=2027-02-01
    pune | shifting from chennai to wakad | locality=Wakad | shifting from chennai
    gurgaon | 2 bhk in sector 56, office in noida | rooms=2; locality=Sector 56 | office in noida
    ghaziabad | indirapuram noida | locality=Indirapuram | noida
    pune | 2 bhk near grocery shops | rooms=2 | near grocery shops
    pune | near a good gym | none | near a good gym
    pune | near sample college girls pg | purpose=rent; type=pg; gender=women | near sample college
    pune | pg nearby metro | purpose=rent; type=pg; stationKm=1
    pune | near cricket ground, charging station | none | near cricket ground | charging station
    bangalore | इसके पास स्कूल | none | इसके पास स्कूल
    pune | friendly land lord | none | land lord`));

test('rent, amounts and denials are read in the southern scripts too', () =>
  assertReads(`
    bangalore | ಜಯನಗರದಲ್ಲಿ ಬಾಡಿಗೆ ಮನೆ 20 ಸಾವಿರ ಒಳಗೆ | purpose=rent; locality=Jayanagar; priceMax=20000
    bangalore | ಕೋರಮಂಗಲ ಬೇಡ | none | ಕೋರಮಂಗಲ ಬೇಡ
    bangalore | 1 ಕೋಟಿ ಮೇಲೆ | purpose=sale; priceMin=10000000
    chennai | 80 லட்சம் வரை, ground floor வேண்டாம் | purpose=sale; priceMax=8000000; floorMin=1
    hyderabad | కొండాపూర్ లో అద్దెకు 30 వేల లోపు | purpose=rent; locality=Kondapur; priceMax=30000`));

test('a search that is still being typed keeps what it has', () => {
  for (const ending of [
    'no',
    'no gro',
    'near',
    'under',
    'under 4',
    'furn',
    'in whit',
    '3 bh',
    'or',
  ])
    assert.deepEqual(read(`2 bhk ${ending}`, 'bangalore').filters, { rooms: '2' }, ending);
  assert.equal(read('20k to 3', 'pune').problems.length, 0);
});

test('a near miss or half a word is offered, and narrows nothing until it is taken', () => {
  const offered = (text) => read(text, 'bangalore').offers.map((offer) => offer.text);
  assert.deepEqual(read('near manyta 2 bhk', 'bangalore').filters, { rooms: '2' });
  assert.equal(offered('near manyta 2 bhk')[0], 'near Manyata Tech Park 2 bhk');
  assert.equal(offered('2 bhk in whitef')[0], '2 bhk in Whitefield');
  assert.equal(offered('2 bhk furn')[0], '2 bhk furnished');
  assert.deepEqual(offered('vastu compliant 2 bhk'), []);
});

test('words that break a rule are left out with the cause, and the rest still counts', () => {
  const SIX = 'baner aundh wakad kothrud kharadi hadapsar';
  for (const [cityId, words, code, typed, kept] of [
    ['pune', SIX, 'tooManyLocalities', 'hadapsar', ['locality']],
    ['bangalore', 'near manyata and itpl and hebbal', 'tooManyPlaces', 'hebbal', ['near']],
    ['bangalore', 'near manyata or itpl', 'eitherPlace', 'itpl', ['near']],
    ['bangalore', 'within 80 km of manyata', 'distanceOutOfRange', 'within 80 km', ['near']],
    ['pune', '30 to 20k', 'reversedRange', '30 to 20k', ['purpose']],
    ['pune', 'whitefield', 'otherCity', 'whitefield', []],
    ['delhi', 'in ghaziabad', 'otherCity', 'ghaziabad', []],
    ['gurgaon', 'sector 62 noida', 'otherCity', 'sector 62', []],
  ]) {
    const { filters, problems } = read(`2 bhk ${words}`, cityId);
    assert.deepEqual(
      problems.map((problem) => [problem.code, problem.typed]),
      [[code, typed]],
    );
    assert.deepEqual(Object.keys(filters).sort(), [...kept, 'rooms'].sort(), words);
  }
  assert.equal(read('gaur city', 'noida').problems[0].cityId, 'greater_noida');
  const long = read('2 bhk '.repeat(MAX_SEARCH_LENGTH), 'pune');
  assert.deepEqual([long.filters, long.problems[0].code], [{}, 'tooLong']);
});

test('each filter knows its words, as they were typed', () => {
  const text = '  ２-bhk   🏠 <३०k  Baner';
  const words = read(text, 'pune').stretches.map(({ names, start, end }) => [
    names[0],
    text.slice(start, end),
  ]);
  assert.deepEqual(words, [
    ['rooms', '２-bhk'],
    ['priceMax', '<३०k'],
    ['locality', 'Baner'],
  ]);
});

test('removing a chip takes its words, and the small ones that served only them', () => {
  const [manyata, itpl] = queryMeant('near=Manyata/ITPL', 'bangalore').near;
  for (const [text, names, value, left] of [
    ['2 bhk under 45k no ground floor', ['floorMin', 'floorMax'], undefined, '2 bhk under 45k'],
    ['2 bhk with lift and gym', ['amenities'], undefined, '2 bhk'],
    ['in hebbal, domlur or hennur 2 bhk', ['locality'], 'Hebbal', 'in domlur or hennur 2 bhk'],
    ['hebbal mein 2 bhk', ['locality'], 'Hebbal', '2 bhk'],
    ['near manyata and itpl', ['near'], manyata, 'near itpl'],
    ['near manyata and itpl', ['near'], itpl, 'near manyata'],
    ['2 bhk within 3 km of manyata', ['near'], manyata, '2 bhk'],
    ['2 bhk 40k with maintenance', ['totalMax'], undefined, '2 bhk'],
  ])
    assert.equal(withoutWordsFor(text, 'bangalore', names, value), left);
});

const listsOf = (words) => (typeof words === 'string' ? [words] : Object.values(words));
const oneOf = (list) => fc.constantFrom(...list.split(/,\s*/));
const piece = fc.oneof(
  fc.oneof(
    ...[GRAMMAR, MONEY, PLACES, PROPERTY, SEEKING]
      .flatMap(Object.values)
      .flatMap(listsOf)
      .map(oneOf),
  ),
  oneOf(
    'no, near, under, or, and, to, within, between, k, cr, km, bhk, floor, sq ft, deposit, total',
  ),
  oneOf('baner, wakad, manyata, itpl, hebbal, sector 45, metro, sample heights, __proto__'),
  fc.oneof(fc.nat(12), fc.nat(99), fc.nat(1e9), fc.double()).map(String),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const jumble = fc
  .array(fc.tuple(piece, fc.constantFrom(' ', ' ', ' ', '', ', ')), { maxLength: 20, size: 'max' })
  .map((pairs) => pairs.flat().join(''));

test('any text gives only what a search accepts', () => {
  const given = new Set();
  fc.assert(
    fc.property(jumble, fc.constantFrom('pune', 'bangalore', ...CITY_IDS), (text, cityId) => {
      const { filters, stretches, unused } = read(text, cityId);
      searchSchema.parse({ cityId, purpose: 'rent', ...filters });
      assert.ok(
        stretches.every(
          ({ start, end }, at) => start <= end && start >= (stretches[at - 1]?.end ?? 0),
        ),
      );
      assert.ok(unused.every((words) => text.includes(words)));
      Object.keys(filters).forEach((name) => given.add(name));
    }),
    { seed: 19, numRuns: 600 },
  );
  assert.ok(given.size > 12);
});

test('words that it cannot read change no filter', () => {
  const PARTS = ['2 bhk', 'in baner', 'under 30k', 'no ground floor', 'near metro', 'with lift'];
  const nonsense = fc.stringMatching(/^zq[a-z]{2,8}$/);
  fc.assert(
    fc.property(fc.shuffledSubarray(PARTS), nonsense, fc.nat(PARTS.length), (parts, word, at) => {
      const { filters, unused } = read(parts.toSpliced(at, 0, word).join(' '), 'pune');
      assert.deepEqual([filters, unused], [read(parts.join(' '), 'pune').filters, [word]]);
    }),
    { seed: 19 },
  );
});
