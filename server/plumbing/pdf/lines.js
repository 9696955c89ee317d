// pdfkit cannot centre or measure text that changes font, so lines are broken here.
import { inVisualOrder, isRightToLeft, stretchesOf } from './directions.js';
import { runsOf } from './fonts.js';

/**
 * A strip of a page that is never split, such as one line of text.
 * @typedef {{ height: number, draw?: (y: number) => void, keepsWithNext?: boolean }} Strip
 */

const SPACE_PER_POINT = 0.26;
const SHARE_OF_SLACK = { left: 0, center: 0.5, right: 1 };
const AS_PLACED = { lineBreak: false, baseline: 'alphabetic' };

const graphemes = new Intl.Segmenter();

const widthOf = (pieces) => pieces.reduce((total, { width }) => total + width, 0);

function measure(pdf, word, style) {
  const runs = word.parts
    .flatMap(runsOf)
    .map((run) => ({ ...run, width: pdf.font(run.font, style.size).widthOfString(run.text) }));
  return { ...word, runs, width: widthOf(runs) };
}

/**
 * Each word as its parts, since one such as "**Owner**," changes weight or direction on the way, and
 * with the embedding level of the space before it.
 */
function wordsIn(text, style) {
  const words = [{ parts: [] }];
  for (const span of [text].flat()) {
    const [phrase, isBold] = typeof span === 'object' ? [span.bold, true] : [span, style.isBold];
    for (const { text: stretch, level } of stretchesOf(String(phrase))) {
      for (const [index, part] of stretch.split(' ').entries()) {
        if (index > 0) words.push({ parts: [], spaceLevel: level });
        if (part) words.at(-1).parts.push({ text: part, isBold, level });
      }
    }
  }
  return words;
}

function fill(pieces, width, gap) {
  const lines = [];
  let used = Infinity;
  for (const piece of pieces) {
    if (used + piece.width > width) {
      lines.push([]);
      used = 0;
    }
    lines.at(-1).push(piece);
    used += piece.width + gap;
  }
  return lines;
}

function breakWord(pdf, { parts, spaceLevel }, style, width) {
  const letters = parts.flatMap((part) =>
    [...graphemes.segment(part.text)].map(({ segment }) =>
      measure(pdf, { parts: [{ ...part, text: segment }] }, style),
    ),
  );
  return fill(letters, width, 0).map((line) => ({
    runs: line.flatMap(({ runs }) => runs),
    width: widthOf(line),
    spaceLevel,
  }));
}

const withSpaces = (words, width) =>
  words.flatMap(({ runs, spaceLevel }) => [{ width, level: spaceLevel }, ...runs]).slice(1);

/** A single line stays beside its label, whichever way it reads. */
function usualAlignment(lines) {
  const levels = lines.flat().flatMap(({ runs }) => runs.map(({ level }) => level));
  return lines.length > 1 && isRightToLeft(Math.min(...levels)) ? 'right' : 'left';
}

/**
 * Sets text in a column.
 * @param {import('./render.js').Text} text
 * @param {{ x: number, width: number, align?: keyof SHARE_OF_SLACK }} column
 * @returns {Strip[]} One for each line.
 */
export function setText(pdf, text, style, { x, width, align }) {
  const space = style.size * SPACE_PER_POINT;
  const words = wordsIn(text, style)
    .map((word) => measure(pdf, word, style))
    .filter(({ runs }) => runs.length > 0)
    .flatMap((word) => (word.width > width ? breakWord(pdf, word, style, width) : word));

  const lines = fill(words, width, space);
  const share = SHARE_OF_SLACK[align ?? usualAlignment(lines)];
  return lines.map((line) => ({
    height: style.lineHeight,
    draw(y) {
      const baseline = y + style.lineHeight / 2 + style.size * 0.35;
      const runs = inVisualOrder(withSpaces(line, space));
      let left = x + (width - widthOf(runs)) * share;
      pdf.fillColor(style.color);
      for (const run of runs) {
        if (run.text) pdf.font(run.font, style.size).text(run.text, left, baseline, AS_PLACED);
        left += run.width;
      }
    },
  }));
}
