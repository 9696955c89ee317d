/** @typedef {import('./terms.js').Term} Term */

const stepsByPattern = new Map();

function stepsOf(pattern) {
  if (!stepsByPattern.has(pattern)) {
    const steps = pattern.split(' ').map((step) => ({
      senses: step.match(/\w+/g),
      isWanted: step.startsWith('['),
      isBarred: step.startsWith('!'),
      isOptional: step.endsWith('?'),
    }));
    stepsByPattern.set(pattern, steps);
  }
  return stepsByPattern.get(pattern);
}

const positionsByTerms = new WeakMap();

/** Where each sense occurs, so that a pattern is tried only where it can start. */
function positionsIn(terms) {
  if (!positionsByTerms.has(terms)) {
    const positions = {};
    terms.forEach(({ is }, position) => {
      for (const sense in is) (positions[sense] ??= []).push(position);
    });
    positionsByTerms.set(terms, positions);
  }
  return positionsByTerms.get(terms);
}

/**
 * Whether terms follow a pattern from one position, as `find` describes.
 * @returns {{ end: number, value: unknown } | undefined} `end` is the position after the match.
 */
export function matchAt(terms, start, pattern) {
  let position = start;
  let value;
  for (const { senses, isWanted, isBarred, isOptional } of stepsOf(pattern)) {
    const is = terms[position]?.is;
    const sense = is && senses.find((name) => is[name] !== undefined);
    if (isBarred ? sense : !sense && !isOptional) return undefined;
    if (isWanted) value = is.unsure ? null : is[sense];
    if (sense) position += 1;
  }
  return { end: position, value };
}

/**
 * The value in brackets, wherever terms follow a pattern of senses; null where it is unsure. In
 * `'floor colon? [number|ordinal] !times'` the colon may be missing, and no "x" may come next. The
 * first step must be there.
 * @param {Term[]} terms
 * @param {...string} patterns
 */
export function find(terms, ...patterns) {
  const values = [];
  for (const pattern of patterns) {
    const [first] = stepsOf(pattern);
    for (const start of first.senses.flatMap((sense) => positionsIn(terms)[sense] ?? [])) {
      const value = matchAt(terms, start, pattern)?.value;
      if (value !== undefined) values.push(value);
    }
  }
  return values;
}

/**
 * The value that the surest evidence agrees on. Weaker evidence counts only when there is no
 * stronger, and a text that says two things gives nothing.
 * @param {...unknown[]} surestFirst
 */
export function agreed(...surestFirst) {
  const values = new Set(surestFirst.find(({ length }) => length > 0));
  return values.size === 1 ? ([...values][0] ?? undefined) : undefined;
}

/** The one value that the patterns find. */
export const stated = (terms, ...patterns) => agreed(find(terms, ...patterns));
