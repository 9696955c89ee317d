import { layOutBlock } from './blocks.js';
import { setText } from './lines.js';
import { addPage, bytesOf, startPdf } from './paper.js';
import { drawDown, gap, heightOf, rule, sideBySide } from './strips.js';
import { COLORS, COLUMN, PAGE, STYLES } from './theme.js';

const LOWEST_LINE = PAGE.height - PAGE.margin - 10;
const FOOTER_TOP = PAGE.height - PAGE.margin + 8;
const PAGE_NUMBER_WIDTH = 80;
const AT_RIGHT = { ...COLUMN, align: 'right' };

const letterhead = (pdf, title) => [
  sideBySide(setText(pdf, 'Chaabi', STYLES.brand, COLUMN), [
    gap(11),
    ...setText(pdf, title, STYLES.label, AT_RIGHT),
  ]),
  gap(6),
  rule(pdf, COLUMN, COLORS.brand),
  gap(22),
];

const pageFooter = (pdf, text, number, count) =>
  sideBySide(
    setText(pdf, text, STYLES.note, { ...COLUMN, width: COLUMN.width - PAGE_NUMBER_WIDTH }),
    setText(pdf, `Page ${number} of ${count}`, STYLES.note, AT_RIGHT),
  );

function unbreakableGroups(strips) {
  const groups = [[]];
  for (const strip of strips) {
    groups.at(-1).push(strip);
    if (!strip.keepsWithNext) groups.push([]);
  }
  return groups;
}

function paginate(strips, room) {
  const pages = [[]];
  for (const group of unbreakableGroups(strips)) {
    const page = pages.at(-1);
    const isBlank = !group.some((strip) => strip.draw);
    if (isBlank && page.length === 0) continue;
    if (isBlank || page.length === 0 || heightOf([...page, ...group]) <= room) page.push(...group);
    else pages.push(group);
  }
  return pages;
}

/** @param {import('./render.js').PdfDocument} document */
export function drawDocument({ title, footer = '', hasLetterhead = true, blocks }) {
  const pdf = startPdf(title);
  const head = hasLetterhead ? letterhead(pdf, title) : [];
  const strips = blocks.filter(Boolean).flatMap((block) => layOutBlock(pdf, block));
  const pages = paginate(strips, LOWEST_LINE - PAGE.margin - heightOf(head));

  for (const [index, page] of pages.entries()) {
    addPage(pdf);
    drawDown([...head, ...page], PAGE.margin);
    pageFooter(pdf, footer, index + 1, pages.length).draw(FOOTER_TOP);
  }
  return bytesOf(pdf);
}
