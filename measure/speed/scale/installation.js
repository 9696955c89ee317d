import { searchRoute } from './contenders.js';
import { fillProductTables } from './product-rows.js';
import { finishDueWork, signEveryoneIn, startChaabi } from './servers.js';
import { openSourceRows } from './source-rows.js';
import { undoEdits } from './writes.js';

/** A running Chaabi with `count` seeded listings and its users signed in. */
export async function startInstallation(bench, postgres, { count, listingsSeed }) {
  const source = await openSourceRows(postgres, count, listingsSeed);
  await fillProductTables(source);
  await finishDueWork(source);
  await undoEdits(source);
  const signIns = await signEveryoneIn(source);
  const { url, pid } = await startChaabi(bench, source);
  const processes = [
    { name: 'server', pid },
    { name: 'PostgreSQL', pid: postgres.pid },
  ];
  return { source, url, pid, signIns, search: searchRoute({ url, signIns, processes }) };
}
