import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone } from '#domain/accounts/accounts.js';
import { formatInstant } from '#domain/basics/time.js';
import { KIND_REFUSAL, VISIT_INVITATION } from '#domain/enquiries/choosing.js';
import { startBrowser } from '../support/browser.js';
import { dayAfter } from '../support/enquiries.js';

const { server, open } = await startBrowser();

const MOST_TAPS = 25;
const TERMS = { welcomes: ['families'], amenities: ['pet_friendly'] };

/** The page itself counts, so no tap can go by uncounted. */
function tapCounter() {
  const counter = { taps: 0 };
  async function prepare(page) {
    await page.exposeFunction('countTap', () => void (counter.taps += 1));
    // Playwright's trial of a tap gets as far as the window, and no further.
    await page.addInitScript(() =>
      document.addEventListener('pointerdown', () => globalThis.countTap(), true),
    );
  }
  return { counter, prepare };
}

test(`an owner takes 30 enquiries to three visits and one tenant in ${MOST_TAPS} taps`, async (t) => {
  const owner = await server.signIn();
  const listingId = await server.addListing(owner, TERMS);
  const moveIn = await dayAfter(server, 20);
  const askers = await Promise.all(
    Array.from({ length: 30 }, async (_, turn) => {
      const household = ['families', 'students', 'bachelors', 'students', null][turn % 5];
      const seeker = await server.signIn({ name: `Seeker ${turn + 1}` });
      const introduction = household && { household, work: 'Teacher', hasPets: turn < 9, moveIn };
      const { id } = await seeker.post(`/listings/${listingId}/enquiries`, { introduction });
      return { household, seeker, thread: () => seeker.get(`/enquiries/${id}`) };
    }),
  );
  const families = askers.filter(({ household }) => household === 'families');
  const { counter, prepare } = tapCounter();
  const person = await open(owner, '', { prepare });

  await person.press('Profile');
  await person.press('My listings');
  await person.press('30 enquiries');
  await person.press('Differ (18)');
  await person.sees('Not a household that your listing welcomes.');
  await person.press('Select all');
  await person.sees('18 selected');
  await person.press('Decline');
  await person.look('choosing-decline');
  await person.press('Decline 18 people');
  await person.sees('Nobody differs');

  await person.press('Fit (6)');
  await person.press('Select all');
  await person.look('choosing-selected');
  await person.press('Invite to visit');
  await person.press('Save hours');
  await person.press('Send to 6 people');
  await person.sees('Sent to 6 people');

  const { slots } = await families[0].seeker.get(`/listings/${listingId}/visit-slots`);
  for (const [turn, { seeker, thread }] of families.slice(0, 3).entries()) {
    assert.equal((await thread()).messages.at(-1).text, VISIT_INVITATION);
    await seeker.post(`/listings/${listingId}/visits`, { startsAt: slots[turn] });
  }
  await person.press('Visits (3)');
  await person.sees(`Visit on ${formatInstant(slots[1])}`);
  await person.sees('Visit booked');
  const tenant = families[1];
  await person.press(`Select ${tenant.seeker.user.name}`);
  await person.look('choosing-visits');
  assert.equal((await owner.get('/visits')).items.length, 3);
  await person.press('More for those selected');
  await person.press('Mark rented to this person');
  await person.press('Yes, it is rented');
  await person.page.waitForURL(/deal/);

  assert.equal((await owner.get(`/listings/${listingId}`)).closedReason, 'rented');
  const declined = await askers[1].thread();
  assert.deepEqual([declined.status, declined.messages.at(-1).text], ['closed', KIND_REFUSAL]);
  t.diagnostic(`${counter.taps} taps`);
  assert.ok(counter.taps > 0 && counter.taps <= MOST_TAPS, `It took ${counter.taps} taps`);
});

test('an introduction written after contact reaches the owner, who answers beside the list', async () => {
  const owner = await server.signIn();
  const [seeker, leaver] = [
    await server.signIn({ name: 'Test Seeker' }),
    await server.signIn({ name: 'Test Leaver' }),
  ];
  const listingId = await server.addListing(owner, TERMS);
  const left = await leaver.post(`/listings/${listingId}/enquiries`);

  const asker = await open(seeker, `listings/${listingId}`);
  await asker.press('Contact owner');
  await asker.press('Introduce yourself');
  await asker.press('Family');
  await asker.press('I have pets');
  await asker.fill('Work', 'Nurse, call 91234 56789');
  await asker.press('Include my number');
  await asker.press('Send introduction');
  await asker.sees(/^Leave phone numbers out/);
  await asker.look('introduction-form');
  await asker.fill('Work', 'Nurse');
  await asker.press('Send introduction');
  await asker.sees('It includes your number.');
  await asker.look('introduction-sent');
  await asker.press('Send a message');

  const viewport = { width: 1440, height: 900 };
  const landlord = await open(owner, `listings/${listingId}/enquiries`, { viewport });
  await landlord.press('Star Test Seeker');
  await landlord.sees('Starred (1)');
  await landlord.press('Select all');
  await landlord.press('Test Seeker');
  await landlord.sees(formatPhone(seeker.user.phoneE164));
  await landlord.look('choosing-beside-thread');

  await landlord.press('Reply');
  // Until the sheet is there, the only message box is the thread's.
  await landlord.control('Send to 2 people').waitFor();
  await landlord.fill('Message', 'The lift is new.');
  await landlord.press('Keep my words as a quick reply');
  await landlord.control('Remove: The lift is new.').waitFor();
  await landlord.look('choosing-reply');
  await leaver.post(`/enquiries/${left.id}/close`);
  await landlord.press('Send to 2 people');
  await landlord.sees('We left out 1 person.');
  await landlord.look('choosing-left-out');
  await landlord.press('Done');
  await asker.sees('The lift is new.');
  await asker.look('introduction-in-thread');

  await landlord.press('Quick replies');
  await landlord.press('Yes, it is still available.');
  await landlord.press('Send message');
  await asker.sees('Yes, it is still available.');
  await asker.press('More actions');
  await asker.press('Withdraw introduction');
  await landlord.seesNo(formatPhone(seeker.user.phoneE164));
});
