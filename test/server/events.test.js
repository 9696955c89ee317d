import assert from 'node:assert/strict';
import { test } from 'node:test';
import { announce, checkReactions } from '../../server/plumbing/events.js';

test('a reaction to a misspelt event stops the start', () => {
  assert.throws(() => checkReactions([{}, { on: { listingAproved() {} } }]), /listingAproved/);
});

test('an unknown or incomplete event is refused before anything reacts', async () => {
  const services = { features: [{ on: { listingEdited: () => assert.fail('It reacted') } }] };
  await assert.rejects(announce(services, 'listingEditted', {}), /no event named/);
  await assert.rejects(announce(services, 'listingEdited', { listing: {} }), /lacks its before/);
});
