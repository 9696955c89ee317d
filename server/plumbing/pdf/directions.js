// pdfkit knows nothing of the Unicode bidirectional algorithm, by which Urdu mixes with figures.
import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

// Unseen on a form, these could make "12" print as "21".
const OVERRIDES = /[\u202d\u202e]/g;

// Among Urdu words the algorithm parts these at their hyphens, which names another house.
const DOOR_NUMBER = /\p{Nd}[a-z]?(?:[-/][\p{Nd}a-z]+)+/giu;
const asOneFigure = (doorNumber) => '0'.repeat(doorNumber.length);

export const isRightToLeft = (level) => level % 2 === 1;

/**
 * Splits a phrase wherever its embedding level changes. Its first letter decides which way the whole
 * of it reads, so a name or an address cannot reorder the phrases around it.
 * @returns {Array<{ text: string, level: number }>} In reading order, with brackets mirrored.
 */
export function stretchesOf(phrase) {
  const plain = phrase.replace(OVERRIDES, '').replace(/\s+/g, ' ');
  const { levels } = bidi.getEmbeddingLevels(plain.replace(DOOR_NUMBER, asOneFigure));
  const stretches = [];
  for (const { 0: character, index } of plain.matchAll(/./gu)) {
    const level = levels[index];
    const text = (isRightToLeft(level) && bidi.getMirroredCharacter(character)) || character;
    if (stretches.at(-1)?.level === level) stretches.at(-1).text += text;
    else stretches.push({ text, level });
  }
  return stretches;
}

/** Puts a line's pieces, which each have a `level`, in their order from left to right. */
export function inVisualOrder(pieces) {
  // The library orders characters, so one letter stands for each piece.
  const flips = bidi.getReorderSegments('x'.repeat(pieces.length), {
    levels: Uint8Array.from(pieces, ({ level }) => level),
    paragraphs: [{ start: 0, end: pieces.length - 1, level: 0 }],
  });
  const ordered = [...pieces];
  for (const [start, end] of flips) {
    ordered.splice(start, 0, ...ordered.splice(start, end - start + 1).reverse());
  }
  return ordered;
}
