import { inPdfThread } from './thread.js';

/**
 * A document is plain data, so that it can cross to the thread that draws it.
 *
 * @typedef {object} PdfDocument
 * @property {string} title Shown by PDF readers, and in the letterhead.
 * @property {string} [footer] Printed on every page, beside its number.
 * @property {boolean} [hasLetterhead] On every page, unless false.
 * @property {Array<Block | false | null | undefined>} blocks
 *
 * @typedef {string | Array<string | { bold: string }>} Text In any script. It is never markup.
 *
 * @typedef {{ type: 'title', text: Text, subtitle?: Text, align?: 'left' | 'center' }
 *   | { type: 'heading', text: Text, number?: string }
 *   | { type: 'paragraph', text: Text, number?: string, keepsWithNext?: boolean }
 *   | { type: 'note', text: Text }
 *   | { type: 'rows', rows: Array<[label: string, value: Text | null | undefined | false]>,
 *       isOfAmounts?: boolean, keepsWithNext?: boolean }
 *   | { type: 'signatures', signers: Array<{ role: string, name?: string, blanks?: string[] }>,
 *       keepsWithNext?: boolean }
 *   | { type: 'pageBreak' }} Block A row with no value is left out. Amounts line up on the right.
 */

/**
 * Draws a document on A4. Call it outside a transaction.
 *
 * @param {PdfDocument} document
 * @returns {Promise<Buffer>}
 * @example
 * renderPdf({ title: 'Receipt', blocks: [{ type: 'rows', rows: [['Paid', [{ bold: '₹500' }]]] }] })
 */
export const renderPdf = async (document) => Buffer.from(await inPdfThread('draw', document));

/**
 * A page to be read from across a street. Its texts are in any script, and are never markup.
 *
 * @typedef {object} Sign
 * @property {string} title Shown by PDF readers.
 * @property {string} headline
 * @property {string} subject
 * @property {string} price
 * @property {string} [costs]
 * @property {string} place
 * @property {string} [facts]
 * @property {string} [remark]
 * @property {string} [phone]
 * @property {string} url What its QR code holds.
 * @property {string} invitation Beside the code.
 * @property {string} promise Beneath that.
 */

/**
 * Draws a sign on one sheet of A4, however long its texts. Call it outside a transaction.
 * @param {Sign} sign
 * @returns {Promise<Buffer>}
 */
export const renderSign = async (sign) => Buffer.from(await inPdfThread('drawSign', sign));
