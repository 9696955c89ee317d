import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { asJson } from '../../server/features/data-download/json.js';
import { asText } from '../../server/features/data-download/text.js';

const SEEDED = { seed: 15, numRuns: 100 };

const words = fc.string({ unit: fc.constantFrom('a', 'ಅ', '"', '\\', '\n', '\r', ' ', '== A ==') });
const pages = fc.array(fc.array(fc.record({ words }, { noNullPrototype: true }), { minLength: 1 }));

const contentsOf = (first, second) => ({
  summary: { profile: { name: 'A' } },
  lists: Object.entries({ first, second }).map(([name, pages]) => ({ name, pages })),
});

test('however lists are paged, the JSON reads back as the same records', () =>
  fc.assert(
    fc.asyncProperty(pages, pages, async (first, second) => {
      assert.deepEqual(JSON.parse(await text(asJson(contentsOf(first, second)))), {
        profile: { name: 'A' },
        first: first.flat(),
        second: second.flat(),
      });
    }),
    SEEDED,
  ));

test('in the text, nobody’s words start a line', () =>
  fc.assert(
    fc.asyncProperty(pages, pages, async (first, second) => {
      assert.doesNotMatch(await text(asText(contentsOf(first, second))), /^([aಅ"\\]|== A)/m);
    }),
    SEEDED,
  ));
