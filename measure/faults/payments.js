// The payments' fault run, on a throwaway PostgreSQL:
//   node measure/faults/payments.js [--payments 1000] [--kills 30] [--servers 2] [--seed 1]
import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { runCommand } from '../../server/commands/run-command.js';
import { withScratchInstallation } from '../support/scratch.js';
import { readFlags } from './flags.js';
import { runPaymentFaults } from './payment-run.js';

const sizeSchema = z.object({
  payments: field.wholeNumber({ min: 1, max: 100_000 }).default(1000),
  kills: field.wholeNumber({ min: 0, max: 1000 }).default(30),
  servers: field.wholeNumber({ min: 1, max: 8 }).default(2),
  seed: z.string().default('1'),
});

await runCommand(async () => {
  const size = readFlags(sizeSchema);
  const run = (environment) => runPaymentFaults(environment, size);
  console.table(await withScratchInstallation(run, { fsync: 'on' }));
  console.log('Our records equal the gateway’s, and every balance equals its entries.');
});
