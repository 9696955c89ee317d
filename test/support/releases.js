import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { NOTICES } from '#domain/notices/catalogue.js';
import { placeholdersIn } from '#domain/notices/sentences.js';
import { STAFF_ACTIONS } from '#domain/notices/staff-actions.js';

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

export const STORED_KINDS = path.join(RELEASES, 'stored-kinds.json');

/** The values that each kind and variant of notice, and each kind of staff action, is worded from. */
export function kindsInUse() {
  const notices = Object.entries(NOTICES).flatMap(([kind, entry]) =>
    Object.entries({ '': {}, ...entry.variants }).map(([variant, otherWords]) => {
      const { title, body, sms } = { ...entry, ...otherWords };
      return [`notice ${kind} ${variant}`.trim(), placeholdersIn(title, body, sms)];
    }),
  );
  const actions = Object.entries(STAFF_ACTIONS).map(([kind, { note }]) => [
    `action ${kind}`,
    placeholdersIn(note),
  ]);
  return Object.fromEntries([...notices, ...actions]);
}
