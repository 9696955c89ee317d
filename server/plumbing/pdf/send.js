import * as z from 'zod';

/** The `response` schema of a route that answers with a PDF. */
export const pdfResponse = {
  200: {
    description: 'A PDF',
    content: { 'application/pdf': { schema: z.string().meta({ format: 'binary' }) } },
  },
};

export const sendPdf = (reply, bytes, fileName) =>
  reply
    .type('application/pdf')
    .header('content-disposition', `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`)
    .send(bytes);
