import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linksInPdf, readPdf } from '../support/pdf.js';
import { assertRefused, startServer } from '../support/server.js';

const A4_WIDTH = 595;
const PRINTERS_MARGIN = 18;

const server = await startServer({ settings: { PUBLIC_URL: 'https://chaabi.example' } });
const owner = await server.signIn({ name: 'Meenakshi Sundaram' });

async function posterOf(fields, query = '') {
  const id = await server.addListing(owner, fields);
  const bytes = await owner.get(`/listings/${id}/poster${query}`);
  const pages = await readPdf(bytes);
  assert.equal(pages.length, 1);
  return { id, bytes, ...pages[0] };
}

test('a poster says what is to let, leads to the listing, and gives away nothing private', async () => {
  const { id, bytes, text } = await posterOf({
    price: 25_000,
    rooms: 2,
    society: 'Sample Greens',
    floor: 7,
    address: '14 Palm Grove',
    title: 'Sunny corner home',
  });
  assert.match(text, /^TO LET 2 BHK apartment ₹25,000 \/ month .*Sample Greens.*Sunny corner home/);
  assert.doesNotMatch(text, /Palm Grove|Meenakshi|floor|\+91/i);
  assert.deepEqual(await linksInPdf(bytes), [`https://chaabi.example/p/${id}`]);
});

test('a phone number is printed only when the owner asks for it', async () => {
  const title = 'Call 98450 12345 today';
  const plain = await posterOf({ purpose: 'sale', price: 9_000_000, title }, '?withPhone=false');
  assert.match(plain.text, /^FOR SALE/);
  assert.doesNotMatch(plain.text, /98450|hidden|\+91/);

  const { id, text } = await posterOf({}, '?withPhone=true');
  assert.ok(text.replaceAll(' ', '').includes(owner.user.phoneE164), text);
  await assertRefused(owner.request('GET', `/listings/${id}/poster?withPhone=no`), 400);
});

test('the longest words in any script stay text, and on the sheet', async () => {
  const titles = ['W', 'मेट्रो के पास ', 'மெட்ரோ அருகில் ', 'میٹرو کے قریب ', '<b>) Tj /JS (x</b> '];
  for (const words of titles) {
    const title = words.repeat(120).slice(0, 120).trim();
    const society = 'ಶ್ರೀ ಸಿದ್ಧಿವಿನಾಯಕ '.repeat(4).trim();
    const { text, right, bottom } = await posterOf({ title, society }, '?withPhone=true');
    assert.ok(right < A4_WIDTH - PRINTERS_MARGIN && bottom > PRINTERS_MARGIN, words);
    assert.doesNotMatch(text, /\ufffd/);
    if (words.startsWith('<')) assert.ok(text.includes(words));
  }
  assert.match((await posterOf({ title: 'Lovely 🏡👨‍👩‍👧 home ❤️' })).text, /Lovely home Scan/);
});

test('there is no poster of an edit that staff have not seen, or of a closed listing', async () => {
  const [edited, closed] = [await server.addListing(owner), await server.addListing(owner)];
  await owner.patch(`/listings/${edited}`, { price: 1234 });
  await owner.post(`/listings/${closed}/close`);
  for (const id of [edited, closed]) {
    await assertRefused(owner.request('GET', `/listings/${id}/poster`), 409, { code: 'not_live' });
  }
});
