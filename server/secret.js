import { createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

export const secretFileIn = (dataDir) => path.join(dataDir, 'secret');

/** The secret kept in the data folder, generated on first use. */
export async function storedSecret(dataDir) {
  const file = secretFileIn(dataDir);
  if (!existsSync(file)) {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await writeFileAtomic(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return (await readFile(file, 'utf8')).trim();
}

/** A fingerprint that only this installation can compute. `purpose` keeps uses apart. */
export const keyedHash = ({ secret }, purpose, value) =>
  createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
