import { addMonths } from '#domain/basics/months.js';
import { istDate } from '#domain/basics/time.js';
import { fileForm } from '../../dev/drivers/client.js';

export const AGREEMENT_DETAILS = {
  landlordName: 'ಅನಿತಾ ರಾವ್',
  tenantName: "K. Priya D'Souza",
  address: 'Flat 402, Lake View Apartments, Whitefield',
  cityId: 'bangalore',
  use: 'residential',
  rent: 25_000,
  deposit: 125_000,
  startDate: addMonths(`${istDate(new Date()).slice(0, 7)}-01`, 1),
  termMonths: 11,
  lockInMonths: 3,
  noticeMonths: 1,
};

export const requestAgreement = (client, fields) =>
  client.post('/agreements', { ...AGREEMENT_DETAILS, ...fields });

/** A one-page PDF that another program might have made: it embeds no font. */
export function pdfSaying(words) {
  const content = `BT /F1 32 Tf 60 740 Td (${words}) Tj ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
    `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let body = '%PDF-1.4\n';
  let index = 'xref\n0 6\n0000000000 65535 f \n';
  for (const [position, object] of objects.entries()) {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${position + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(
    `${body}${index}trailer<</Size 6/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}

export const uploadAgreement = (staff, { id }, bytes = pdfSaying('Agreement')) =>
  staff.post(`/staff/agreements/${id}/pdf`, fileForm(bytes));

/** Presses Upload PDF in a browser, and picks a file. */
export async function choosePdf(person, name, buffer) {
  const choosing = person.page.waitForEvent('filechooser');
  await person.press('Upload PDF');
  await (await choosing).setFiles({ name, mimeType: 'application/pdf', buffer });
}
