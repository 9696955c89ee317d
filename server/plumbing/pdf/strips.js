import { COLORS } from './theme.js';

/** @typedef {import('./lines.js').Strip} Strip */

export const heightOf = (strips) => strips.reduce((total, { height }) => total + height, 0);

/** Empty space, which is dropped at the top of a page. */
export const gap = (height) => ({ height });

export const rule = (pdf, { x, width }, color = COLORS.line) => ({
  height: 0,
  draw: (y) =>
    pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.5)
      .stroke(color),
});

export const keptWithNext = (strips) => strips.map((strip) => ({ ...strip, keepsWithNext: true }));

export function drawDown(strips, top) {
  let y = top;
  for (const { height, draw } of strips) {
    draw?.(y);
    y += height;
  }
}

/** @param {...Strip[]} columns */
export const sideBySide = (...columns) => ({
  height: Math.max(...columns.map(heightOf)),
  draw: (y) => columns.forEach((strips) => drawDown(strips, y)),
});
