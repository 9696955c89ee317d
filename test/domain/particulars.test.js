import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITY_IDS } from '#domain/basics/cities.js';
import { ownFieldsOf } from '#domain/listings/changes.js';
import { ALL_FACTS, FACTS, factLabel, factText } from '#domain/listings/facts.js';
import { areaOfSides, formValuesOf, readListingForm } from '#domain/listings/form.js';
import { similarTo } from '#domain/listings/similar.js';
import { areaText, kindText, priceText } from '#domain/listings/wording.js';
import { sampleListingRows } from '../../dev/samples/listing-rows.js';

function read(name, typed) {
  const { data, error } = FACTS[name].schema.safeParse(typed);
  return error?.issues[0].message ?? data;
}

const TYPED = {
  floor: [
    [0, 'G', 'Ground floor', '0', 0],
    [3, '3rd', '3rd Floor', '३', '3.0'],
    [-1, 'B', 'basement', '-1', 'B1'],
    [-2, 'Basement 2'],
    ['Enter a number, or 0 for the ground floor', 'top', '3.5', '3/7'],
    ['Enter a number from -5 to 200', 201],
  ],
  builtYear: [
    [2015, '2015', 2015],
    ['Enter a year in full, such as 2015', '15', '20150'],
  ],
  seats: [
    [1200, '1,200', '1 200', '1200'],
    ['Enter a whole number', '1,2', '1.200'],
  ],
  lengthFt: [
    [30, '30', '30 ft', "30'", '30 feet', 30],
    [30.5, '30.5', '30\' 6"', '30 ft 6 in'],
    [29.5, '9 m'],
    ['Give this in feet or metres', '30 yards'],
  ],
  powerKw: [
    [7.5, '7.5', '7.5 kW'],
    ['Give this in kW, as the electricity bill does', '10 HP', '5kva'],
  ],
  gateTime: [
    ['22:30', '22:30', '10:30pm', '10.30 P.M.', '10:30', '2230', '22:30:00', '10:30:00 PM'],
    ['22:00', '10', '10 pm', 22],
    ['00:00', '12', '12 am', 'midnight', '12 midnight', '24:00', '00:00'],
    ['01:00', '1 am', '1', '01:00'],
    ['Enter a time in the evening or at night', '10 am', '14:00'],
    ['Enter a time, such as 10:30 pm', 'late', '10:75', '25:00'],
  ],
  isCorner: [
    [true, true, 'Yes', 'TRUE', 'y', '1'],
    [false, false, 'no', 'FALSE', '0'],
    ['Choose yes or no', 'maybe', 2],
  ],
  reraId: [
    ['GGM/612/344/2022/87', ' GGM/612/344/2022/87 '],
    ['P52100012345', 'P52100012345'],
    ['Leave phone numbers out of this', '91234 56789'],
  ],
  society: [['Leave phone numbers out of this', 'Sample Greens 9123456789']],
};

for (const [name, cases] of Object.entries(TYPED)) {
  test(`${name} is read as people type it`, () => {
    for (const [expected, ...spellings] of cases) {
      for (const typed of spellings) assert.equal(read(name, typed), expected, String(typed));
    }
  });
}

test('facts that belong together read as one', () => {
  const flat = { type: 'apartment', floor: 3, totalFloors: 7, areaSqft: 950, areaKind: 'carpet' };
  const texts = ['floor', 'totalFloors', 'areaSqft', 'areaKind'].map((name) =>
    factText(FACTS[name], flat),
  );
  assert.deepEqual(texts, ['3rd floor of 7', undefined, '950 sq ft carpet', undefined]);
  assert.deepEqual(
    [-1, 0, 1, 12, 22].map((floor) => factText(FACTS.floor, { floor })),
    ['Basement', 'Ground floor', '1st floor', '12th floor', '22nd floor'],
  );
  assert.equal(kindText({ type: 'apartment', rooms: 1, isStudio: true }), '1 RK apartment');
});

test('a PG is worded for its room and for each person', () => {
  const pg = { type: 'pg', purpose: 'rent', price: 7500 };
  assert.equal(priceText(pg), '₹7,500 / month per person');
  assert.equal(priceText({ ...pg, type: 'room' }), '₹7,500 / month');
  assert.equal(priceText({ ...pg, type: 'room', sharing: 2 }), '₹7,500 / month per person');
  assert.equal(factLabel(FACTS.areaSqft, pg), 'Room size');
});

test('a plot’s area is also given as its city measures land', () => {
  const inCity = (cityId, areaSqft = 1800) => areaText({ type: 'plot', cityId, areaSqft });
  assert.equal(inCity('delhi'), '1,800 sq ft (200 sq yd)');
  assert.equal(inCity('noida'), '1,800 sq ft (167 sq m)');
  assert.equal(inCity('pune', 2178), '2,178 sq ft (2 gunthas)');
  assert.equal(inCity('chennai', 2400), '2,400 sq ft (1 ground)');
  for (const cityId of CITY_IDS) assert.match(inCity(cityId), /\([\d.]+ [a-z ]+\)$/);
  assert.equal(areaOfSides({ lengthFt: '40', widthFt: "30' 6" }), '1,220');
});

test('furnishing and amenities that do not suit a stored listing are not shown', () => {
  const plot = { type: 'plot', furnishing: 'full', amenities: ['lift', 'garden'] };
  assert.equal(factText(FACTS.furnishing, plot), undefined);
  assert.equal(factText(FACTS.amenities, plot), 'Garden');
});

const SAMPLES = [...sampleListingRows({ seed: 'facts', count: 400 })].map((row) =>
  ownFieldsOf({ ...row, photos: ['/a.jpg', '/b.jpg', '/c.jpg'] }),
);

test('the samples state every fact, and each goes through the form unchanged', () => {
  const isStated = (value) => value !== null && value.length !== 0;
  const unstated = ALL_FACTS.filter(({ name }) => !SAMPLES.some((row) => isStated(row[name])));
  assert.deepEqual(
    unstated.map(({ name }) => name),
    ['availableFrom'],
  );
  for (const listing of SAMPLES) {
    const expected = { listing, unreadable: {}, problems: {} };
    assert.deepEqual(readListingForm(formValuesOf(listing)), expected);
  }
});

test('a similar listing leaves out what was true only of its original', () => {
  const [flat, pg] = ['apartment', 'pg'].map((type) => SAMPLES.find((row) => row.type === type));
  assert.deepEqual(similarTo(flat).fields, { ...flat, title: null, floor: null });
  const blanks = { title: null, price: null, sharing: null, bedsFree: null, hasOwnBathroom: null };
  assert.deepEqual(similarTo(pg).fields, { ...pg, ...blanks });
});
