import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

const fileIn = (folder) => path.join(folder, 'secret');

export const secretIn = async (folder) =>
  existsSync(fileIn(folder)) ? (await readFile(fileIn(folder), 'utf8')).trim() : undefined;

export async function keepSecret(folder, secret) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFileAtomic(fileIn(folder), secret, { mode: 0o600 });
  return secret;
}

/** The secret kept in the data folder, generated on first use. */
export const storedSecret = async (dataDir) =>
  (await secretIn(dataDir)) ?? keepSecret(dataDir, randomBytes(32).toString('hex'));

/** A fingerprint that only this installation can compute. `purpose` keeps uses apart. */
export const keyedHash = ({ secret }, purpose, value) =>
  createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');

/** Compares in a time that does not show how much of a guess was right. */
export function isSameSecret(guess, secret) {
  const [given, right] = [guess, secret].map((text) => Buffer.from(text));
  return given.length === right.length && timingSafeEqual(given, right);
}
