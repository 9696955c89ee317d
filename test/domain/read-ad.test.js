import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITIES } from '#domain/basics/cities.js';
import { FACTS } from '#domain/listings/facts.js';
import {
  contradictions,
  listingDraftSchema,
  listingProblems,
  misplacedFacts,
} from '#domain/listings/input.js';
import { readAd } from '#domain/listings/read-ad.js';
import { GRAMMAR } from '#domain/vocabulary/words/grammar.js';
import { MONEY } from '#domain/vocabulary/words/money.js';
import { PLACES } from '#domain/vocabulary/words/places.js';
import { PROPERTY } from '#domain/vocabulary/words/property.js';
import { createRandom } from '../../dev/tools/random.js';

const RENTED_FLAT = { purpose: 'rent', type: 'apartment' };
const EMPTY = undefined;

const WHOLE_ADS = [
  [
    '*2BHK semi furnished* in Sample Greens, Wakad. 3rd floor of 7, 2 bath, 980 sft. Rent 24k + 2500 maint, dep 2 months. Family only. Call 91234 56789',
    'pune',
    {
      ...RENTED_FLAT,
      locality: 'Wakad',
      society: 'Sample Greens',
      rooms: 2,
      furnishing: 'semi',
      floor: 3,
      totalFloors: 7,
      bathrooms: 2,
      areaSqft: 980,
      price: 24_000,
      maintenance: 2500,
      deposit: 48_000,
      welcomes: ['families'],
    },
  ],
  [
    '4 bed rooms house 2400sqr ft rent 28000/- Adv ₹100000/-',
    'chennai',
    { purpose: 'rent', type: 'house', rooms: 4, areaSqft: 2400, price: 28_000, deposit: 100_000 },
  ],
  [
    'इंदिरापुरम में 3 BHK फ्लैट किराये पर, किराया 22 हज़ार, दूसरी मंज़िल, लिफ्ट',
    'ghaziabad',
    {
      ...RENTED_FLAT,
      locality: 'Indirapuram',
      rooms: 3,
      price: 22_000,
      floor: 2,
      amenities: ['lift'],
    },
  ],
  [
    'Girls PG Hinjewadi ph 1, double sharing 7500 with breakfast n dinner, gate 10:30pm',
    'pune',
    {
      purpose: 'rent',
      type: 'pg',
      gender: 'women',
      locality: 'Hinjewadi Phase 1',
      sharing: 2,
      price: 7500,
      meals: ['breakfast', 'dinner'],
      gateTime: '22:30',
    },
  ],
  [
    '30x40 east facing corner site for sale, 6500 per sft',
    'bangalore',
    {
      purpose: 'sale',
      type: 'plot',
      lengthFt: 30,
      widthFt: 40,
      areaSqft: 1200,
      isCorner: true,
      price: 7_800_000,
    },
  ],
  ['1 bhk 9000, 2 bhk 14000 available. No lift.', 'pune', RENTED_FLAT],
  [
    'Dwarka mein do kamre ka makan kiraye pe, pehli manzil, kiraya 12 hazar, security 1 mahina, parking nahi hai, sirf parivar',
    'delhi',
    {
      purpose: 'rent',
      type: 'house',
      locality: 'Dwarka',
      rooms: 2,
      floor: 1,
      price: 12_000,
      deposit: 12_000,
      welcomes: ['families'],
    },
  ],
  [
    '🏠 *FLAT FOR SALE*\n📍 Location: Kondapur, Hyderabad\nSociety: Sample Vista\nBedrooms: 3\nBathrooms: 2\nCarpet area: 1,450\nFloor: 12/14\nFacing: North-East\nLift: Yes\nGym: No\nPrice: 1 Cr 20 L (8,275/sft)\nReady to move, freehold\nRERA No: P02400001234\n📞 +91 91234 56789',
    'hyderabad',
    {
      purpose: 'sale',
      type: 'apartment',
      locality: 'Kondapur',
      society: 'Sample Vista',
      rooms: 3,
      bathrooms: 2,
      areaSqft: 1450,
      areaKind: 'carpet',
      floor: 12,
      totalFloors: 14,
      facing: 'north_east',
      amenities: ['lift'],
      price: 12_000_000,
      possession: 'ready',
      ownership: 'freehold',
      reraId: 'P02400001234',
    },
  ],
  [
    'Ground floor shop on rent, 400 sq.ft., 15 ft frontage, washroom, 5 kw load. Rs. 90 per sq ft, lock-in 36 months. Available from 1st March 2027',
    'noida',
    {
      purpose: 'rent',
      type: 'shop',
      floor: 0,
      areaSqft: 400,
      frontageFt: 15,
      hasWashroom: true,
      powerKw: 5,
      price: 36_000,
      minMonths: 36,
      availableFrom: '2027-03-01',
    },
  ],
  ['Lovely and airy, you will like it. Message me', 'pune', {}],
  ['', 'pune', {}],
];

