import { alpha, darken, lighten, SHADE } from './colour.js';
import { glow, padded, path, place, polygonOutline, times, WIDTH } from './svg.js';

const DISTANCE = 640;
const SUBJECT_DEPTH = 70;

/**
 * One-point perspective, in centimetres: x runs right from the middle of the back wall, y up from
 * the floor and z from the back wall towards the viewer. A span is a `[from, to]` pair.
 * @param {{ eyeX: number, eyeY: number, zoom: number, floorLine: number }} viewpoint `zoom` is
 *   pixels per centimetre on the back wall, whose foot is drawn `floorLine` pixels from the top.
 */
export function createCamera({ eyeX, eyeY, zoom, floorLine }) {
  const scaleAt = (z) => (zoom * DISTANCE) / (DISTANCE - z);
  const point = (x, y, z) => [
    WIDTH / 2 + eyeX * scaleAt(SUBJECT_DEPTH) + (x - eyeX) * scaleAt(z),
    floorLine - eyeY * zoom + (eyeY - y) * scaleAt(z),
  ];
  const face = ([a0, a1], [b0, b1], corner) =>
    polygonOutline([corner(a0, b0), corner(a1, b0), corner(a1, b1), corner(a0, b1)]);

  // Outlines of rectangles that lie flat, run along a side wall, or face the viewer.
  const flat = (xs, y, zs) => face(xs, zs, (x, z) => point(x, y, z));
  const side = (x, ys, zs) => face(ys, zs, (y, z) => point(x, y, z));
  const front = (xs, ys, z) => face(xs, ys, (x, y) => point(x, y, z));
  const outline = (corners) => polygonOutline(corners.map((corner) => point(...corner)));
  const line = (from, to) => `M${point(...from)}L${point(...to)}`;

  function disc(x, y, z, rx, rz = rx) {
    const angles = times(40, (i) => (i * Math.PI) / 20);
    return outline(angles.map((a) => [x + Math.cos(a) * rx, y, z + Math.sin(a) * rz]));
  }

  /** Stands a flat drawing, made in centimetres around its own origin, at a spot in the room. */
  const at = (x, y, z, drawing, scale = 1) => place(...point(x, y, z), drawing, scaleAt(z) * scale);

  /** The visible faces of a box; `padding` rounds it like upholstery. */
  function box(xs, ys, zs, colour, padding = 0) {
    const paint = (shape, tone) =>
      padding ? padded(shape, tone, padding * scaleAt(zs[1])) : path(shape, tone);
    return [
      eyeX < xs[0] && paint(side(xs[0], ys, zs), darken(colour, 0.1)),
      eyeX > xs[1] && paint(side(xs[1], ys, zs), darken(colour, 0.2)),
      eyeY > ys[1] && paint(flat(xs, ys[1], zs), lighten(colour, 0.2)),
      eyeY < ys[0] && paint(flat(xs, ys[0], zs), darken(colour, 0.25)),
      paint(front(xs, ys, zs[1]), colour),
    ];
  }

  /** Orders `[x, drawing]` neighbours so that each hides the side of the one further out. */
  const sideBySide = (pieces) =>
    pieces
      .toSorted(([a], [b]) => Math.abs(b - eyeX) - Math.abs(a - eyeX))
      .map(([, piece]) => piece);

  const shadow = ([x0, x1], [z0, z1]) =>
    times(6, (i) => path(flat([x0 - i, x1 + i * 4], 0, [z0, z1 + i * 3]), alpha(SHADE, 0.05)));

  /** Like `at`, on the floor and over a soft shadow. */
  const stand = (x, z, drawing, scale = 1, shadowRadius = 30) =>
    at(x, 0, z, [glow(5, 0, shadowRadius, shadowRadius / 4, SHADE, 0.35), drawing], scale);

  return { point, flat, side, front, outline, line, disc, at, box, sideBySide, shadow, stand };
}
