import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { LEFT_ON_PHONE, storedReleases } from '../support/releases.js';

const { server, open } = await startBrowser();

for (const release of storedReleases()) {
  test(`what the ${release.version} app stored on a phone still opens, with no network`, async () => {
    const { thread, storage } = release.read('phone.json');
    // A page of the app's origin on which the app itself is not running.
    const person = await open(server.nobody, 'favicon.ico');
    await person.page.evaluate((items) => void Object.assign(localStorage, items), storage);
    await person.goOffline();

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
