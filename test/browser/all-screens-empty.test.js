// Every screen that can be empty, on a new installation.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { VIEWS } from './all-screens/views.js';
import { walkerOf } from './all-screens/walk.js';

const { server, open } = await startBrowser();
const member = await server.signIn();
const walk = walkerOf(open, {
  people: { seeker: member, owner: member, staff: await server.staff() },
});

test('a screen with nothing to show says so', () =>
  walk(
    VIEWS.filter(({ empty }) => empty),
    {
      async check(person, view) {
        await person.arrive();
        await person.sees(view.empty);
        await person.skeleton.waitFor({ state: 'detached' });
        assert.equal(await person.text('Retry').count(), 0);
        await person.look('empty');
      },
    },
  ));
