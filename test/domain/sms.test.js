import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TYPES } from '#domain/listings/kinds.js';
import { NOTICES, isTexted } from '#domain/notices/catalogue.js';
import { placeholdersIn } from '#domain/notices/sentences.js';
import { codeMessage, messageFrom, textOfNotice } from '#domain/notices/sms-messages.js';
import {
  SMS_TEMPLATES,
  registeredText,
  templateNameOf,
  templateNamed,
} from '#domain/notices/sms-templates.js';
import { LISTING, LOCALITY, PERSON, RUPEES, TEXT, UPI_ENDING } from '#domain/notices/values.js';
import { SMS_LIMITS, VARIABLE, isPlain } from '#domain/sms/limits.js';
import {
  MAX_PUBLIC_URL_LENGTH,
  NOTICE_KEY,
  idsWithKey,
  keyOfNotice,
  linkToPage,
} from '#domain/sms/links.js';
import { variableOf } from '#domain/sms/variables.js';
import { requireDeliverable } from '../../dev/stand-ins/carrier.js';
import { newLinkKey } from '../../server/features/waiting-changes/links.js';

const publicUrl = 'https://chaabi.example'.padEnd(MAX_PUBLIC_URL_LENGTH, 'e');
const id = '0123abcd-0000-4000-8000-000000000000';
const place = { publicUrl, key: keyOfNotice({ id }) };
const EXACT_VALUES = { code: '482913', link: linkToPage(publicUrl, 'stop', newLinkKey()) };

const PIECES = [
  ...['Anita', 'Rao', 'Sector', 'Venkatanarasimharajuvaripeta', 'Zoë', 'D’Souza', 'अनिता', '😀'],
  ...['https://', 'www', 'evil', 'com', 'ru', 'pay@upi', 'code', 'nine', '9', '48', '913', '४८२'],
  ...[' ', ' ', '.', '．', '。', '/', '-', ', ', '\n', '\u200b', '₹', '€', '<b>', '{link}', '$&'],
  VARIABLE,
];
const typed = fc.oneof(
  fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 20, size: 'max' }),
  fc.string({ unit: 'binary' }),
);

const TYPED_VALUES = new Map([
  [TEXT, typed],
  [LOCALITY, typed],
  [PERSON, fc.option(fc.record({ name: fc.option(typed) }))],
  [
    LISTING,
    fc.record({ type: fc.constantFrom(...Object.keys(TYPES)), rooms: fc.nat(9), locality: typed }),
  ],
]);

test('every template is one that a carrier would register', () => {
  for (const template of SMS_TEMPLATES) {
    const text = registeredText(template);
    const fixedParts = text.split(VARIABLE);
    const variables = fixedParts.length - 1;
    const fixed = fixedParts.join('');
    const check = (holds, rule) => assert.ok(holds, `${template.name} must ${rule}: ${text}`);
    check(/^[a-z\d_]+$/.test(template.name), 'have a plain name');
    check(fixed.includes('Chaabi'), 'name the brand');
    check(isPlain(fixed), "keep to the GSM alphabet, with Rs for ₹ and ' for ’");
    check(!/ {2}|\d{6}/.test(text), 'have no double space, and nothing like a code');
    check(
      variables > 0 && variables <= SMS_LIMITS.variables,
      'name one to four values, with its link',
    );
    check(variables === placeholdersIn(template.sentence).length, 'name each value once');
    check(
      fixedParts.slice(1, -1).every((words) => /[a-z]{2}/i.test(words)),
      'have a word between any two values',
    );
    const longest = fixed.length + variables * SMS_LIMITS.valueLength;
    check(fixed.length >= SMS_LIMITS.fixedShare * longest, 'have more words of its own');
  }
  for (const part of [({ name }) => name, registeredText]) {
    const all = SMS_TEMPLATES.map(part);
    assert.deepEqual(all, [...new Set(all)]);
  }
});

test('every notice that is texted has a template', () => {
  for (const [kind, { variants }] of Object.entries(NOTICES)) {
    for (const variant of [undefined, 'verbatim', ...Object.keys(variants ?? {})]) {
      const notice = { kind, variant };
      if (isTexted(notice)) assert.ok(templateNamed(templateNameOf(notice)), `${kind} ${variant}`);
    }
  }
});

/** A template's message when each kind of value, whatever it is, comes out as `words`. */
function messageSaying(template, words, place) {
  const names = placeholdersIn(template.sentence).filter((name) => !template.values[name].isExact);
  const kinds = Object.fromEntries(names.map((name) => [name, { say: () => words }]));
  return messageFrom(
    { ...template, values: { ...template.values, ...kinds } },
    EXACT_VALUES,
    place,
  );
}

