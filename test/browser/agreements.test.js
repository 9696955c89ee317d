import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { lastDayOfTerm } from '#domain/basics/months.js';
import { HOUR, formatDate } from '#domain/basics/time.js';
import {
  AGREEMENT_DETAILS,
  choosePdf,
  pdfSaying,
  requestAgreement,
  uploadAgreement,
} from '../support/agreements.js';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();
const staff = await server.staff();

/** Scrolls to a page of the open PDF, checks that it has ink on it, and gives its canvas. */
async function drawnPage({ page }, number) {
  const sheet = page.frameLocator('iframe:visible').getByLabel(`Page ${number} of`);
  await sheet.scrollIntoViewIfNeeded();
  const canvas = sheet.locator('canvas');
  const inkShare = await canvas.evaluate((element) => {
    const { data } = element.getContext('2d').getImageData(0, 0, element.width, element.height);
    return data.filter((level) => level < 160).length / data.length;
  });
  assert.ok(inkShare > 0.001 && inkShare < 0.2, `${inkShare} of page ${number} is ink`);
  return canvas;
}

async function upload(person, name, buffer) {
  await choosePdf(person, name, buffer);
  await person.press('Deliver PDF');
}

test('acceptance 9: staff upload a PDF, and the requester sees it delivered and views it', async () => {
  const member = await server.signIn();
  const person = await open(member, 'agreements');
  await person.sees('No agreements yet');
  await person.look('agreements-list-empty');
  await person.press('Request agreement');
  await person.fill('Landlord’s full name', 'ಅನಿತಾ ರಾವ್');
  await person.fill('Tenant’s full name', "K. Priya D'Souza");
  await person.fill('Address', 'Flat 402, Lake View Apartments, Whitefield 560066');
  await person.look('agreements-form');
  await person.fill('Monthly rent', '25k');
  await person.fill('Deposit', '1.25 lakh');
  const { startDate } = AGREEMENT_DETAILS;
  await person.fill('Start date', startDate);
  await person.fill('Lock-in (months)', '12');
  await person.press('Submit request');
  await person.sees('The lock-in cannot be longer than the term');
  await person.sees(`Ends on ${formatDate(lastDayOfTerm(startDate, 11))}`);
  await person.look('agreements-form-error');
  await person.fill('Lock-in (months)', '3');
  await person.press('Submit request');
  await person.sees(/^Due by .* IST$/);
  await person.sees(formatDate(startDate));
  await person.look('agreements-submitted');

  const [{ id }] = (await member.get('/agreements')).items;
  const desk = await open(staff, `agreements/${id}`);
  await upload(desk, 'letter.pdf', Buffer.from('Not a PDF at all'));
  await desk.sees('Choose a PDF file');
  await upload(desk, 'agreement.pdf', pdfSaying('Uploaded agreement'));
  await desk.sees('Agreement delivered');

  await person.sees('Delivered');
  await person.sees('Next: stamp, sign and register');
  await person.look('agreements-delivered');
  const loaded = await person.page.evaluate(() => JSON.stringify(performance.getEntries()));
  assert.doesNotMatch(loaded, /pdf-viewer/);
  await person.press('View agreement');
  assert.equal(await (await drawnPage(person, 1)).textContent(), 'Uploaded agreement');

  const downloading = person.page.waitForEvent('download');
  await person.press('Share PDF');
  assert.deepEqual(readFileSync(await (await downloading).path()), pdfSaying('Uploaded agreement'));
});

