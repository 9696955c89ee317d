// One page that is read from afar. Each text shrinks to fit its own band, and the QR code takes the
// room that they leave.
import { encode } from 'uqr';
import { KEY_MARK_PATH } from '#domain/basics/key-mark.js';
import { setText } from './lines.js';
import { addPage, bytesOf, startPdf } from './paper.js';
import { drawDown, gap, heightOf, rule, sideBySide } from './strips.js';
import { COLORS, PAGE } from './theme.js';

// Home printers leave about half as much unprinted.
const MARGIN = 34;
const ACROSS = { x: MARGIN, width: PAGE.width - 2 * MARGIN, align: 'center' };

const SHRINK_STEP = 0.96;
const LARGEST_CODE = 340;
// The margin that the standard asks for, in modules.
const QUIET_ZONE = 4;
const KEY_SIZE = 48;

// The fonts have none, and a replacement mark would spoil a sign.
const EMOJI = /[\p{RGI_Emoji}\p{Extended_Pictographic}]/gv;

const oneLine = (size, leading, rest) => ({ size, leading, maxLines: 1, isBold: true, ...rest });
// Generous, since Indian scripts stack marks above and below their letters.
const smallPrint = (size, rest) => ({ size, leading: 1.45, maxHeight: 56, ...rest });

const BANDS = {
  headline: oneLine(160, 0.92),
  subject: oneLine(56, 1.25),
  price: oneLine(56, 1.2, { color: COLORS.brand }),
  phone: oneLine(56, 1.2),
  place: smallPrint(26, { isBold: true }),
  costs: smallPrint(20, { maxLines: 1 }),
  facts: smallPrint(20, { maxLines: 1 }),
  remark: smallPrint(19),
};
const INVITATION = { size: 28, leading: 1.25, maxLines: 3, isBold: true };
const PROMISE = { size: 18, leading: 1.35, maxLines: 1 };
const BRAND = oneLine(30, 1.6, { color: COLORS.brand });

function fitted(pdf, text, band, column) {
  const { size: largest, leading, maxLines = Infinity, maxHeight = Infinity, ...look } = band;
  const words = text.replace(EMOJI, ' ');
  for (let size = largest; ; size *= SHRINK_STEP) {
    const style = { color: COLORS.ink, ...look, size, lineHeight: size * leading };
    const lines = setText(pdf, words, style, column);
    if (lines.length <= maxLines && heightOf(lines) <= maxHeight) return lines;
  }
}

/** On a screen, where it cannot be scanned, it can be tapped. */
function qrCode(pdf, url, size) {
  const { data } = encode(url, { ecc: 'M', border: QUIET_ZONE });
  const step = size / data.length;
  return {
    height: size,
    draw(top) {
      for (const [y, row] of data.entries()) {
        for (const [x, isDark] of row.entries()) {
          if (isDark) pdf.rect(MARGIN + x * step, top + y * step, step, step);
        }
      }
      pdf.fill('black').link(MARGIN, top, size, size, url);
    },
  };
}

function logo(pdf, { x, width }) {
  const key = {
    height: KEY_SIZE,
    draw: (y) =>
      pdf
        .save()
        // The mark has empty room at its sides.
        .translate(x - KEY_SIZE / 6, y)
        .scale(KEY_SIZE / 100)
        .path(KEY_MARK_PATH)
        .fill(COLORS.brand, 'even-odd')
        .restore(),
  };
  const beside = { x: x + KEY_SIZE * 0.8, width: width - KEY_SIZE };
  return sideBySide([key], fitted(pdf, 'Chaabi', BRAND, beside));
}

function foot(pdf, { url, invitation, promise }, room) {
  const size = Math.min(room, LARGEST_CODE);
  const column = { x: MARGIN + size + 4, width: ACROSS.width - size - 4 };
  const words = [
    ...fitted(pdf, invitation, INVITATION, column),
    gap(8),
    ...fitted(pdf, promise, PROMISE, column),
    gap(14),
    logo(pdf, column),
  ];
  return [
    gap((room - size) / 2),
    sideBySide([qrCode(pdf, url, size)], [gap((size - heightOf(words)) / 2), ...words]),
  ];
}

/** @param {import('./render.js').Sign} sign */
export function drawSign(sign) {
  const pdf = startPdf(sign.title);
  const bands = (...names) =>
    names
      .filter((name) => sign[name])
      .flatMap((name) => fitted(pdf, sign[name], BANDS[name], ACROSS));
  const divider = [gap(8), rule(pdf, ACROSS, COLORS.ink), gap(8)];
  const head = [
    ...bands('headline'),
    ...divider,
    ...bands('subject', 'price', 'costs'),
    gap(8),
    ...bands('place', 'facts', 'remark'),
    ...divider,
    ...bands('phone'),
  ];
  const room = PAGE.height - 2 * MARGIN - heightOf(head);
  addPage(pdf);
  drawDown([...head, ...foot(pdf, sign, room)], MARGIN);
  return bytesOf(pdf);
}
