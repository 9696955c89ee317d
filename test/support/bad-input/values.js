import fc from 'fast-check';

const NO_ID = '00000000-0000-0000-0000-000000000000';

export const IDS = [NO_ID, 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', NO_ID.slice(1), `{${NO_ID}}`];

export const NUMBERS = [
  ...[0, -1, 1, 0.5, 1e-7, 5e-324, 90, -180, 32_768, 1e21, 1.7e308],
  ...[2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 2 ** 63],
];

export const DAYS = [
  ...['0000-00-00', '0001-01-01', '1950-01-01', '2027-02-30', '2028-02-29', '2099-12-31'],
  ...['9999-12-31', '2027-13', '0000-01', '31/12/2027', 'infinity'],
];

export const INSTANTS = [
  ...['2030-01-01T10:00:00Z', '2030-01-01T10:00:00', '2030-01-01T24:00:00Z'],
  ...['2030-01-02T04:29:00+23:59', '2030-01-01T12:30:00-16:00', '0000-01-01T00:00:00Z'],
  ...['2099-12-31T23:59:59.9999Z', `2030-01-01T10:00:00.${'0'.repeat(150)}Z`],
];

const TEXTS = [
  ...['', ' ', '\r\n', '\0', '\ud800', '\u200b', '\u202e', '\ufeff', '\uffff', '\u0301'],
  ...['null', 'undefined', 'NaN', 'Infinity', '1e999', '-0', '0x10', '१२३', '1,2,,', '-', '.'],
  ...['__proto__', 'constructor', 'toString', '%', '_', '\\', "'", '"', '{}', '(*[', '$1', '$&'],
  ...['..', '../', '<b>', '=1+1', '👨‍👩‍👧', 'ಅನಿತಾ', 'مرحبا', 'İß', '\ufdfa', '99999999999 crore'],
];

const SHAPES = [
  ...[null, true, false, [], {}, [null], [[]], [{}], { length: 1e9 }, { toString: 1 }],
  JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`),
];

const RUN_LENGTHS = [59, 99, 299, 1999, 20_000, 70_000];

const sampler = (arbitrary) => (random) =>
  fc.sample(arbitrary, { seed: random.int(0, 2 ** 30), numRuns: 1 })[0];

/** Text with a piece cut out, put in or changed. */
export function garble(random, text) {
  const at = random.int(0, text.length);
  const inserted = random.chance(0.7) ? random.pick(TEXTS) : '';
  return text.slice(0, at) + inserted + text.slice(at + random.int(inserted ? 0 : 1, 3));
}

const MAKERS = [
  ...[IDS, NUMBERS, NUMBERS, DAYS, INSTANTS, TEXTS, TEXTS, SHAPES].map(
    (values) => (random) => random.pick(values),
  ),
  (random) => random.pick(['9', 'a', 'a ', '1,', 'क्', '😀']).repeat(random.pick(RUN_LENGTHS)),
  sampler(fc.jsonValue({ maxDepth: 2 })),
  sampler(fc.string({ unit: 'binary' })),
];

/** A near miss gets further into the server than a value of another kind altogether. */
function nearMiss(random, valid) {
  if (typeof valid === 'number') return random.pick([...NUMBERS, -valid, valid + 0.5]);
  if (Array.isArray(valid)) return Array(random.pick([2, 500])).fill(valid[0]);
  if (typeof valid !== 'string') return [valid];
  const likes = /^\d{4}-\d\d/.test(valid) && (valid.includes('T') ? INSTANTS : DAYS);
  return likes ? random.pick(likes) : garble(random, valid);
}

/**
 * Something to send in place of a valid value, if there is one.
 * @param {import('../../../dev/tools/random.js').Random} random
 */
export const oddValue = (random, valid) =>
  valid !== undefined && random.chance(0.35)
    ? nearMiss(random, valid)
    : random.pick(MAKERS)(random);

export function oddText(random, valid) {
  const value = oddValue(random, valid);
  return typeof value === 'string' ? value : JSON.stringify(value);
}

export const oddBytes = (random, length) =>
  Buffer.from(Array.from({ length }, () => random.int(0, 255)));
