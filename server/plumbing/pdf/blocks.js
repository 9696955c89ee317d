import { setText } from './lines.js';
import { gap, keptWithNext, rule, sideBySide } from './strips.js';
import { COLORS, COLUMN, STYLES } from './theme.js';

const NUMBER_WIDTH = 32;
const LABEL_WIDTH = 130;
const GUTTER = 36;
const ROOM_TO_SIGN = 54;

const indented = ({ x, width }, indent) => ({ x: x + indent, width: width - indent });

/** Text whose number, if it has one, hangs in the margin of its first line. */
function numbered(pdf, { text, number }, style) {
  if (!number) return setText(pdf, text, style, COLUMN);
  const [first, ...rest] = setText(pdf, text, style, indented(COLUMN, NUMBER_WIDTH));
  return [sideBySide(setText(pdf, number, style, COLUMN), [first]), ...rest];
}

const title = (pdf, { text, subtitle = '', align }) => [
  ...setText(pdf, text, STYLES.title, { ...COLUMN, align }),
  ...setText(pdf, subtitle, STYLES.label, { ...COLUMN, align }),
  gap(16),
];

const heading = (pdf, block) => [
  gap(8),
  ...keptWithNext([...numbered(pdf, block, STYLES.heading), gap(3)]),
];

/** No page starts or ends with a lone line of a paragraph. */
function paragraph(pdf, block) {
  const lines = numbered(pdf, block, STYLES.body);
  const last = lines.length - 1;
  return [
    ...lines.map((line, index) => ({
      ...line,
      keepsWithNext: index < last && (index === 0 || index === last - 1),
    })),
    gap(6),
  ];
}

const note = (pdf, { text }) => [gap(6), ...setText(pdf, text, STYLES.note, COLUMN), gap(6)];

function rows(pdf, block) {
  const labelWidth = block.isOfAmounts ? 2 * LABEL_WIDTH : LABEL_WIDTH;
  const values = { ...indented(COLUMN, labelWidth), align: block.isOfAmounts ? 'right' : 'left' };
  const padded = (lines) => [gap(5), ...lines, gap(5)];
  const row = ([label, value]) => [
    ...keptWithNext([
      sideBySide(
        padded(setText(pdf, label, STYLES.label, { ...COLUMN, width: labelWidth - 12 })),
        padded(setText(pdf, value, STYLES.body, values)),
      ),
    ]),
    rule(pdf, COLUMN),
  ];
  return [
    ...keptWithNext([gap(2), rule(pdf, COLUMN)]),
    ...block.rows.filter(([, value]) => value).flatMap(row),
    gap(12),
  ];
}

function signatures(pdf, { signers }) {
  const across = Math.max(2, signers.length);
  const width = (COLUMN.width - GUTTER * (across - 1)) / across;
  const columns = signers.map(({ role, name = '', blanks = [] }, index) => {
    const column = { x: COLUMN.x + index * (width + GUTTER), width };
    return [
      gap(ROOM_TO_SIGN),
      rule(pdf, column, COLORS.ink),
      gap(4),
      ...setText(pdf, [{ bold: role }], STYLES.body, column),
      ...setText(pdf, name, STYLES.body, column),
      ...blanks.flatMap((label) => [
        gap(10),
        ...setText(pdf, label, STYLES.label, column),
        rule(pdf, column),
      ]),
    ];
  });
  return [sideBySide(...columns), gap(10)];
}

const pageBreak = () => [gap(Infinity)];

const LAYOUTS = { title, heading, paragraph, note, rows, signatures, pageBreak };

/**
 * @param {import('./render.js').Block} block
 * @returns {import('./lines.js').Strip[]}
 */
export function layOutBlock(pdf, block) {
  const strips = LAYOUTS[block.type](pdf, block);
  return block.keepsWithNext ? keptWithNext(strips) : strips;
}
