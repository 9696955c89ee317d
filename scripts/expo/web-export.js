import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzipSync } from 'node:zlib';
import { APP_FOLDER, runExpo } from './run.js';
import { writeServiceWorker } from './service-worker.js';
import { finishPages } from './web-pages.js';

const inApp = (name) => path.join(APP_FOLDER, name);
const STAMP = inApp('dist/sources.sha256');

const filesIn = (folder, recursive = true) =>
  readdirSync(inApp(folder), { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();

function hashOfSources() {
  const sources = [
    filesIn('.', false),
    ...['src', 'assets', 'public', '../domain', '../scripts/expo'].map((name) => filesIn(name)),
  ];
  const hash = createHash('sha256');
  for (const file of sources.flat()) hash.update(readFileSync(file));
  return hash.digest('hex');
}

/** The server sends these copies to browsers that accept them. */
async function compress(file) {
  const bytes = readFileSync(file);
  const packing = promisify(brotliCompress)(bytes);
  writeFileSync(`${file}.gz`, gzipSync(bytes));
  writeFileSync(`${file}.br`, await packing);
}

/** Builds app/dist unless it is up to date. An installed package has it ready, and no sources. */
export async function refreshWebExport() {
  if (!existsSync(inApp('src'))) return;
  const sources = hashOfSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  console.error('Building the web app (about two minutes the first time)…');
  await runExpo(['export', '--platform', 'web'], {
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  finishPages(inApp('dist'));
  await writeServiceWorker(inApp('dist'));
  await Promise.all(
    filesIn('dist')
      .filter((name) => /\.(js|css|html|ttf)$/.test(name))
      .map(compress),
  );
  writeFileSync(STAMP, sources);
}
