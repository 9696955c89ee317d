import multipart from '@fastify/multipart';
import { invalid, tooLarge } from '../errors.js';

const NO_FILE = { file: 'Attach one file, in a multipart field named "file"' };

/** Lets the routes of this scope take a file. */
export const acceptFiles = (app) =>
  app.register(multipart, { limits: { files: 1, fields: 5, fieldSize: 1024 } });

/** The bytes of the request's `file` part. Its name and stated type are never trusted. */
export async function receiveFile(request, maxMegabytes) {
  try {
    const part = await request.file({
      limits: { fileSize: maxMegabytes * 1024 * 1024 },
      isPartAFile: (fieldName) => fieldName === 'file',
    });
    return await part.toBuffer();
  } catch (error) {
    if (error.code !== 'FST_REQ_FILE_TOO_LARGE') throw invalid(NO_FILE);
    const message = `Choose a file of at most ${maxMegabytes} MB`;
    throw tooLarge(message, { file: message });
  }
}
