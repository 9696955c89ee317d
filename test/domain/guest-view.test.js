import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hiddenFromGuests } from '#domain/listings/guest-view.js';
import { societyKey } from '#domain/listings/societies.js';
import { localityKey } from '#domain/localities.js';
import { sampleListingRows } from '../../dev/samples/listing-rows.js';
import { createRandom } from '../../dev/tools/random.js';

const FLAT = {
  cityId: 'bangalore',
  locality: 'Whitefield',
  society: 'Sample Greens',
  address: 'B-402, Sample Greens, 17 Nallurhalli Main Road, Hoodi, Bengaluru',
  floor: 4,
};

const viewOf = (fields, ownerName = 'K. Ramesh Gowda') =>
  hiddenFromGuests({ approved: { ...FLAT, ...fields }, ownerName });

const shown = (description, fields, ownerName) =>
  viewOf({ description, ...fields }, ownerName).description;

const HIDDEN_AS = {
  'Contact RAMESH or Mr Gowda.': 'Contact [hidden] or Mr [hidden].',
  'Owner: K. Ramesh Gowda': 'Owner: [hidden]',
  'B-402, Sample Greens, is free': '[hidden], Sample Greens, is free',
  'It is b402.': 'It is [hidden].',
  'At 17 nallurhalli main road.': 'At [hidden].',
  'Flat no. 12, H.No 8-2-293/A and #45': '[hidden] and [hidden]',
  'Come to flat 1203': 'Come to [hidden]',
  'मकान नंबर ४५ खाली है': '[hidden] खाली है',
  'See https://maps.app.goo.gl/Ab12, or 12.96981, 77.75002.': 'See [hidden], or [hidden].',
  'Write to rg1970@example.com.': 'Write to [hidden].',
  'On the 4th floor': 'On the [hidden] floor',
  'Fourth Floor, 4th flr, floor: 4.': '[hidden] Floor, [hidden] flr, floor: [hidden].',
  '4th of 12 floors': '[hidden] of 12 floors',
  'Floor 4 out of 12': 'Floor [hidden] out of 12',
  'Come to C-1204 or A/703': 'Come to [hidden] or [hidden]',
  'Fourth storey, level 4 or chauthi manzil': '[hidden] storey, level [hidden] or [hidden] manzil',
  'चौथी मंजिल पर': '[hidden] मंजिल पर',
};

for (const [typed, expected] of Object.entries(HIDDEN_AS)) {
  test(`a guest reads "${typed}" as "${expected}"`, () => assert.equal(shown(typed), expected));
}

test('words that tell nothing are left as they are', () => {
  for (const text of [
    '2 BHK in Sample Greens, Whitefield, Bengaluru',
    'Close to the main road, and ten minutes from Hoodi',
    'Spacious flat 1200 sq ft, in a building of 12 floors',
    'A flat 2500 per month for upkeep',
    'Wooden floor, 3 balconies. Floor area 900 sq ft.',
    'Flat 1200 carpet area. We bought the flat in 2020, and the flat is 1200 in all.',
    'Wooden floor top quality, marble floor 2 bathrooms',
    'A 3 floor building beside a G+4 floor one',
    'It is on NH-544. A 1200 sq ft house no 4 wheeler parking',
    'Everyone likes the Greens',
    'Rameshwaram Cafe is next door',
    'No brokers. House no longer has a well.',
  ]) {
    assert.equal(shown(text), text);
  }
});

test('a name that the locality shares is hidden only where it is the name', () => {
  const inNagar = { cityId: 'delhi', locality: 'Lajpat Nagar' };
  assert.equal(
    shown('Ask for Lajpat in Lajpat Nagar', inNagar, 'Lajpat Singh'),
    'Ask for [hidden] in Lajpat Nagar',
  );
});

test('the floor shows only where nothing names the building', () => {
  const description = 'On the 4th floor of Sample Greens';
  const unnamed = viewOf({ society: null, description });
  assert.deepEqual([unnamed.floor, unnamed.description], [4, 'On the 4th floor of [hidden]']);
  assert.equal(viewOf({}).floor, null);
  assert.equal(viewOf({ society: null, reraId: 'PRM/KA/RERA/0000' }).floor, null);
});

test('an address typed as the locality or the society loses its door', () => {
  const view = viewOf({
    locality: 'Flat no 9, Sample Towers, Hoodi',
    society: 'Flat 402 Sample Greens',
  });
  assert.deepEqual([view.locality, view.society], ['Hoodi', 'Sample Greens']);
});

test('a door or a floor in a name is neither shown nor told apart by any search', () => {
  const doors = ['Flat no. 12, ', 'B-402 ', 'A/402 ', '402 ', '12, ', '#7, ', '4th floor, '];
  const endings = [' B-402', ' (B-402)', ', 4th Floor', ' flat 12'];
  const name = 'Qwerty Greens';
  for (const typed of [...doors.map((door) => door + name), ...endings.map((end) => name + end)]) {
    const view = viewOf({
      society: typed,
      locality: typed,
      title: typed,
      address: 'Near the lake',
    });
    assert.deepEqual([view.society, view.locality], [name, name], typed);
    assert.doesNotMatch(view.title, /\d/);
    assert.equal(societyKey(typed), societyKey(name));
    assert.equal(localityKey('pune', typed), localityKey('pune', name));
  }
  const doorAlone = viewOf({ society: 'B-402', locality: 'Flat no 9' });
  assert.deepEqual([doorAlone.society, doorAlone.locality], [null, 'Bangalore']);
});

test('a name keeps its own numbers, and may be shortened in a description', () => {
  for (const society of ['Godrej 101', 'M3M Sierra 68', '1000 Trees', 'DLF Floors, Phase 2']) {
    assert.equal(viewOf({ society }).society, society);
  }
  const society = 'Qwerty Lakeside Habitat';
  const text = 'The best tower of Qwerty Lakeside';
  assert.equal(shown(text, { society, address: `B-402, ${society}` }), text);
});

test('a building that was typed as the locality is hidden in the title too', () => {
  const locality = 'Qwerty Towers, Hoodi';
  const view = viewOf({ society: null, locality, title: `2 BHK in ${locality}` });
  assert.equal(view.title, '2 BHK in [hidden], Hoodi');
});

test('a pasted address and name never show, and the samples’ own titles are untouched', () => {
  const random = createRandom(process.env.SEED ?? 'guest view');
  const ownerName = 'Meenakshi Raghavan';
  for (const approved of sampleListingRows({ seed: 'guest view', count: 300 })) {
    const door = `${random.pick(['', 'A-', 'T2 '])}${random.int(101, 1904)}`;
    const address = `${door}, Qwerty Nivas, ${approved.locality}`;
    const pasted = random
      .shuffle([address, ownerName, approved.title])
      .join(random.pick([' ', '\n', '. ']));
    const view = hiddenFromGuests({
      approved: { ...approved, address, description: pasted },
      ownerName,
    });
    assert.doesNotMatch(view.description, new RegExp(`${door},|Qwerty|Nivas|Meenakshi|Raghavan`));
    if (!/floor/i.test(approved.title)) assert.equal(view.title, approved.title);
  }
});
