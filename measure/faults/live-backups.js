import assert from 'node:assert/strict';
import { copyFileSync, existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { chaabi } from '../../test/support/commands.js';
import { REPLACEABLE_SERVER, insistOn } from './cluster.js';

/** A restore ends every session, so each person signs in again before their first request. */
function withNewSessions(server) {
  const insist = insistOn(() => server);
  const sessions = new Map();
  function sessionOf({ phoneE164: phone }) {
    if (!sessions.has(phone)) sessions.set(phone, server.signIn({ phone, name: null }));
    return sessions.get(phone);
  }
  return {
    insist: async ({ user }, ...request) => insist(user ? await sessionOf(user) : {}, ...request),
  };
}

/** Backups taken while the crowd writes. Each must hold all that was acknowledged before it began. */
export function liveBackups(folder, environment, crowd) {
  const taken = [];
  const ended = () => Promise.all(taken);

  async function restoreAndCheck({ copy, check }) {
    const dataDir = `${copy}-restored`;
    const settings = { DATA_DIR: dataDir, PROVIDERS_DIR: dataDir, SECRET: environment.SECRET };
    assert.match((await chaabi(['restore', copy], settings)).output, /^Restored/);
    const gatewayRecordOf = ({ PROVIDERS_DIR }) => path.join(PROVIDERS_DIR, 'gateway.jsonl');
    copyFileSync(gatewayRecordOf(environment), gatewayRecordOf(settings));
    const server = await spawnServer(settings, REPLACEABLE_SERVER);
    try {
      return await check(withNewSessions(server));
    } finally {
      await server.stop('SIGKILL');
      rmSync(dataDir, { recursive: true });
    }
  }

  return {
    ended,

    /** @param {{ mayFail?: boolean }} [options] For when the database itself may be down. */
    take({ mayFail } = {}) {
      const copy = path.join(folder, `backup-${taken.length}`);
      const check = crowd.checkOfSoFar();
      taken.push(
        chaabi(['backup', copy], environment).then((end) => ({ ...end, copy, check, mayFail })),
      );
      return taken.at(-1);
    },

    async verify() {
      const tally = { taken: taken.length, restored: 0, readBack: 0 };
      for (const backup of await ended()) {
        if (backup.mayFail && backup.exitCode !== 0) {
          assert.ok(!existsSync(path.join(backup.copy, 'manifest.json')));
          continue;
        }
        // A second line would tell of missing files.
        assert.match(backup.output, /^Backed up [^\n]+$/);
        tally.readBack += await restoreAndCheck(backup);
        tally.restored += 1;
      }
      return tally;
    },
  };
}
