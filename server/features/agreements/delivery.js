import { canBeDrafted } from '#domain/agreements/rules.js';
import { conflict, invalid, notFound } from '../../plumbing/errors.js';
import { refuseUnreadablePdf } from '../../plumbing/pdf/check.js';
import { renderPdf } from '../../plumbing/pdf/render.js';
import { transaction } from '../../plumbing/services.js';
import { tryErasingNotedFiles } from '../accounts/noted-files.js';
import { filesToErase } from '../accounts/tables.js';
import { agreementDocument } from './draft/document.js';
import { findAgreement, lockAgreement, pdfKey, refuseIfErased } from './records.js';
import { hasPdf } from './shape.js';
import { moveAsStaff } from './staff-moves.js';

export async function draftPdf(services, staff, id) {
  const agreement = await findAgreement(services, staff, id);
  refuseIfErased(agreement);
  if (!canBeDrafted(agreement)) {
    throw conflict('details_missing', 'Choose the city and the use before drafting');
  }
  return renderPdf(agreementDocument(agreement));
}

/** A new file gets a new key, so the earlier PDF stays whole until its successor has committed. */
async function deliver(services, staff, id, { bytes, version }) {
  const delivered = await transaction(services, async (services) => {
    const earlier = await lockAgreement(services, staff, id);
    const agreement = await moveAsStaff(services, staff, earlier, {
      move: hasPdf(earlier) ? 'replace' : 'deliver',
      changes: { edition: earlier.edition + 1, isPdfOutdated: false },
      version,
    });
    if (hasPdf(earlier)) await services.db.insert(filesToErase).values({ key: pdfKey(earlier) });
    await services.files.write(pdfKey(agreement), bytes);
    return agreement;
  });
  await tryErasingNotedFiles(services);
  return delivered;
}

export const deliverDraft = async (services, staff, id, { version }) =>
  deliver(services, staff, id, { version, bytes: await draftPdf(services, staff, id) });

export async function deliverUpload(services, staff, id, { bytes, version }) {
  if (bytes.toString('latin1', 0, 5) !== '%PDF-') throw invalid({ file: 'Choose a PDF file' });
  await refuseUnreadablePdf(bytes);
  return deliver(services, staff, id, { bytes, version });
}

/** The lock keeps a replacement from removing the file between finding it and reading it. */
export const readDeliveredPdf = (services, viewer, id) =>
  transaction(services, async (services) => {
    const agreement = await findAgreement(services, viewer, id, 'share');
    if (!hasPdf(agreement)) throw notFound('document');
    return services.files.read(pdfKey(agreement));
  });
