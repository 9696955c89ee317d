import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { formatInstant, fromIst } from '#domain/basics/time.js';
import { startBrowser } from '../support/browser.js';
import { agree, dayAfter, startThread, usualTerms } from '../support/enquiries.js';

const { server, open } = await startBrowser();

test('a confirmed visit is on Home, goes into the calendar, and is cancelled only on purpose', async () => {
  const thread = await startThread(server, { listing: { title: 'Bright flat; lift, park' } });
  const { seeker, path } = thread;
  await agree(thread, 'visit', { startsAt: fromIst(await dayAfter(server, 1), '17:30') });
  const person = await open(seeker, '');
  await person.sees('Tomorrow, 17:30 IST');
  await person.look('home-visit');
  const [download] = await Promise.all([
    person.page.waitForEvent('download'),
    person.press('Add to calendar'),
  ]);
  const file = await readFile(await download.path(), 'utf8');
  assert.match(file, /^SUMMARY:Visit with Test Owner: Bright flat\\; lift\\, park$/m);
  assert.match(file, /^DTSTART:\d{8}T120000Z$/m);

  await person.press(/^Visit with Test Owner/);
  await person.press('Visit confirmed');
  const cancel = person.page.getByRole('dialog').getByRole('button', { name: 'Cancel visit' });
  await person.tap(cancel);
  await person.sees('Cancel this visit?');
  await person.look('enquiries-visit-cancel');
  await person.press('Keep visit');
  await person.seesNo('Cancel this visit?');
  assert.equal((await seeker.get(path)).visit.status, 'confirmed');
  await person.tap(cancel);
  await person.press('Yes, cancel it');
  await person.sees('Visit cancelled');
  await person.visit('');
  await person.sees('Post Property');
  await person.seesNo('Visit with Test Owner');
});

test('another time starts from the visit’s own, which stands when the change is withdrawn', async () => {
  const thread = await startThread(server);
  const { seeker, id, path } = thread;
  const day = await dayAfter(server, 8);
  const { startsAt } = await agree(thread, 'visit', { startsAt: fromIst(day, '16:00') });
  const person = await open(seeker, `enquiries/${id}`);
  await person.press('Move visit');
  assert.equal(await person.field('Time').inputValue(), '16:00');
  await person.select('Time', '18:00 IST');
  await person.press('Propose this time');
  await person.sees('New time pending');
  await person.sees('Still confirmed');
  await person.look('enquiries-visit-change');
  assert.equal((await seeker.get(path)).visit.startsAt, fromIst(day, '18:00').toISOString());

  await person.press('Withdraw new time');
  await person.press('Yes, withdraw it');
  await person.sees('New visit time withdrawn');
  await person.press('Visit confirmed');
  await person.page.getByRole('dialog').getByText(formatInstant(startsAt)).waitFor();
});

test('a new time that outlives the cancelled visit is spelt out above its buttons', async () => {
  const thread = await startThread(server);
  const { owner, seeker, id, path } = thread;
  const visit = await agree(thread, 'visit', (await usualTerms(server)).visit);
  const startsAt = fromIst(await dayAfter(server, 8), '16:00');
  await seeker.post(`${path}/visits`, { startsAt });
  await seeker.post(`/visits/${visit.id}/cancel`);
  const person = await open(owner, `enquiries/${id}`);
  await person.sees(new RegExp(`Still proposed.*${formatInstant(startsAt)}.*Confirm visit`));
  await person.look('enquiries-visit-still-proposed');
});

test('accepted terms lead to the token and the agreement, during a change and once the home is let', async () => {
  const thread = await startThread(server);
  const { owner, seeker, listingId, id, path } = thread;
  const { offer } = await usualTerms(server);
  await agree(thread, 'offer', offer);
  await owner.post(`${path}/offers`, { ...offer, price: 75_000 });
  const tenant = await open(seeker, `enquiries/${id}`);
  await tenant.sees('Still accepted');
  await tenant.sees(/more than twice the listed/);
  await tenant.look('enquiries-offer-change');
  await owner.post(`/listings/${listingId}/close`);
  const landlord = await open(owner, 'enquiries');

  for (const page of [`enquiries/${id}`, `listings/${listingId}`]) {
    await tenant.visit(page);
    await tenant.sees(/No longer available/i);
    await tenant.press(/^Pay token/);
    await tenant.page.waitForURL(/\/pay\?.*price=28000.*amount=80000/);
    for (const person of [tenant, landlord]) {
      await person.visit(page);
      await person.sees(/₹28,000 a month/);
      await person.press(/^Request agreement/);
      const fields = [/^Landlord/, /^Tenant/, 'Monthly rent', 'Start date'];
      assert.deepEqual(await Promise.all(fields.map((label) => person.field(label).inputValue())), [
        'Test Owner',
        'Test Seeker',
        '28,000',
        offer.startDate,
      ]);
    }
  }
});

test('accepting an offer asks first, and never accepts its replacement', async () => {
  const { owner, seeker, id, path } = await startThread(server);
  const { offer } = await usualTerms(server);
  await seeker.post(`${path}/offers`, offer);
  const person = await open(owner, `enquiries/${id}`);
  await person.press('Accept offer');
  await person.sees('Accept this offer?');
  await person.look('enquiries-offer-accept');
  await seeker.post(`${path}/offers`, { ...offer, price: offer.price - 5000 });
  await person.press('Yes, accept it');
  await person.sees('This offer has been replaced by a newer one');
  assert.equal((await owner.get(path)).agreedOffer, null);

  await person.press('Accept offer');
  await person.press('Yes, accept it');
  await person.sees('Request agreement');
  assert.equal((await owner.get(path)).agreedOffer.price, offer.price - 5000);
});

test('an offer refuses a token above its price, and asks about one that looks like a slip', async () => {
  const { seeker, id } = await startThread(server, {
    listing: { purpose: 'sale', price: 90_00_000 },
  });
  const person = await open(seeker, `enquiries/${id}`);
  await person.press('Make an offer');
  await person.fill('Price', '85L');
  await person.fill('Token amount', '2 Cr');
  await person.fill('Complete by', await dayAfter(server, 30));
  await person.press('Send offer');
  await person.sees('A token must be less than the price');
  await person.fill('Token amount', '20L');
  await person.press('Send offer');
  await person.sees(/more than a fifth/);
  await person.look('enquiries-offer-doubt');
  await person.press('Yes, send it');
  await person.sees('Offer pending');
});