for (const [ad, cityId, fields] of WHOLE_ADS) {
  test(`reads all of ${JSON.stringify(ad.slice(0, 50))}, and no more`, () => {
    assert.deepEqual(readAd(ad, cityId), fields);
  });
}

/** Each row gives the fields that matter to it. */
const readsEach = (what, rows) =>
  test(what, () => {
    const read = ([ad, fields, cityId = 'pune']) => {
      const found = readAd(ad, cityId);
      return [ad, Object.fromEntries(Object.keys(fields).map((name) => [name, found[name]]))];
    };
    assert.deepEqual(
      rows.map(read),
      rows.map((row) => row.slice(0, 2)),
    );
  });

readsEach('tells rent from deposit and maintenance, whichever side the label is on', [
  [
    '2bhk 24k rent 50k deposit 2k maintenance',
    { price: 24_000, deposit: 50_000, maintenance: 2000 },
  ],
  ['2bhk deposit 50k rent 24k', { price: 24_000, deposit: 50_000 }],
  ['2bhk for rent 50k deposit 15k rent', { price: 15_000, deposit: 50_000 }],
  ['2bhk for rent 15000 deposit 50000', { price: 15_000, deposit: 50_000 }],
  ['Rent:\n18,000\nDeposit:\n1.5 lakh', { price: 18_000, deposit: 150_000 }],
  ['Rent (including maintenance): Rs.25,000', { price: 25_000, maintenance: EMPTY }],
  ['1bhk 15000 maintenance extra', { price: 15_000, maintenance: EMPTY }],
  ['1bhk 15000 + maintenance', { price: 15_000, maintenance: EMPTY }],
  ['1bhk 15000 including maintenance', { price: 15_000, maintenance: EMPTY }],
  ['rent 20k, two months rent as deposit', { price: 20_000, deposit: 40_000 }],
  ['rent 20k, 3 months advance, 11 months agreement', { deposit: 60_000, minMonths: EMPTY }],
  ['Flat to let, deposit 2 months', { price: EMPTY, deposit: EMPTY }],
  ['Flat to let, deposit 80000', { price: EMPTY, deposit: 80_000 }],
  ['15k pm, no deposit, no brokerage', { price: 15_000, deposit: 0 }],
  ['2bhk, 247 security, ready to move', { purpose: EMPTY, deposit: EMPTY, possession: EMPTY }],
  ['rent 15k deposit nil', { price: 15_000, deposit: 0 }],
  ['rent 15k, maintenance 12000 per year', { maintenance: EMPTY }],
  ['rent 15k, maintenance 3 per sft, 900 sft', { price: 15_000, maintenance: EMPTY }],
  ['किराया १२,००० रुपये, एडवांस पच्चीस हज़ार', { price: 12_000, deposit: 25_000 }],
  ['rent twenty five thousand', { price: 25_000 }],
  ['मकान बिकाऊ, कीमत डेढ़ करोड़', { purpose: 'sale', price: 15_000_000 }],
]);

readsEach('takes no other figure for the price', [
  ['2bhk to let. Call 9123456789', { price: EMPTY }],
  ['2bhk to let. 90000 12345', { price: EMPTY }],
  ['2bhk to let, Pune 411057, built in 2015', { price: EMPTY, builtYear: 2015 }],
  ['Flat for sale, 6500 psf', { price: EMPTY }],
  ['200 gaj plot for sale @ 50,000/gaj', { price: 10_000_000, areaSqft: 1800 }],
  ['100 sq m plot for sale, rate 50000 per sq m', { price: 5_000_000 }],
  ['House for sale, rental income 80k, demand 1.4 cr', { purpose: 'sale', price: 14_000_000 }],
  ['Flat for sale, booking amount 2 lakh', { price: EMPTY }],
  ['3bhk in M2K Sample for sale, 1.2 lakh sq ft clubhouse', { price: EMPTY, areaSqft: EMPTY }],
  ['3 bhk 85 lakhs', { purpose: 'sale', price: 8_500_000 }],
]);

