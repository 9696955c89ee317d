export const SUNLIGHT = '#FFE2A0';
export const SHADE = '#3A2238';
export const CREAM = '#FFF9EE';
export const INK = '#33303B';
export const BRASS = '#D6A046';
export const TERRACOTTA = '#C9653F';

const channels = (colour) => [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
const toHex = (value) => Math.round(value).toString(16).padStart(2, '0');

export function mix(from, to, share) {
  const target = channels(to);
  const mixed = channels(from).map((value, i) => toHex(value + (target[i] - value) * share));
  return `#${mixed.join('')}`;
}

// Cream highlights and plum shadows keep a picture warm, where white and black would grey it.
export const lighten = (colour, share) => mix(colour, CREAM, share);
export const darken = (colour, share) =>
  mix(mix(colour, '#A85A32', share * 0.4), SHADE, share * 0.8);
export const alpha = (colour, opacity) => colour + toHex(opacity * 255);
