import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REJECT_REASONS } from '#domain/listings/reject-reasons.js';
import { CLAIM } from '#domain/staff/desk.js';
import { requestAgreement } from '../support/agreements.js';
import { startBrowser } from '../support/browser.js';
import { approve, postListing, uploadPhotos } from '../support/listings.js';

const { server, open } = await startBrowser();
const [staff, colleague] = [await server.staff(), await server.staff(1)];

const laptop = (width, height) => ({
  viewport: { width, height },
  isMobile: false,
  hasTouch: false,
});

const EVERY_FACT = {
  deposit: 100_000,
  maintenance: 2500,
  bathrooms: 2,
  balconies: 1,
  floor: 3,
  totalFloors: 12,
  society: 'Palm Grove Residency',
  furnishing: 'semi',
  builtYear: 2018,
  facing: 'east',
  minMonths: 11,
  amenities: ['lift', 'parking', 'power_backup', 'security'],
  description:
    'A quiet corner flat with morning sun in both bedrooms, newly painted, with wardrobes and a ' +
    'fitted kitchen. The metro, two schools and the weekly market are all within a ten-minute walk.',
};

const LONG_DESCRIPTION = `${'The rooms are bright and airy.\n'.repeat(30)}Here it ends.`;

/** In the queue's order. Each owner has few enough that none is flagged for having many. */
async function queueUp(count, fieldsOf = () => ({})) {
  const queued = [];
  let owner;
  for (let number = 1; number <= count; number += 1) {
    if (number % 5 === 1) owner = await server.signIn();
    const fields = { title: `Flat number ${number}`, ...(await fieldsOf(number, owner)) };
    queued.push({ ...(await postListing(owner, fields)), owner });
  }
  return queued;
}

const stored = ({ id }) => staff.get(`/staff/listings/${id}`);
const statusesOf = async (all) => (await Promise.all(all.map(stored))).map(({ status }) => status);

function keyboardOf({ page }) {
  const shown = (key) =>
    page.locator(`[aria-keyshortcuts="${key}"]`).filter({ visible: true }).last();
  const noDialog = () => page.locator('[aria-modal="true"]').waitFor({ state: 'detached' });
  return {
    noDialog,
    /** A sheet is in the page for a few frames before it has risen into view. */
    sheetIsUp: () =>
      page.waitForFunction(
        () =>
          document.querySelector('[aria-modal]')?.getBoundingClientRect().top < innerHeight - 150,
      ),
    ready: (key) => shown(key).waitFor(),
    /** Presses a key once the screen shows that it works. */
    async hit(key) {
      await shown(key).waitFor();
      await page.keyboard.press(key.length === 1 ? key.toLowerCase() : key);
    },
    async reaches({ id }) {
      await page.waitForURL(new RegExp(id));
      await noDialog();
    },
  };
}

/** By the page's own timers, which keep their order on a busy machine. */
const outwaitGlance = ({ page }) =>
  page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1000)));

async function assertFitsWindow({ page, field }) {
  const hidden = await field('Flags and facts').evaluate(
    (box) => box.scrollHeight - box.clientHeight,
  );
  assert.equal(hidden, 0);
  const parts = [
    field('Map of the location'),
    ...(await page.getByRole('button', { name: /^Photo \d/ }).all()),
  ];
  const { y: foot } = await page
    .getByRole('button', { name: 'Approve', exact: true })
    .boundingBox();
  for (const part of parts) {
    const { y, height } = await part.boundingBox();
    assert.ok(y >= 0 && height >= 44 && y + height <= foot);
  }
}

test('staff clear 20 listings by keyboard alone', async () => {
  const queued = await queueUp(20, async (number, owner) => ({
    ...(number === 1 && { ...EVERY_FACT, photos: await uploadPhotos(owner, 8) }),
    ...(number === 2 && { description: LONG_DESCRIPTION }),
    ...(number === 3 && { description: 'Brokerage of one month applies' }),
  }));
  const desk = await open(staff, 'staff', laptop(1280, 720));
  const { keyboard } = desk.page;
  const { hit, ready, reaches, sheetIsUp } = keyboardOf(desk);
  await hit('J');

  for (const [position, listing] of queued.entries()) {
    await reaches(listing);
    if (position === 0) {
      await ready('A');
      await assertFitsWindow(desk);
      await desk.look('desk-review');
    }
    if (position === 1) {
      await ready('D');
      await desk.look('desk-long');
      await outwaitGlance(desk);
      assert.equal(await desk.control('Approve').getAttribute('aria-keyshortcuts'), null);
      await hit('D');
      await hit('A');
    } else if (position === 2) {
      await hit('A');
      await desk.sees('Approve it anyway?');
      await sheetIsUp();
      await keyboard.press('a');
      await desk.look('desk-flagged');
      assert.equal((await stored(listing)).status, 'pending_verification');
      await hit('Enter');
    } else if (position === 3) {
      await hit('R');
      await sheetIsUp();
      for (const key of ['1', '3', 'e']) await keyboard.press(key);
      await desk.field('Reason').and(desk.page.locator(':focus')).waitFor();
      await keyboard.press('Control+End');
      await keyboard.type(' A jar 2 km away.');
      await desk.look('desk-reasons');
      await keyboard.press('Tab');
      await keyboard.press('Enter');
    } else if (position === 4) {
      await hit('R');
      await sheetIsUp();
      await keyboard.press('4');
      await hit('Enter');
    } else {
      await hit('A');
    }
  }

  await desk.sees('No listings to verify');
  const expected = queued.map((_, position) => ([3, 4].includes(position) ? 'rejected' : 'live'));
  assert.deepEqual(await statusesOf(queued), expected);
  const [unclear, , pin, price] = REJECT_REASONS.map(({ words }) => words);
  assert.equal((await stored(queued[3])).rejectReason, `${unclear}\n${pin} A jar 2 km away.`);
  assert.equal((await stored(queued[4])).rejectReason, price);
});