readsEach('leaves empty what is unclear', [
  ['rent 30-35k', { price: EMPTY }],
  ['rent 9000 to 10000', { price: EMPTY }],
  ['Flats for sale starting from 45 lakh', { price: EMPTY }],
  ['मकान बिकाऊ, कीमत साढ़े तीन करोड़', { price: EMPTY }],
  ['Flat for sale, price 2 lakh 50', { price: EMPTY }],
  ['Rent 9000 for 1bhk, 14000 for 2bhk', { price: EMPTY, rooms: EMPTY }],
  ['PG single sharing 12000, double sharing 7500', { price: EMPTY, sharing: EMPTY }],
  ['PG with 2/3 sharing', { sharing: EMPTY }],
  ['1, 2 & 3 bhk flats', { rooms: EMPTY }],
  ['Plots of 180 - 206 sqyd', { areaSqft: EMPTY }],
  ['2-3bhk', { rooms: EMPTY }],
  ['2bhk for rent or for sale', { purpose: EMPTY }],
  ['2bhk furnished or unfurnished', { furnishing: EMPTY }],
  ['2bhk, more than 3 balconies', { balconies: EMPTY }],
  ['2bhk on 9th floor of 4', { floor: EMPTY, totalFloors: EMPTY }],
  ['House with ground and first floor', { floor: EMPTY }],
  ['2 bigha land for sale', { areaSqft: EMPTY }],
  ['1bhk in Baner and 1bhk in Wakad', { locality: EMPTY }],
]);

readsEach('reads the kind and the rooms', [
  ['1RK for rent', { type: 'apartment', rooms: 1, isStudio: true }],
  ['3 bhk to let. The house is airy', { type: 'apartment' }],
  ['Bungalow with a gym room', { type: 'house' }],
  [
    'Very spacious, with a lovely park and club, and a daily needs shop in the society',
    { type: EMPTY },
  ],
  ['Plot on 12 mtr road', { roadWidthFt: 39.4 }],
  ['Room for rent', { type: 'room' }],
  ['kamra khali hai', { type: 'room' }],
  ['Replacement needed in 4bhk flat', { type: 'shared_flat' }],
  ['3 bhk independent building', { type: 'house' }],
  ['2.5 BHK', { rooms: 2 }],
  ['Sector 45, 3 bhk', { rooms: 3, locality: 'Sector 45' }, 'gurgaon'],
  ['3 bed 2 bath villa', { type: 'house', rooms: 3, bathrooms: 2 }],
  ['Flat with 1 sofa and 1 bed', { rooms: EMPTY }],
  ['4bhk kothi on 300 sq yd plot', { type: 'house', areaSqft: 2700 }],
  ['2bhk with club house, near post office', { type: 'apartment' }],
  ['1 room in a 3bhk flat, female only', { type: 'shared_flat', rooms: 3, gender: 'women' }],
  [
    'Single room for boys, attached bathroom',
    { type: 'room', gender: 'men', hasOwnBathroom: true },
  ],
  [
    'PG for boys and girls, 3 times food, gate closes at 11',
    { gender: 'anyone', meals: ['breakfast', 'lunch', 'dinner'], gateTime: '23:00' },
  ],
  ['Office space, 20 seats, no washroom', { type: 'office', seats: 20, hasWashroom: false }],
  [
    'BDA approved 30*40 site, 40 feet road, lift',
    { approvedBy: 'BDA', roadWidthFt: 40, areaSqft: 1200, amenities: EMPTY },
  ],
  ['2bhk, 12x10 bedroom, 24x7 water', { areaSqft: EMPTY, amenities: ['water_supply'] }],
]);