test('every template is delivered at its longest and with awkward values, with a link or without', () => {
  const property = fc.property(typed, fc.constantFrom(place, {}), (words, place) => {
    for (const template of SMS_TEMPLATES) requireDeliverable(messageSaying(template, words, place));
  });
  fc.assert(property, { seed: 1, examples: [['w'.repeat(100), place]] });
});

test('nothing that someone types puts a link, a number or a code in a text', () => {
  for (const [kind, values] of TYPED_VALUES) {
    const property = fc.property(values, (value) => {
      const words = variableOf(kind, value).replace(/^\d+\+? BHK/, '');
      assert.ok(isPlain(words) && words.length <= SMS_LIMITS.valueLength, words);
      assert.doesNotMatch(words, /[.:/@]|\bcode\b|(\d.*){4}/i);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  }
});

test('values read well in a text', () => {
  const house = (locality) => ({ type: 'house', rooms: 3, locality });
  for (const [kind, value, expected] of [
    [RUPEES, 125000, 'Rs 1,25,000'],
    [UPI_ENDING, '3210@ybl', '3210@ybl'],
    [UPI_ENDING, 't.co@ybl', 'co@ybl'],
    [UPI_ENDING, 'me@call9123456789', '(see the app)'],
    [PERSON, { name: 'K.S. Rao' }, 'K S Rao'],
    [PERSON, { name: 'Zoë D’Souza' }, "Zoe D'Souza"],
    [PERSON, { name: 'Lakshminarayanan Venkatasubramanian Iyer' }, 'Lakshminarayanan'],
    [PERSON, { name: 'अनिता राव' }, 'a Chaabi member'],
    [PERSON, { name: 'Your OTP is 123' }, 'a Chaabi member'],
    [PERSON, { name: 'Ravi 91234 56789' }, 'Ravi'],
    [PERSON, null, 'a Chaabi member'],
    [LOCALITY, 'Sector 137', 'Sector 137'],
    [LOCALITY, 'Teen Hath Naka', 'Teen Hath Naka'],
    [LOCALITY, 'Whitefield - 560066', 'Whitefield'],
    [LOCALITY, 'Baner, see evil.example/pay', 'Baner, see'],
    [LISTING, house('Aundh'), '3 BHK in Aundh'],
    [LISTING, { ...house('Aundh'), type: 'apartment' }, '3 BHK apartment in Aundh'],
    [LISTING, { ...house('Whitefield'), rooms: null }, 'Independent house'],
    [LISTING, house('बाणेर'), '3 BHK independent house'],
  ]) {
    assert.equal(variableOf(kind, value), expected);
  }
});

test('a notice that was stored as finished words is texted by its title', () => {
  const values = { title: 'Your quote is ₹850', body: 'From 9123456789' };
  const notice = { id, kind: 'booking_quoted', variant: 'verbatim', values };
  const message = textOfNotice(notice, '+919123456789', {});
  requireDeliverable(message);
  assert.deepEqual(message.values, ['Your quote is Rs 850', 'the Chaabi app']);
});

test("a link's key has no digits, and leads back to its notice", () => {
  const property = fc.property(fc.uuid(), (id) => {
    const key = keyOfNotice({ id });
    const [lowest, highest] = idsWithKey(key);
    assert.match(key, NOTICE_KEY);
    assert.ok(lowest <= id && id <= highest && lowest.startsWith(id.slice(0, 8)));
  });
  fc.assert(property, { seed: 1 });
});

test('the local carrier drops what a real one would', () => {
  const good = codeMessage('482913');
  const filled = (value) => ({
    ...good,
    text: good.text.replace('482913', value),
    values: [value],
  });
  requireDeliverable(good);
  for (const [message, fault] of [
    [{ text: good.text }, /not registered/],
    [{ ...good, values: [] }, /has 1 variables/],
    [{ ...good, text: `${good.text} Thanks.` }, /does not match/],
    [filled(482913), /not text/],
    [filled('x'.repeat(31)), /too long/],
    [filled('₹5'), /GSM alphabet/],
    [filled('https://chaabi.example/app/listings/1'), /not whitelisted/],
    [filled(`https://chaabi.example/app/n?k=${'x'.repeat(300)}`), /two segments/],
  ]) {
    assert.throws(() => requireDeliverable(message), fault);
  }
});
