import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '#domain/basics/time.js';
import { agreementDocument } from '../../server/features/agreements/draft/document.js';
import { renderPdf } from '../../server/plumbing/pdf/render.js';
import { PAGE } from '../../server/plumbing/pdf/theme.js';
import { AGREEMENT_DETAILS } from '../support/agreements.js';
import { readPdf, textOfPdf } from '../support/pdf.js';

const paragraph = (text) => ({ type: 'paragraph', text });
const render = (...blocks) => renderPdf({ title: 'Test', blocks });
const draft = (details) =>
  renderPdf(
    agreementDocument({
      id: '3fa85f64',
      ...AGREEMENT_DETAILS,
      startDate: '2027-02-01',
      ...details,
    }),
  );

async function assertDraftSays(details, phrases) {
  const text = await textOfPdf(await draft(details));
  for (const phrase of phrases) assert.ok(text.includes(phrase), `"${phrase}" is not in: ${text}`);
  assert.doesNotMatch(text, /undefined|false|object|\ufffd/);
  return text;
}

test('one thread draws documents, ends when idle and starts again on demand', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const threads = [];
  process.on('worker', (thread) => threads.push(thread));
  await Promise.all([render(paragraph('One')), render(paragraph('Two'))]);
  assert.equal(threads.length, 1);

  const terminate = t.mock.method(threads[0], 'terminate');
  t.mock.timers.tick(MINUTE);
  assert.equal(terminate.mock.callCount(), 1);
  assert.match(await textOfPdf(await render(paragraph('Three'))), /Three/);
});

test('a document that cannot be drawn fails alone', async () => {
  const [bad, good] = await Promise.allSettled([
    render({ type: 'none' }),
    render(paragraph('Fine')),
  ]);
  assert.equal(bad.reason.code, 'pdf_failed');
  assert.match(await textOfPdf(good.value), /Fine/);
});

test('a name in each script is set in its own font', async () => {
  const names = {
    Arabic: 'عائشہ خان',
    Bengali: 'কৌশিক',
    Devanagari: 'अमित शर्मा',
    Gujarati: 'કૃષ્ણ પટેલ',
    Gurmukhi: 'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ',
    Kannada: 'ಅನಿತಾ ರಾವ್',
    Malayalam: 'കൃഷ്ണന്\u200d',
    Oriya: 'ମହାପାତ୍ର',
    Tamil: 'முருகன்',
    Telugu: 'శ్రీనివాస్',
  };
  const bytes = await render(...Object.values(names).map(paragraph));
  for (const script of Object.keys(names)) assert.ok(bytes.includes(`+NotoSans${script}`), script);
  assert.doesNotMatch(await textOfPdf(bytes), /\ufffd/);
});

test('text stays text, and a character that no font has is marked', async () => {
  const bytes = await render(paragraph(['<b>2 BHK</b> (100%_off) \\ ', { bold: '₹500' }, ', 李']));
  assert.ok((await textOfPdf(bytes)).includes('<b>2 BHK</b> (100%_off) \\ ₹500, \ufffd'));
});

test('any text at all can be drawn', async () => {
  const indic = fc.integer({ min: 0x900, max: 0xd7f }).map((code) => String.fromCodePoint(code));
  const text = fc.oneof(...['binary', 'grapheme', indic].map((unit) => fc.string({ unit })));
  const samples = fc.sample(text, { seed: 9, numRuns: 300 });
  assert.match(
    await textOfPdf(await render(...samples.map(paragraph), paragraph('The end'))),
    /The end/,
  );
});

test('page breaks make no blank pages, and rows with no value are left out', async () => {
  const pageBreak = { type: 'pageBreak' };
  const rows = { type: 'rows', rows: Object.entries({ Paid: '₹500', PAN: null }) };
  const pages = await readPdf(await render(pageBreak, rows, pageBreak, pageBreak, rows, pageBreak));
  assert.deepEqual(
    pages.map(({ text }) => text),
    [1, 2].map((number) => `Chaabi Test Paid ₹500 Page ${number} of 2`),
  );
});

test('a home is let with every agreed figure, in words too', async () => {
  const text = await assertDraftSays({}, [
    'Rental agreement',
    "The Tenant K. Priya D'Souza",
    '11 months, from 1 Feb 2027 to 31 Dec 2027',
    '₹25,000 (Rupees twenty-five thousand only) a month',
    'deposit of ₹1,25,000 (Rupees one lakh twenty-five thousand only)',
    'its last day is 30 Apr 2027',
    'written notice of 1 month. A notice cannot take effect before',
    'only as a home',
    'Witness 2',
  ]);
  assert.doesNotMatch(text, /licen[cs]|business/i);
});

test('a shop gets the commercial clauses', () =>
  assertDraftSays({ use: 'commercial' }, [
    'Commercial lease agreement',
    'lawful business',
    'signboard',
  ]));

test('Mumbai and Pune get leave and licence, with no landlord or tenant', async () => {
  for (const cityId of ['mumbai', 'pune']) {
    const text = await assertDraftSays({ cityId }, [
      'Leave and licence agreement',
      'licence fee of ₹25,000',
      'creates no tenancy',
    ]);
    assert.doesNotMatch(text, /Landlord|Tenant/);
  }
});

test('nothing and the whole term are put in words', async () => {
  await assertDraftSays({ deposit: 0, lockInMonths: 0, noticeMonths: 0 }, [
    'No security deposit',
    'no lock-in period',
    'notice, with no minimum period.',
  ]);
  await assertDraftSays({ lockInMonths: 11 }, ['covers the whole term', 'at least 1 month before']);
});

test('the longest details stay within the margins, and signatures share a page with a clause', async () => {
  const name = 'W'.repeat(100);
  const pages = await readPdf(
    await draft({
      landlordName: name,
      tenantName: name,
      address: name.repeat(3),
      use: 'commercial',
    }),
  );
  for (const { right, bottom } of pages) {
    assert.ok(
      right <= PAGE.width - PAGE.margin + 1 && bottom >= PAGE.margin / 2,
      `${right}, ${bottom}`,
    );
  }
  assert.match(pages.at(-1).text, /Indian law governs it.*Signatures.*Witness 2/);
});
