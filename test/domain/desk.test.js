import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keyOf } from '#domain/input/keys.js';
import { REJECT_REASONS, toggleReason } from '#domain/listings/reject-reasons.js';
import { reasonSchema } from '#domain/staff/desk.js';

test('a key means the same with Caps Lock or a Hindi layout, and nothing when held or with Ctrl', () => {
  for (const key of ['a', 'A', 'ो']) assert.equal(keyOf({ key, code: 'KeyA' }), 'A');
  assert.equal(keyOf({ key: '३', code: 'Digit3' }), '3');
  assert.equal(keyOf({ key: 'q', code: 'KeyA' }), 'Q');
  assert.equal(keyOf({ key: 'Enter', code: 'NumpadEnter' }), 'Enter');
  for (const how of ['repeat', 'ctrlKey', 'metaKey', 'altKey', 'isComposing']) {
    assert.equal(keyOf({ key: 'a', code: 'KeyA', [how]: true }), undefined, how);
  }
});

test('ready-made reasons come and go around what was typed', () => {
  const [one, other] = REJECT_REASONS.map(({ words }) => words);
  const both = toggleReason(toggleReason('Sorry. ', one), other);
  assert.equal(both, `Sorry.\n${one}\n${other}`);
  assert.equal(toggleReason(both, one), `Sorry.\n${other}`);
  assert.equal(toggleReason(one, one), '');
});

test('each ready-made reason has a digit, and all of them together can be sent', () => {
  assert.ok(REJECT_REASONS.length <= 9);
  const reason = REJECT_REASONS.map(({ words }) => words).reduce(toggleReason);
  assert.deepEqual(reasonSchema.parse({ reason }), { reason });
});
