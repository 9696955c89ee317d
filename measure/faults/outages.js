// Kills, PostgreSQL restarts, a full disk and a dead SMS provider, on throwaway installations:
//   node measure/faults/outages.js [--kills 50] [--restarts 10] [--writers 8] [--seed 1] [--database embedded|postgres]
import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { runCommand } from '../../server/commands/run-command.js';
import { SetupError } from '../../server/plumbing/errors.js';
import { readFlags } from './flags.js';
import { NO_SMALL_DISK, runOutages } from './outage-run.js';

const DATABASES = ['embedded', 'postgres'];

const sizeSchema = z.object({
  kills: field.wholeNumber({ min: 0, max: 500 }).default(50),
  restarts: field.wholeNumber({ min: 0, max: 100 }).default(10),
  writers: field.wholeNumber({ min: 1, max: 64 }).default(8),
  seed: z.string().default('1'),
  database: z.enum(DATABASES, 'Choose embedded or postgres').optional(),
});

// An interrupted run must still unmount its disk and stop its PostgreSQL.
const interruption = new AbortController();
for (const name of ['SIGINT', 'SIGTERM']) {
  process.once(name, () => interruption.abort(new SetupError('Interrupted.')));
}

await runCommand(async () => {
  const { database: chosen, ...size } = readFlags(sizeSchema);
  const { signal } = interruption;
  for (const database of chosen ? [chosen] : DATABASES) {
    console.log(`Running on the ${database} database…`);
    const { mishaps, readBack, payments, backups } = await runOutages(database, {
      ...size,
      signal,
    });
    console.table(mishaps);
    console.log(
      `${readBack} reads found every acknowledged write, and ${payments} payments add up.`,
    );
    console.log(
      `${backups.restored} of ${backups.taken} live backups were finished and restored, and passed ${backups.readBack} reads.`,
    );
    if (!mishaps.fullDisk) console.log(NO_SMALL_DISK);
  }
});