readsEach('does not credit a home with what it lacks, or what is only nearby', [
  ['2bhk, no lift or parking, gym', { amenities: ['gym'] }],
  ['2bhk, no car parking', { amenities: EMPTY }],
  ['2bhk, parking, lift not available', { amenities: ['parking'] }],
  ['2bhk with lift. Gym, pool not available', { amenities: ['lift'] }],
  ['5th block 2 bhk', { rooms: 2 }],
  ['2bhk parking available lift not available', { amenities: ['parking'] }],
  ['2bhk no brokerage lift available', { amenities: ['lift'] }],
  ['2bhk non AC, no pets allowed', { amenities: EMPTY }],
  ['2 BHK, लिफ्ट नहीं है, पार्किंग', { amenities: ['parking'] }],
  ['2bhk near gym with lift, garden facing', { amenities: ['lift'] }],
  ['2bhk, no bachelors, family preferred', { welcomes: ['families'] }],
  ['2bhk for families. Bachelors please excuse', { welcomes: ['families'] }],
  ['PG for ladies, boys not allowed, no lunch', { gender: 'women', meals: EMPTY }],
]);

readsEach('takes a cross, and a "no" after any word, for a denial', [
  ['1bhk\n• Lift ❌\n• Parking ✅\n• Bachelors ❌', { amenities: ['parking'], welcomes: EMPTY }],
  ['1bhk\n❌ Lift ✅ Parking', { amenities: ['parking'] }],
  ['1bhk Lift ❌ Parking ✅', { amenities: ['parking'] }],
  ['1bhk ✅ Gym ✅ Lift ❌ Parking, call me', { amenities: ['gym'] }],
  ['1bhk 4th floor no lift', { floor: 4, amenities: EMPTY }],
  ['Flat no parking, floor no 4', { type: 'apartment', floor: 4, amenities: EMPTY }],
  ['2bhk, bachelor allowed nahi hai', { welcomes: EMPTY }],
  ['2bhk. Bachelors allowed: No', { welcomes: EMPTY }],
  ['2bhk, not suitable for bachelors', { welcomes: EMPTY }],
  [
    '2bhk for sale, not fully furnished, not ready to move',
    { furnishing: EMPTY, possession: EMPTY },
  ],
  ['Site for sale, BBMP approval pending', { approvedBy: EMPTY }],
]);

readsEach('picks the offer’s own figure from among several', [
  ['Flatmate needed. Total rent 60k, your share 20k', { price: 20_000 }],
  ['Flatmate needed. Total rent 60k', { price: EMPTY }],
  ['Roommate for 2bhk, rent 30k, 15k each, deposit 20k', { price: 15_000, deposit: 20_000 }],
  ['2bhk, total rent 30k', { price: 30_000 }],
  ['3bhk for bachelors, 15000 per head', { price: EMPTY }],
  ['Office, 40 workstations, 4500 per seat', { price: EMPTY }],
  ['Flat for sale, 1000 sft, 6200 per sft + amenities 5 lakhs', { price: 6_200_000 }],
  ['House for lease, 2bhk, 4.5 lakhs', { purpose: 'rent', price: EMPTY }],
  ['Office for lease, 1.5 lakhs', { price: 150_000 }],
  ['2bhk for rent, secuirty 52k', { price: EMPTY, deposit: 52_000 }],
  ['100 गज प्लॉट, रेट 25000 रुपये गज', { purpose: 'sale', price: 2_500_000 }],
  ['पीजी ₹6,500 महीना', { price: 6500 }],
  ['1RK U block 13500/-', { price: 13_500 }],
  ['3bhk floor 75-80 lakh', { floor: EMPTY, price: EMPTY }],
  ['2bhk, owner stays in ground floor', { floor: EMPTY }],
  ['2bhk flat, UDS 420 sqft', { areaSqft: EMPTY }],
  ['Hostel, 1,2,3 sharing', { sharing: EMPTY }],
  ['Flatmate needed, cook comes for lunch and dinner', { meals: EMPTY }],
]);

test('reads nothing from someone who wants a place, and all from an owner who wants a tenant', () => {
  const isRead = (ad) => Object.keys(readAd(ad, 'pune')).length > 0;
  const wanted = [
    'Looking for 2bhk in Baner, budget 35k',
    'Hi all, I am looking for a room in a shared flat',
    'I want to buy 100-150 gaj plot, 40 lakh',
    'Requirement: 2/3 BHK',
    '1 bhk required urgently 15k',
    'मुझे 1 BHK किराये पर चाहिए',
    'makan kharidna hai 20 lakh tak',
    'Anyone know a good PG?',
  ];
  const offered = [
    'Looking for a 2bhk in Baner? This one is 30k',
    'Ideal for those looking for a 2bhk',
    'Looking for tenants for my 2bhk',
    'Looking for a flatmate',
    'Looking for a house in Baner. Look no further',
    'Tenant required for 2bhk',
    '2bhk, needed family',
    'kisi ko 2bhk chahiye to call kare',
  ];
  assert.deepEqual([...wanted, ...offered].filter(isRead), offered);
});

