import { agreementFileName, agreementTitle } from '#domain/agreements/rules.js';

/** A delivered agreement's file, to view or share. */
export const deliveredPdf = (agreement) => ({
  url: agreement.pdfUrl,
  title: agreementTitle(agreement),
  name: agreementFileName(agreement),
});
