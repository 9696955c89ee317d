// Shapes as SVG text. A `fill` is a colour or a gradient, and children may be nested lists in
// which false values are skipped, so that scenes read as a list of layers from back to front.
import { createHash } from 'node:crypto';
import { alpha } from './colour.js';

export const WIDTH = 1200;
export const HEIGHT = 900;

const join = (children) => [children].flat(Infinity).filter(Boolean).join('');

// A picture holds thousands of leaves, and full-length decimals are slow to print and parse.
const brief = (numbers) => numbers.map((value) => Math.round(value * 10) / 10).join(' ');

// Naming a definition after its content lets any shape carry its own, with no shared registry.
const idOf = (content) => `d${createHash('sha1').update(content).digest('hex').slice(0, 10)}`;

function gradient(tag, attributes, colours) {
  const last = colours.length - 1;
  const stops = join(colours.map((c, i) => `<stop offset="${i / last}" stop-color="${c}"/>`));
  const id = idOf(attributes + stops);
  return { id, definition: `<${tag} id="${id}" ${attributes}>${stops}</${tag}>` };
}

export const downward = (...colours) => gradient('linearGradient', 'x2="0" y2="1"', colours);
export const rightward = (...colours) => gradient('linearGradient', 'x2="1"', colours);

export function path(outline, fill, attributes = '') {
  const paint = fill.id ? `url(#${fill.id})` : fill;
  return `${fill.definition ?? ''}<path d="${join(outline)}" fill="${paint}" ${attributes}/>`;
}

const pen = (colour, width) =>
  `stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;

export const stroke = (outline, colour, width) => path(outline, 'none', pen(colour, width));

/** A filled shape grown by `radius`, which rounds its corners. */
export const padded = (outline, colour, radius) => path(outline, colour, pen(colour, radius * 2));

// Render time follows the number of elements, so repeated shapes join their outlines in one path.
export const polygonOutline = (points) => `M${points.join('L')}Z`;

export const ovalOutline = (x, y, rx, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${rx * 2} 0a${rx} ${ry} 0 1 0 ${-rx * 2} 0Z`;

export function rectOutline(x, y, width, height, radius = 0) {
  if (!radius) return `M${x} ${y}h${width}v${height}h${-width}Z`;
  const [r, w, h] = [radius, width - radius * 2, height - radius * 2];
  return `M${x + r} ${y}h${w}q${r} 0 ${r} ${r}v${h}q0 ${r} ${-r} ${r}h${-w}q${-r} 0 ${-r} ${-r}v${-h}q0 ${-r} ${r} ${-r}Z`;
}

export const archOutline = (x, y, width, height) =>
  `M${x} ${y + height}V${y + width / 2}a1 1 0 0 1 ${width} 0V${y + height}Z`;

export function mughalArchOutline(x, y, width, height) {
  const [half, rise] = [width / 2, width * 0.52];
  const up = `c0 ${-rise * 0.7} ${half * 0.75} ${-rise * 0.65} ${half} ${-rise}`;
  const down = `c${half * 0.25} ${rise * 0.35} ${half} ${rise * 0.3} ${half} ${rise}`;
  return `M${x} ${y + height}V${y + rise}${up}${down}V${y + height}Z`;
}

/** A leaf growing from (x, y); `angle` is in degrees, clockwise from straight up. */
export function leafOutline(x, y, length, angle, plumpness = 0.35) {
  const dx = Math.sin((angle * Math.PI) / 180) * length;
  const dy = -Math.cos((angle * Math.PI) / 180) * length;
  const [nx, ny] = [-dy * plumpness, dx * plumpness];
  const outward = [dx * 0.4 + nx, dy * 0.4 + ny, dx, dy];
  const back = [-dx * 0.6 - nx, -dy * 0.6 - ny, -dx, -dy];
  return `M${brief([x, y])}q${brief(outward)} ${brief(back)}Z`;
}

export const rect = (x, y, w, h, fill, radius) => path(rectOutline(x, y, w, h, radius), fill);
export const oval = (x, y, rx, ry, fill) => path(ovalOutline(x, y, rx, ry), fill);
export const circle = (x, y, radius, fill) => oval(x, y, radius, radius, fill);

/** Soft light or shade. A gradient costs a fraction of what a blur filter does. */
export function glow(x, y, rx, ry, colour, strength) {
  const falloff = [1, 0.75, 0.25, 0].map((share) => alpha(colour, strength * share));
  return oval(x, y, rx, ry, gradient('radialGradient', '', falloff));
}

export const place = (x, y, children, scale = 1) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${join(children)}</g>`;

export const enlarge = (scale, children) =>
  place((WIDTH * (1 - scale)) / 2, (HEIGHT * (1 - scale)) / 2, children, scale);

export const rotate = (degrees, children) =>
  `<g transform="rotate(${degrees})">${join(children)}</g>`;
export const mirror = (children) => `<g transform="scale(-1 1)">${join(children)}</g>`;

export function clip(outline, children) {
  const id = idOf(join(outline));
  return `<clipPath id="${id}"><path d="${join(outline)}"/></clipPath><g clip-path="url(#${id})">${join(children)}</g>`;
}

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

/** Calls `draw(position, index)` at `count` even steps, from `from` to `to` inclusive. */
export const spread = (from, to, count, draw) =>
  times(count, (i) => draw(from + (to - from) * (count > 1 ? i / (count - 1) : 0.5), i));

export const svgDocument = (children) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${join(children)}</svg>`;
