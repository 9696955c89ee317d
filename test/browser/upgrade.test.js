import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { LEFT_ON_PHONE, storedReleases } from '../support/releases.js';

const { server, open } = await startBrowser();

/** A phone of that release, offline, on a page of the app's origin where the app is not running. */
async function phoneHolding(storage) {
  const person = await open(server.nobody, 'favicon.ico');
  await person.page.evaluate((items) => void Object.assign(localStorage, items), storage);
  await person.goOffline();
  return person;
}

/** Adds answers to what was stored, as the app would have had it opened their screens. */
function withCopies(storage, answers) {
  const slices = JSON.parse(storage['persist:chaabi']);
  const { userId } = JSON.parse(slices.session);
  const copies = Object.entries(answers).map(([key, body]) => [key, JSON.stringify(body)]);
  const listed = copies.map(([key, json]) => ({
    key,
    endpointName: key.split('(')[0],
    bytes: json.length,
    savedAt: Date.now(),
  }));
  return {
    ...storage,
    ...Object.fromEntries(copies.map(([key, json]) => [`chaabi.copy:${userId}:${key}`, json])),
    'persist:chaabi': JSON.stringify({ ...slices, offlineCopies: JSON.stringify(listed) }),
  };
}

for (const release of storedReleases()) {
  test(`what the ${release.version} app stored on a phone still opens, with no network`, async () => {
    const { thread, storage } = release.read('phone.json');
    const person = await phoneHolding(storage);

    await person.visit('');
    await person.press(/^Search again/);
    await person.sees(LEFT_ON_PHONE.shortlisted);
    await person.press('Show compact cards');
    await person.press(/^₹.*sq ft.*Verified/);
    await person.sees('Area');
    await person.visit('shortlist');
    await person.sees(LEFT_ON_PHONE.shortlisted);
    await person.visit('post');
    assert.ok(await person.control(LEFT_ON_PHONE.postingType).isChecked());
    await person.visit(thread);
    assert.equal(await person.field('Message').inputValue(), LEFT_ON_PHONE.draft);
  });
}

test('a rent book stored before it became a ledger still opens, with no network', async () => {
  const release = storedReleases().find(({ version }) => version === 'format-2');
  const answerTo = (path) =>
    release.read('answers.json').answers.find((answer) => path.test(answer.path)).body;
  const book = answerTo(/^\/tenancies\/[^/]+$/);
  const { id, address, nextDue } = book;
  const person = await phoneHolding(
    withCopies(release.read('phone.json').storage, {
      'rentAgenda(undefined)': {
        ...answerTo(/rent-agenda$/),
        nextDue: { ...nextDue, tenancyId: id, address },
      },
      'tenancies("tenant")': { pages: [{ items: [book], nextPage: null }], pageParams: [null] },
      [`tenancy("${id}")`]: book,
    }),
  );

  await person.visit('');
  await person.sees('₹20,000');
  await person.follow('tenancies');
  await person.press(/₹2,20,000 overdue$/);
  await person.field('Overdue: ₹2,20,000').waitFor();
  for (const [tab, words] of Object.entries({
    Terms: 'Monthly rent',
    Receipts: 'Co-tenants',
    Ending: 'Left to return',
    Book: 'Mar 2026',
  })) {
    await person.press(tab);
    await person.sees(words);
  }
  await person.press('Mar 2026');
  await person.sees('Left to pay');
});

test('a listing’s page opens from a copy that has only the first release’s fields', async () => {
  const fields = `id ownerId status purpose type title description price deposit maintenance areaSqft
    rooms furnishing amenities availableFrom cityId locality address lat lng photos verifiedAt`;
  const [id] = await server.addListings([{ type: 'pg', gender: 'women', sharing: 2 }]);
  const person = await open(await server.signIn(), `listings/${id}`);
  await person.sees('Double sharing');
  await person.page.waitForFunction(() => localStorage['persist:chaabi'].includes('listing('));
  await person.goOffline();
  await person.page.evaluate((kept) => {
    const key = Object.keys(localStorage).find((name) => name.includes(':listing('));
    localStorage[key] = JSON.stringify(JSON.parse(localStorage[key]), kept);
  }, fields.split(/\s+/));
  await person.page.reload();
  await person.sees('The whole cost');
  await person.sees('Location');
  await person.seesNo('Double sharing');
});
