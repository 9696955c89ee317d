// Every screen of the route table, in each state that the server and the network can put it in.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { doubleText, spoiltWords } from '../support/large-text.js';
import { WINDOWS } from '../support/screen-checks.js';
import { PATHS } from './all-screens/route-table.js';
import { addSamples } from './all-screens/samples.js';
import { VIEWS } from './all-screens/views.js';
import { walkerOf } from './all-screens/walk.js';

const { server, open } = await startBrowser();
const walk = walkerOf(open, await addSamples(server));

const FAILED = / did not load/;
const OFFLINE = /load (by itself )?when you are back online/;

/** Anything but the app's own files, photos, and what it needs to start signed in and online. */
const isRead = ({ pathname }) => !/^\/(app\/|photos\/|me$|health$)/.test(pathname);
const failReads = (page) => page.route(isRead, (route) => route.fulfill({ status: 500 }));

/** Keeps every read waiting, until the function that this gives is called. */
async function holdReads(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(isRead, (route) => released.then(() => route.continue()));
  return release;
}

/** A tab refreshes just after it opens. The page's own timers keep their order on a busy machine. */
const outwaitRefresh = (page) =>
  page.evaluate(async () => {
    await new Promise((resolve) => setTimeout(resolve, 250));
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  });

async function showsWholeWords(person, view, state) {
  await person.arrive();
  await person.sees(view.filled);
  await person.skeleton.waitFor({ state: 'detached' });
  await person.look(state);
  assert.deepEqual(await spoiltWords(person.page), []);
}

async function hasTitleThatNamesNobody({ page }) {
  await page.waitForFunction(() => document.title.endsWith(' · Chaabi'));
  assert.doesNotMatch(await page.title(), /Sample|Staff (One|Two)|@|\d{5}|undefined/);
}

test('every route has a view', () => {
  assert.deepEqual(new Set(VIEWS.map(({ route }) => route)), new Set(Object.keys(PATHS)));
});

test('filled, every screen fits a small phone and has a title', () =>
  walk(VIEWS, {
    prepare: (page) => page.setViewportSize(WINDOWS[320]),
    async check(person, view) {
      await showsWholeWords(person, view, 'filled');
      await hasTitleThatNamesNobody(person);
    },
  }));

test('with text at 200%, every screen still fits a small phone', () =>
  walk(VIEWS, {
    prepare: (page) => Promise.all([page.setViewportSize(WINDOWS[320]), doubleText(page)]),
    check: (person, view) => showsWholeWords(person, view, 'large-text'),
  }));

test('a screen whose read fails says so, and one Retry shows it loading and then filled', () =>
  walk(
    VIEWS.filter(({ needsNoServer }) => !needsNoServer),
    {
      prepare: failReads,
      async check(person, view) {
        await failReads(person.page);
        await person.arrive();
        await outwaitRefresh(person.page);
        await person.text(FAILED).first().scrollIntoViewIfNeeded();
        await person.skeleton.waitFor({ state: 'detached' });
        await person.look('failed');

        const release = await holdReads(person.page);
        await person.tap(person.text('Retry').last());
        await person.skeleton.waitFor();
        await person.look('loading');

        release();
        await person.sees(view.filled);
        await person.skeleton.waitFor({ state: 'detached' });
        assert.equal(await person.text(FAILED).count(), 0);
      },
    },
  ));

test('offline with nothing stored, a screen says so or needs no server', () =>
  walk(VIEWS, {
    prepare: failReads,
    async check(person, view) {
      await person.goOffline();
      await person.page.unrouteAll();
      await person.arrive();
      await person.sees("You're offline");
      await person
        .text(view.needsNoServer ? view.filled : OFFLINE)
        .first()
        .scrollIntoViewIfNeeded();
      await person.skeleton.waitFor({ state: 'detached' });
      await person.look('offline');
    },
  }));
