import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { TOPICS } from '#domain/accounts/topics.js';
import { NOTICES, noticeText, valuesToStore } from '#domain/notices/catalogue.js';
import { placeholdersIn } from '#domain/notices/sentences.js';
import { actionValuesToStore, describeAction } from '#domain/notices/staff-actions.js';
import { STORED_KINDS, kindsInUse } from '../support/releases.js';

test('every kind and variant has a title, a body, a topic, a screen and a kind for each value', () => {
  for (const [kind, entry] of Object.entries(NOTICES)) {
    for (const otherWords of Object.values(entry.variants ?? [{}])) {
      const { title, body, sms, values = {}, opens, ownPage, topic } = { ...entry, ...otherWords };
      assert.ok(title && body && topic in TOPICS && (opens || ownPage), kind);
      const unknown = placeholdersIn(body, sms).filter((name) => !(name in values));
      assert.deepEqual(
        [
          ...placeholdersIn(title).filter((name) => !(name in values)),
          ...unknown.filter((name) => name !== 'person'),
        ],
        [],
        kind,
      );
    }
  }
});

test('a notice stores only the values that it names, and of a listing no title or address', () => {
  const listing = { type: 'house', rooms: 3, locality: 'Baner', title: 'Mine', address: '1 Lane' };
  const notice = { kind: 'enquiry_received', values: { listing, unused: 1 } };
  const values = valuesToStore(notice);
  assert.deepEqual(values, { listing: { type: 'house', rooms: 3, locality: 'Baner' } });
  assert.equal(
    noticeText({ ...notice, values }, 'body'),
    '3 BHK independent house in Baner: someone is waiting for your reply.',
  );
});

test('a 1 RK is not called a 1 BHK once its notice is stored', () => {
  const listing = {
    ...{ type: 'apartment', rooms: 1, isStudio: true, cityId: 'pune', locality: 'Baner' },
    ...{ purpose: 'rent', price: 9000, areaSqft: 300 },
  };
  const given = { listing, kind: listing, place: listing, price: listing, area: listing };
  for (const kind of ['enquiry_received', 'saved_search_match']) {
    const values = valuesToStore({ kind, values: given });
    assert.match(noticeText({ kind, values }, 'body'), /^1 RK apartment in Baner/);
  }
});

test('a misspelt kind or variant, or a missing value, is refused before anything is stored', () => {
  assert.throws(() => valuesToStore({ kind: 'listing_aproved' }), /no listing_aproved/);
  assert.throws(
    () => valuesToStore({ kind: 'enquiry_closed', variant: 'gone' }),
    /no enquiry_closed gone/,
  );
  assert.throws(() => valuesToStore({ kind: 'listing_approved' }), /\{locality\}/);
});

test("braces in a user's words stay text", () => {
  const notice = { kind: 'listing_approved', values: { locality: '{locality} $&' } };
  assert.match(noticeText(notice, 'body'), /in \{locality\} \$& is verified/);
});

test('a staff action is worded from its values, and without them once they are erased', () => {
  const kind = 'booking_quoted';
  const values = actionValuesToStore({ kind, values: { quote: 1500, provider: 'Sample Pipes' } });
  const words = { itemKind: 'booking', action: 'quoted', title: 'Quoted by Staff One' };
  const staffName = 'Staff One';
  assert.deepEqual(describeAction({ kind, values, staffName }), {
    ...words,
    note: '₹1,500, Sample Pipes',
  });
  assert.deepEqual(describeAction({ kind, values: null, staffName }), { ...words, note: null });
});

test('whatever a release has stored can still be worded', () => {
  const today = kindsInUse();
  for (const [kind, stored] of Object.entries(JSON.parse(readFileSync(STORED_KINDS, 'utf8')))) {
    assert.ok(today[kind], `${kind} has left the catalogue`);
    const lacking = today[kind].filter((name) => ![...stored, 'person'].includes(name));
    assert.deepEqual(lacking, [], kind);
  }
});