test('no key approves a listing that is unseen, changed, decided or with a colleague', async () => {
  const queued = await queueUp(4);
  const [first, claimed, edited, last] = queued;
  await colleague.put(`/staff/claims/${claimed.id}`, {});
  const desk = await open(staff, `staff/listings/${first.id}`, laptop(1440, 900));
  const { page } = desk;
  const { hit, ready, reaches, noDialog, sheetIsUp } = keyboardOf(desk);
  const approvals = [];
  page.on('request', (request) => request.url().endsWith('/approve') && approvals.push(request));

  await ready('A');
  await desk.sees('With Staff Two');
  await assertFitsWindow(desk);
  await page.keyboard.press('Control+a');
  await page.evaluate(() => getSelection().removeAllRanges());
  await page.keyboard.press('p');
  await desk.sees('1 of 3');
  await page.keyboard.press('a');
  await page.keyboard.press('ArrowRight');
  await desk.sees('2 of 3');
  await page.keyboard.press('Escape');
  await noDialog();
  assert.equal(approvals.length, 0);

  // A second press lands in the very moment that the next listing is drawn, and the key stays down.
  await page.evaluate(() => {
    const facts = () => document.querySelector('[aria-label="Flags and facts"]');
    const drawn = facts();
    const watch = new MutationObserver(() => {
      if ([null, drawn].includes(facts())) return;
      watch.disconnect();
      document.body.dispatchEvent(new KeyboardEvent('keydown', { key: 'a', bubbles: true }));
    });
    watch.observe(document.body, { subtree: true, childList: true });
  });
  await page.keyboard.down('a');
  await reaches(edited);
  await ready('A');
  await page.keyboard.down('a');
  await page.keyboard.up('a');
  assert.equal(approvals.length, 1);

  await edited.owner.patch(`/listings/${edited.id}`, { price: 31_000 });
  await hit('A');
  await desk.sees('Check again: rent');
  await hit('A');
  await desk.sees('Approve it anyway?');
  await sheetIsUp();
  await page.keyboard.press('Escape');
  await noDialog();

  await hit('J');
  await reaches(last);
  await ready('A');
  await approve(colleague, last.id);
  await page.keyboard.press('a');
  await desk.sees('This listing is no longer waiting for a decision.');
  await hit('K');
  await reaches(edited);

  await desk.press(claimed.title);
  await desk.sees('Staff Two is working on this.');
  await page.keyboard.press('a');
  await desk.look('desk-claimed');
  await desk.press('Take over');
  await desk.press('Yes, take it over');
  await ready('A');
  assert.equal((await colleague.put(`/staff/claims/${claimed.id}`, {})).staffId, staff.user.id);
  assert.deepEqual(await statusesOf(queued), [
    'live',
    'pending_verification',
    'pending_verification',
    'live',
  ]);

  const releasing = page.waitForResponse(
    (response) => response.request().method() === 'DELETE' && response.url().endsWith(claimed.id),
  );
  await desk.press('Back');
  await releasing;
  assert.equal((await colleague.put(`/staff/claims/${claimed.id}`, {})).staffId, colleague.user.id);
});

test('a claim holds up every action, and one left open waits for Carry on', async () => {
  const { id } = await requestAgreement(await server.signIn());
  const holder = async () =>
    (await staff.get('/staff/claims')).items.find(({ itemId }) => itemId === id)?.staffId;
  await colleague.put(`/staff/claims/${id}`, {});
  const { page, control, press, sees, look } = await open(staff, `agreements/${id}`, {
    prepare: (page) => page.clock.install(),
  });
  const areDisabled = () =>
    Promise.all(
      ['Correct', 'Upload PDF', 'Cancel request'].map((name) => control(name).isDisabled()),
    );
  await sees('Staff Two is working on this.');
  assert.deepEqual(await areDisabled(), [true, true, true]);
  await look('agreement-claimed');
  await press('Take over');
  await press('Yes, take it over');
  await control('Take up and read draft').waitFor();
  assert.deepEqual(await areDisabled(), [false, false, false]);

  const releasing = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await page.clock.fastForward(CLAIM.renewal.forAtMost);
  await releasing;
  await sees('This has been open a long time, so it went back to the queue.');
  assert.equal(await holder(), undefined);
  assert.deepEqual(await areDisabled(), [true, true, true]);
  await look('agreement-lapsed');
  await press('Carry on');
  await control('Take up and read draft').waitFor();
  assert.equal(await holder(), staff.user.id);
});
