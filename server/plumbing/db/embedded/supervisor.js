import { statfs } from 'node:fs/promises';
import { SECOND } from '#domain/basics/time.js';
import { SetupError } from '../../errors.js';
import { EngineThread } from './thread.js';

const RESTART_PAUSE = 3 * SECOND;

// Two files of the log. A start takes a second, so a hopeless one is not tried.
const ROOM_TO_RESTART = 32 * 1024 * 1024;

/** Keeps an engine running on a folder, replacing it whenever it has died. Make one call at a time. */
export async function superviseEngine(folder) {
  const subscriptions = [];
  let engine;
  let nextRestart = 0;

  function deliver(channel, payload) {
    for (const each of subscriptions) if (each.channel === channel) each.onPayload(payload);
  }

  const follow = (channel) => engine.ask('command', `listen "${channel}"`);

  async function start() {
    engine = new EngineThread(deliver);
    await engine.ask('start', folder);
    for (const { channel, onGap } of subscriptions) {
      await follow(channel);
      onGap();
    }
  }

  async function restart() {
    if (performance.now() < nextRestart) throw engine.failure;
    try {
      await engine.end();
      const { bavail, bsize } = await statfs(folder);
      if (bavail * bsize < ROOM_TO_RESTART) throw engine.failure;
      await start();
    } catch (error) {
      nextRestart = performance.now() + RESTART_PAUSE;
      throw error;
    }
  }

  async function running() {
    if (engine.failure) await restart();
    return engine;
  }

  await start();
  return {
    running,
    async listen(channel, onPayload, onGap) {
      await running();
      await follow(channel);
      subscriptions.push({ channel, onPayload, onGap });
    },
    async close() {
      nextRestart = Infinity;
      try {
        if (!engine.failure) await engine.ask('close');
      } finally {
        await engine.end();
      }
    },
  };
}

/** Tells the operator what to do when the database in `folder`, or a copy of it, does not start. */
export const explainFailedStart =
  (folder) =>
  ({ cause }) => {
    if (cause?.path) throw cause;
    throw new SetupError(
      `The database in ${folder} could not start; check that it can be written and that the disk has room. If it is damaged, move that folder aside and restore a backup.`,
    );
  };
