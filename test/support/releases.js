import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const RELEASES = path.join(import.meta.dirname, '../releases');

/** What was left on the phone when each release's data was recorded. */
export const LEFT_ON_PHONE = {
  shortlisted: 'Kept on the shortlist',
  draft: 'A message that was never sent',
  postingType: 'Plot',
};

/** The stored data of every release: see ../releases/record.js. */
export const storedReleases = () =>
  readdirSync(RELEASES, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name: version }) => {
      const file = (name) => path.join(RELEASES, version, name);
      return { version, file, read: (name) => JSON.parse(readFileSync(file(name), 'utf8')) };
    });
