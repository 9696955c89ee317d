// The local server, behind a line to its gateway that loses and delays questions and answers.
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#domain/basics/time.js';
import { listen } from '../../server/commands/listen.js';
import { systemClock } from '../../server/plumbing/clock.js';
import { readConfig } from '../../server/plumbing/config.js';
import { createLocalGateway } from '../gateway/local.js';
import { localPayees } from '../gateway/payees.js';
import { LOCAL_DEFAULTS, buildLocalServer } from '../local-server/build.js';
import { createRandom } from '../tools/random.js';

const FAULT_CHANCE = 0.04;

// Some delays outlast the deadline, so that a charge can arrive after its payment was written off.
const RECORD_DEADLINE = 3 * SECOND;
const LONGEST_DELAY = 5 * SECOND;

// A run cannot wait as long as people do for a page to expire, or for a payee to be checked.
const PAGE_LIFETIME = 10 * SECOND;
const CHECK_TAKES = 2 * SECOND;

const random = createRandom(process.env.FAULT_SEED);

async function crossLine() {
  if (random.chance(FAULT_CHANCE)) throw new Error('Dropped');
  if (random.chance(FAULT_CHANCE)) await sleep(random.int(0, LONGEST_DELAY));
}

const overLine =
  (method) =>
  async (...question) => {
    await crossLine();
    const answer = await method(...question);
    await crossLine();
    return answer;
  };

const config = readConfig(process.env, LOCAL_DEFAULTS);
const local = createLocalGateway(config.dataDir, systemClock, { pageLifetime: PAGE_LIFETIME });
const payees = localPayees(systemClock, CHECK_TAKES);
const gateway = {
  ...local,
  recordDeadlineMs: RECORD_DEADLINE,
  registerPayee: payees.registerPayee,
  payeeStatus: overLine(payees.payeeStatus),
  charge: overLine(local.charge),
  status: overLine(local.status),
  refund: overLine(local.refund),
};
console.log(await listen(await buildLocalServer(config, { gateway }), config));
