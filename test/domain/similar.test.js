import assert from 'node:assert/strict';
import { test } from 'node:test';
import { similarTo } from '#domain/listings/similar.js';

test('a copy keeps the description, unless it tells of the original’s own floor or room', () => {
  const copied = (type, description) =>
    similarTo({ cityId: 'pune', type, description }).fields.description;
  assert.equal(copied('apartment', 'Airy 2 BHK with a lift'), 'Airy 2 BHK with a lift');
  assert.equal(copied('apartment', 'Airy 2 BHK on the 3rd floor'), null);
  assert.equal(copied('pg', 'Girls PG, double sharing 7500'), null);
  assert.equal(copied('pg', null), null);
});
