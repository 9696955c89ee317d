import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unfairConditions } from '#domain/flags/text.js';
import { sampleListingRows } from '../../dev/samples/listing-rows.js';

const found = (description) => unfairConditions({ description });
const linesOf = (text) => text.trim().split(/\s*\n\s*/);

const CONDITIONS = linesOf(`
  Hindus only
  Only for Hindu families.
  *ONLY MUSLIM FAMILY*
  No Muslims please
  Not for non-Hindus
  Christians preferred
  Preference will be given to Jains
  Looking for a small Brahmin family
  Brahmins only, rent 20k
  Upper caste tenants only
  No SC/ST
  Muslims not allowed
  Sirf Hindu parivar ke liye
  केवल हिंदू परिवार के लिए
  सिर्फ शाकाहारी
  Vegetarians only
  Veg only
  Only veg
  Strictly vegetarian.
  Pure veg family preferred
  Tenant must be vegetarian
  Preferred: vegetarians
  No non-veg
  No non veg in the house
  Non-veg not allowed
  Nonveg cooking is strictly prohibited
  No cooking of meat
  Non-vegetarians please excuse
  Only veg food allowed
  Pure veg society
  Veg meals included, Hindu girls only
  Meals served. Non veg food not allowed in rooms
  Non veg khana mana hai
  Non veg ❌
  🚫 Muslims
  Non-veg allowed: No
  Religion: Hindu
  only vegetrians
  Brahmins preffered
  no nonveg no alcohol
  No smoking, drinking or non veg
  Muslim ko nahi denge
  only for muslim community
  Non veg khane wale na aaye
  Food preference: Veg
  No NV
  Reddy families only
  Vegetarian female flatmate needed
`);

const HONEST = linesOf(`
  Hindu temple nearby
  Only 200 m from the Jain temple
  Walk to Christian Medical College
  Ideal for Hindu College students
  Good for Jain University girls
  Near Parsi Colony, only 2 km from Dadar
  Opposite The Hindu office
  Church, mosque and gurdwara within a kilometre
  Contact Mr Jain only after 6 pm
  Ask for Mr Iyer
  Pure veg meals included
  Veg food only
  Only veg food served
  Food: veg only
  Veg and non-veg dinner, non veg only on Sundays
  Breakfast and dinner (pure veg only)
  No non-veg food is served in the mess
  Jain food available on request
  Veg restaurants close by
  Non-veg allowed
  Non veg ✅ Smoking ❌
  Non-veg: no problem
  No smoking, non veg allowed
  Jain community hall nearby
  No restriction on non-veg
  No restrictions for non vegetarians
  Veg or non-veg families welcome
  Both vegetarians and non-vegetarians
  All religions welcome, no caste bar
  We are a Sikh family living downstairs
  Pooja room and a vegetable market next door
  Families only, no bachelors
  शाकाहारी खाना मिलता है
  हिंदू मंदिर के पास
`);

test('a condition of religion, caste or diet is found', () => {
  assert.deepEqual(
    CONDITIONS.filter((text) => found(text).length === 0),
    [],
  );
  assert.deepEqual(found('Sunny flat. Only for Hindu families. No non-veg.'), [
    'only for hindu families',
    'no non-veg',
  ]);
  assert.deepEqual(unfairConditions({ society: 'Sample Greens (Jains only)' }), ['jains only']);
});

test('a temple nearby, a PG’s menu and a welcome to all are not conditions', () => {
  assert.deepEqual(
    HONEST.filter((text) => found(text).length > 0),
    [],
  );
  assert.deepEqual(found('Meals: veg\nOnly girls'), []);
  assert.deepEqual([...sampleListingRows({ seed: 1, count: 300 })].flatMap(unfairConditions), []);
});
