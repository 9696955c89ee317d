// pdfkit cannot centre or measure text that changes font, so lines are broken here.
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

function measure(pdf, parts, style) {
  const runs = parts
    .flatMap(({ text, isBold }) => runsOf(text, isBold))
    .map((run) => ({ ...run, width: pdf.font(run.font, style.size).widthOfString(run.text) }));
  return { parts, runs, width: widthOf(runs) };
}

/** Each word as its parts, since one such as "**Owner**," changes weight on the way. */
function wordsIn(text, style) {
  const words = [[]];
  for (const span of [text].flat()) {
    const [phrase, isBold] = typeof span === 'object' ? [span.bold, true] : [span, style.isBold];
    for (const [index, part] of String(phrase).split(/\s+/).entries()) {
      if (index > 0) words.push([]);
      if (part) words.at(-1).push({ text: part, isBold });
    }
  }
  return words.filter((parts) => parts.length > 0);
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

function breakWord(pdf, { parts }, style, width) {
  const letters = parts.flatMap(({ text, isBold }) =>
    [...graphemes.segment(text)].map(({ segment }) =>
      measure(pdf, [{ text: segment, isBold }], style),
    ),
  );
  return fill(letters, width, 0).map((line) => ({
    runs: line.flatMap(({ runs }) => runs),
    width: widthOf(line),
  }));
}

/** A line's runs and spaces from left to right, which reverses neighbouring words of Urdu. */
function inVisualOrder(words, space) {
  const ordered = [...words[0].runs];
  for (const { runs } of words.slice(1)) {
    if (runs[0].isRightToLeft && ordered.at(-1).isRightToLeft) {
      const start = ordered.findLastIndex((run) => !run.isRightToLeft) + 1;
      ordered.splice(start, 0, runs[0], { width: space, isRightToLeft: true });
      ordered.push(...runs.slice(1));
    } else ordered.push({ width: space }, ...runs);
  }
  return ordered;
}

/**
 * Sets text in a column.
 * @param {import('./render.js').Text} text
 * @param {{ x: number, width: number, align?: keyof SHARE_OF_SLACK }} column
 * @returns {Strip[]} One for each line.
 */
export function setText(pdf, text, style, { x, width, align = 'left' }) {
  const space = style.size * SPACE_PER_POINT;
  const words = wordsIn(text, style)
    .map((parts) => measure(pdf, parts, style))
    .filter(({ runs }) => runs.length > 0)
    .flatMap((word) => (word.width > width ? breakWord(pdf, word, style, width) : word));

  return fill(words, width, space).map((line) => ({
    height: style.lineHeight,
    draw(y) {
      const baseline = y + style.lineHeight / 2 + style.size * 0.35;
      const runs = inVisualOrder(line, space);
      let left = x + (width - widthOf(runs)) * SHARE_OF_SLACK[align];
      pdf.fillColor(style.color);
      for (const run of runs) {
        if (run.text) pdf.font(run.font, style.size).text(run.text, left, baseline, AS_PLACED);
        left += run.width;
      }
    },
  }));
}
