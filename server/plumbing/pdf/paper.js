import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { PAGE } from './theme.js';

/** A PDF that has no pages yet. */
export const startPdf = (title) =>
  new PDFDocument({
    autoFirstPage: false,
    font: null,
    lang: 'en-IN',
    displayTitle: true,
    info: { Title: title, Creator: 'Chaabi' },
  });

export const addPage = (pdf) => pdf.addPage({ size: [PAGE.width, PAGE.height], margin: 0 });

export function bytesOf(pdf) {
  pdf.end();
  return buffer(pdf);
}
