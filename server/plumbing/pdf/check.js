import { invalid } from '../errors.js';
import { inPdfThread } from './thread.js';

const PROBLEMS = {
  locked: 'This PDF needs a password. Save a copy without one, then upload it.',
  incomplete: 'This PDF is incomplete. Save it again, then upload it.',
  damaged: 'This PDF is damaged. Save it again, then upload it.',
};

/** Refuses an uploaded PDF that its reader could not open. Call it outside a transaction. */
export async function refuseUnreadablePdf(bytes) {
  const fault = bytes.includes('%%EOF') ? await inPdfThread('findFault', bytes) : 'incomplete';
  if (fault) throw invalid({ file: PROBLEMS[fault] });
}
