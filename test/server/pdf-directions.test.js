import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { renderPdf } from '../../server/plumbing/pdf/render.js';
import { drawnCharacters } from '../support/pdf.js';

// Words without dots, which the font draws as glyphs of their own.
const ROOM = 'کمرہ';
const QUARTER = 'صدر';
const STREET = 'רחוב';

const COMMA = '،';
const FORTY_FIVE = '۴۵';
const ADDRESS = 'مکان نمبر 12، گلی ۴۵؛ دہلی 110006۔';

const backwards = (word) => [...word].reverse().join('');

async function drawn(text) {
  const blocks = [{ type: 'paragraph', text }];
  const bytes = await renderPdf({ title: 'Test', hasLetterhead: false, blocks });
  return (await drawnCharacters(bytes)).replace('Page1of1', '');
}

test('right-to-left words, figures and punctuation are drawn in the order that they are read', async () => {
  const [room, quarter, street] = [ROOM, QUARTER, STREET].map(backwards);
  for (const [typed, fromLeft] of [
    [`${ROOM} 12${COMMA} ${QUARTER} 110006`, ['110006', quarter, COMMA, '12', room]],
    [`${ROOM} ${FORTY_FIVE} ${QUARTER}`, [quarter, FORTY_FIVE, room]],
    [`${ROOM}12,${QUARTER}`, [quarter, ',', '12', room]],
    [`${ROOM} (${QUARTER})`, ['(', quarter, ')', room]],
    [`${ROOM} Lake View ${QUARTER}`, [quarter, 'Lake', 'View', room]],
    [`Flat 4, ${ROOM} ${QUARTER}, Delhi`, ['Flat', '4,', quarter, room, ',', 'Delhi']],
    [`${ROOM} 16-2-705/1 ${QUARTER} 12-A`, ['12-A', quarter, '16-2-705/1', room]],
    [`${STREET} 12`, ['12', street]],
  ]) {
    assert.equal(await drawn(typed), fromLeft.join(''), typed);
  }
});

test('an address reorders neither the phrase after it nor, by a hidden mark, its own figures', async () => {
  assert.equal(await drawn([{ bold: QUARTER }, ', 11 months']), `${backwards(QUARTER)},11months`);
  assert.equal(await drawn([{ bold: 'Flat \u202e12' }, ' ₹25,000']), 'Flat12₹25,000');
});

test('a script’s punctuation finds its font after a figure', async () => {
  assert.doesNotMatch(await drawn([ADDRESS, ' मकान 12।']), /\ufffd/);
});

test('every figure stays whole and in turn, wherever it falls among Urdu words', async () => {
  const words = fc.array(fc.oneof(fc.constantFrom(ROOM, QUARTER), fc.nat(9999).map(String)));
  for (const rest of fc.sample(words, { seed: 7, numRuns: 15 })) {
    const typed = [ROOM, ...rest];
    const fromLeft = typed.map((word) => (/\d/.test(word) ? word : backwards(word))).reverse();
    assert.equal(await drawn(typed.join(' ')), fromLeft.join(''));
  }
});
