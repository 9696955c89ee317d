import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pdfSaying } from '../support/agreements.js';
import { startBrowser } from '../support/browser.js';
import { noise, postListing } from '../support/listings.js';

const { server, open } = await startBrowser();
const staff = await server.staff();

async function choose(person, button, file) {
  const choosing = person.page.waitForEvent('filechooser');
  await person.press(button);
  await (await choosing).setFiles(file);
}

const pdfFile = (buffer) => ({ name: 'bill.pdf', mimeType: 'application/pdf', buffer });

test('an owner adds a paper, staff accept it, and Verified says so', async () => {
  const owner = await server.signIn({ name: 'Owner 7' });
  const id = await server.addListing(owner);
  const sender = await open(owner, `my-listings/${id}/papers`);
  await choose(sender, 'Choose a PDF', pdfFile(pdfSaying('Bill').subarray(0, 200)));
  await sender.sees(/^This PDF is incomplete/);
  await sender.look('papers-add');
  await sender.press('Power bill');
  const buffer = await noise(6, 8).resize(900, 1200).jpeg().toBuffer();
  await choose(sender, 'Choose a photo', { name: 'bill.jpg', mimeType: 'image/jpeg', buffer });
  await sender.sees('With our staff');

  const checker = await open(staff, 'staff?queue=papers');
  await checker.press(/^Power bill/);
  await checker.page.getByRole('img', { name: 'Power bill' }).waitFor();
  await checker.look('papers-check');
  await checker.press('Accept');
  await checker.sees('No papers to check');

  await sender.visit(`listings/${id}`);
  await sender.sees('Owner’s papers seen');
  await sender.look('papers-seen');
  await sender.press(/^Verified \d/);
  await sender.sees('We have not visited the property.');
  await sender.look('papers-verified');
});

test('staff find a person and suggest a locality, which the owner accepts in one tap', async () => {
  const owner = await server.signIn();
  const { id, title } = await postListing(owner);
  const person = await open(staff, 'staff');
  await person.press('Look up');
  await person.fill('Mobile number', `0${owner.user.phoneE164.slice(3)}`);
  await person.page.keyboard.press('Enter');
  await person.sees('No reports by them');
  assert.match(person.page.url(), /staff\/look-up$/);
  await person.look('look-up');
  await person.press(new RegExp(`^${title}`));
  await person.press('Suggest a locality or pin');
  await person.fill('Locality', 'hoodi');
  await person.press('Send to the owner');
  await person.sees('Suggestion sent. Change it');
  await person.look('suggestion-sent');

  const answerer = await open(owner, `listings/${id}`);
  await answerer.sees(/^Hoodi, in place of/);
  await answerer.look('suggestion-offered');
  await answerer.press('Accept');
  await answerer.sees('Place updated');
  assert.equal((await owner.get(`/listings/${id}`)).locality, 'Hoodi');
});
