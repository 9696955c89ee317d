// `drizzle-kit generate`, with the same arguments, plus what the search tables need beside it.
import { spawnSync } from 'node:child_process';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { upkeepAround } from '../server/features/search/upkeep.js';
import { MIGRATIONS } from '../server/plumbing/db/migrate.js';

const BREAKPOINT = '\n--> statement-breakpoint\n';

const migrationFiles = () =>
  readdirSync(MIGRATIONS.migrationsFolder)
    .filter((name) => name.endsWith('.sql'))
    .map((name) => path.join(MIGRATIONS.migrationsFolder, name));

function addUpkeep(file) {
  const generated = readFileSync(file, 'utf8').trim();
  const { before, after } = upkeepAround(generated);
  const ended = (statements) => statements.map((statement) => `${statement};`);
  writeFileSync(file, `${[...ended(before), generated, ...ended(after)].join(BREAKPOINT)}\n`);
}

const earlier = migrationFiles();
const { status } = spawnSync('npx', ['drizzle-kit', 'generate', ...process.argv.slice(2)], {
  stdio: 'inherit',
  shell: process.platform === 'win32',
});
const made = migrationFiles().find((file) => !earlier.includes(file));
if (made) addUpkeep(made);
process.exitCode = status ?? 1;
