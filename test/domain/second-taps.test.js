import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isSecondTap } from '#domain/input/second-taps.js';

fc.configureGlobal({ seed: 1 });

const first = { x: 100, y: 500, at: 0 };

test('a tap near the last one, up to 0.7 s later, is a second tap on any control', () => {
  const slip = fc.integer({ min: -20, max: 20 });
  fc.assert(
    fc.property(slip, slip, fc.nat(700), fc.nat(), (right, down, at, controlAge) =>
      isSecondTap({ x: first.x + right, y: first.y + down, at }, first, controlAge),
    ),
  );
});

test('a first tap counts, and so does a quick one on the next control', () => {
  assert.equal(isSecondTap(first, undefined, 0), false);
  assert.equal(isSecondTap({ ...first, x: first.x + 44, at: 150 }, first, 0), false);
});

test('a later tap is dropped only if its control came too late to be seen', () => {
  const later = { ...first, at: 1500 };
  assert.deepEqual([isSecondTap(later, first, 100), isSecondTap(later, first, 600)], [true, false]);
});
