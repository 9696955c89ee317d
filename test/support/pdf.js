import { OPS, getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const open = (bytes) => getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;

/** Each page of a PDF, with its words on one line and the box that they fill, in points. */
export async function readPdf(bytes) {
  const pdf = await open(bytes);
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const inked = items.filter(({ str }) => str.trim());
    pages.push({
      text: items
        .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
        .join('')
        .replace(/\s+/g, ' '),
      right: Math.max(...inked.map(({ transform, width }) => transform[4] + width)),
      bottom: Math.min(...inked.map(({ transform }) => transform[5])),
    });
  }
  await pdf.destroy();
  return pages;
}

export const textOfPdf = async (bytes) => (await readPdf(bytes)).map(({ text }) => text).join(' ');

/** The first page's characters as they are drawn, which is from left to right, without spaces. */
export async function drawnCharacters(bytes) {
  const pdf = await open(bytes);
  const { fnArray, argsArray } = await (await pdf.getPage(1)).getOperatorList();
  await pdf.destroy();
  return argsArray
    .filter((_, index) => fnArray[index] === OPS.showText)
    .flatMap(([glyphs]) => glyphs.map(({ unicode }) => unicode))
    .join('');
}

/** The addresses that the first page links to. */
export async function linksInPdf(bytes) {
  const pdf = await open(bytes);
  const annotations = await (await pdf.getPage(1)).getAnnotations();
  await pdf.destroy();
  return annotations.map(({ url }) => url);
}
