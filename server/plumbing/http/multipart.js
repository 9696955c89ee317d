import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import { invalid, tooLarge } from '../errors.js';

const NO_FILE = { file: 'Attach one file, in a multipart field named "file"' };

/** Lets the routes of this scope take a file. */
export const acceptFiles = (app) =>
  app.register(multipart, { limits: { files: 1, fields: 5, fieldSize: 1024 } });

const isDiskFault = (error) => ['open', 'write'].includes(error.syscall);

/** Reads the request's `file` part. Its name and stated type are never trusted. */
async function readFilePart(request, maxMegabytes, read) {
  try {
    const part = await request.file({
      limits: { fileSize: maxMegabytes * 1024 * 1024 },
      isPartAFile: (fieldName) => fieldName === 'file',
    });
    return await read(part);
  } catch (error) {
    if (isDiskFault(error)) throw error;
    if (error.code !== 'FST_REQ_FILE_TOO_LARGE') throw invalid(NO_FILE);
    const message = `Choose a file of at most ${maxMegabytes} MB`;
    throw tooLarge(message, { file: message });
  }
}

/** The bytes of the request's `file` part. */
export const receiveFile = (request, maxMegabytes) =>
  readFilePart(request, maxMegabytes, (part) => part.toBuffer());

/**
 * Keeps the request's `file` part on disk for as long as `work` runs, so that a slow sender or a
 * file that waits its turn holds no memory.
 * @template Result
 * @param {(filePath: string) => Promise<Result>} work
 */
export async function withSpooledFile(request, maxMegabytes, work) {
  const folder = await mkdtemp(path.join(tmpdir(), 'chaabi-upload-'));
  const filePath = path.join(folder, 'file');
  try {
    await readFilePart(request, maxMegabytes, async ({ file }) => {
      await pipeline(file, createWriteStream(filePath));
      if (file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
    });
    return await work(filePath);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