test('staff complete an overdue request, deliver its draft and go on to the next', async () => {
  const member = await server.signIn();
  const { id } = await requestAgreement(member, {
    landlordName: 'अमित शर्मा',
    cityId: null,
    use: null,
  });
  await server.moveClockBy(25 * HOUR);
  await requestAgreement(member, { address: 'Second request' });

  const desk = await open(staff, `agreements/${id}`);
  await desk.sees('Overdue');
  await desk.press('Choose city and use');
  await desk.select('City', 'Pune');
  await desk.press('Residential');
  await desk.look('agreements-correction');
  await desk.press('Save details');
  await desk.sees('Leave and licence agreement');
  await desk.look('agreements-review');
  await desk.press('Take up and read draft');
  assert.match(await (await drawnPage(desk, 1)).textContent(), /The Licensor/);
  await desk.look('agreements-review-draft');
  await desk.press('Deliver this draft');
  await desk.press('Yes, deliver it');

  await desk.sees('Second request');
  await desk.press('Cancel request');
  await desk.press('This was requested twice');
  await desk.press('Yes, cancel it');
  await desk.sees('Request cancelled');

  await desk.visit(`agreements/${id}`);
  await desk.press('Correct');
  await desk.fill('Monthly rent', '27,500');
  await desk.fill('Deposit', '2 months');
  await desk.press('Save details');
  await desk.sees('₹55,000');
  await desk.sees('The delivered PDF has the old details');
  await desk.text('Who did what').scrollIntoViewIfNeeded();
  await desk.look('agreements-review-history');
  await desk.press('Read draft');
  await desk.press('Replace with this draft');
  await desk.press('Yes, replace it');
  await desk.sees('PDF replaced');

  const person = await open(member, 'agreements');
  await person.sees('Cancelled');
  await person.look('agreements-list');
  await person.press(/Second request/);
  await person.sees('This was requested twice');
  await person.look('agreements-cancelled');
  await person.press('Back');
  await person.press(/Flat 402/);
  await person.press('View agreement');
  const canvas = await drawnPage(person, 1);
  assert.match(await canvas.textContent(), /₹27,500/);
  const fitted = await canvas.getAttribute('width');
  await person.press('Zoom in');
  await canvas.locator(`xpath=self::*[@width > ${fitted}]`).waitFor();
  await person.look('agreements-document-zoomed');
  assert.match(await (await drawnPage(person, 3)).textContent(), /Witness 2/);
});

test('the viewer explains a damaged or missing PDF, waits out being offline, and stays on our server', async () => {
  const member = await server.signIn();
  const request = await requestAgreement(member);
  const person = await open(member, `document?url=/agreements/${request.id}/pdf`);
  await person.sees('We could not find that document');
  await person.visit(`document?url=${encodeURIComponent(`${server.url}/me`)}`);
  await person.sees('We could not find that file');

  await uploadAgreement(staff, request);
  const damage = async (route) =>
    route.fulfill({ response: await route.fetch(), body: '%PDF-1.4 damaged %%EOF' });
  await person.page.route(`${server.url}/agreements/*/pdf*`, damage);
  await person.visit(`agreements/${request.id}`);
  await person.press('View agreement');
  await person.sees('This PDF cannot be shown here');
  await person.look('agreements-document-damaged');

  await person.page.unrouteAll();
  await person.goOffline();
  await person.press('Retry');
  await person.sees('No connection');
  await person.goOnline();
  await drawnPage(person, 1);
});

test('the desk flags an overdue request, and finds a delivered one by its reference', async () => {
  const member = await server.signIn();
  const { id } = await uploadAgreement(
    staff,
    await requestAgreement(member, { landlordName: 'Owner 12' }),
  );
  await requestAgreement(member, { cityId: null, use: null });
  await server.moveClockBy(25 * HOUR);
  await requestAgreement(staff);

  const desk = await open(staff, 'staff?queue=agreements');
  await desk.sees('Overdue');
  await desk.sees(/^This is yours/);
  await desk.look('agreements-queue');
  await desk.press('Delivered');
  await desk.fill('Reference', id.slice(0, 8));
  await desk.seesNo(/ಅನಿತಾ ರಾವ್ and/);
  await desk.sees(/Owner 12 and/);
  await desk.look('agreements-queue-delivered');
  await desk.press(/Owner 12 and/);
  await desk.sees('View the delivered PDF');
});