readsEach('finds the place', [
  ['2bhk Borivali (W)', { locality: 'Borivali West' }, 'mumbai'],
  ['2bhk Baner near Balewadi', { locality: 'Baner' }],
  ['4bhk in dlf new town heights sector 91', { locality: 'Sector 91' }, 'gurgaon'],
  ['2bhk sector 82a', { locality: 'Sector 82A' }, 'gurgaon'],
  ['2bhk near Wakad', { locality: EMPTY }],
  ['वाकड के पास 2 BHK', { locality: EMPTY }],
  ['Hinjewadi 2 bhk', { locality: 'Hinjewadi', rooms: 2 }],
  [
    '3bhk in Rajouri Garden',
    { locality: 'Rajouri Garden', amenities: EMPTY, society: EMPTY },
    'delhi',
  ],
  ['2bhk in JP Nagar 7th Phase', { locality: 'JP Nagar Phase 7', floor: EMPTY }, 'bangalore'],
  ['2bhk in Sector 2, HSR Layout', { locality: 'HSR Layout Sector 2' }, 'bangalore'],
  ['2bhk in posh gated society, Wakad', { locality: 'Wakad', society: EMPTY }],
  ['2bhk in sample heights wakad', { locality: 'Wakad', society: 'Sample Heights' }],
  ['2bhk in Sector 45, Noida', { cityId: 'noida', locality: 'Sector 45' }, 'gurgaon'],
  ['2bhk in Wakad, on Mumbai highway', { cityId: EMPTY, locality: 'Wakad' }],
]);

const listsOf = (words) => (typeof words === 'string' ? [words] : Object.values(words));

test('the vocabulary’s values are choices of the facts that they fill', () => {
  const FILLS = {
    type: 'type',
    furnishing: 'furnishing',
    amenity: 'amenities',
    direction: 'facing',
    household: 'welcomes',
    gender: 'gender',
    possession: 'possession',
    ownership: 'ownership',
  };
  for (const [sense, name] of Object.entries(FILLS)) {
    assert.deepEqual(
      Object.keys(PROPERTY[sense]).filter((key) => !FACTS[name].options[key]),
      [],
    );
  }
});

test('any jumble of words, figures and marks gives only what a listing accepts', () => {
  const random = createRandom('ads');
  const words = [GRAMMAR, MONEY, PLACES, PROPERTY]
    .flatMap(Object.values)
    .flatMap(listsOf)
    .map((list) => list.split(/,\s*/));
  const figure = () =>
    random.pick([
      random.int(0, 12),
      random.int(1, 99) * 500,
      random.next() * 9,
      '9'.repeat(random.int(1, 400)),
    ]);
  const other = () =>
    random.pick([
      'k',
      'lakh',
      'sq ft',
      'acre',
      'Wakad',
      'Sample',
      '__proto__',
      'constructor',
      String.fromCharCode(random.int(0, 0xffff)),
    ]);
  const piece = () =>
    random.pick(
      [figure, other, () => random.pick(random.pick(words))].flatMap((make, at) =>
        Array(at + 1).fill(make),
      ),
    )();
  const filled = new Set();
  for (let round = 0; round < 500; round += 1) {
    const ad = Array.from(
      { length: random.int(1, 40) },
      () => piece() + random.pick([' ', ' ', ' ', '', ', ']),
    ).join('');
    const fields = readAd(ad, random.pick(CITIES).id);
    const problems = {
      ...listingProblems(fields),
      ...contradictions(fields),
      ...misplacedFacts(fields, fields),
    };
    assert.deepEqual(listingDraftSchema.parse(fields), fields, ad);
    assert.deepEqual(
      Object.keys(fields).filter((name) => problems[name]),
      [],
      ad,
    );
    Object.keys(fields).forEach((name) => filled.add(name));
  }
  assert.ok(filled.size > 20);
});
