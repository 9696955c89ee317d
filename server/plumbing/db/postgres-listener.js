import pg from 'pg';

const RECONNECT_MS = 1000;

// This connection never asks anything, so only probes can tell that its database's machine is gone.
const WATCHFUL = {
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  connectionTimeoutMillis: 10_000,
};

/**
 * Follows a NOTIFY channel on a connection of its own, reconnecting whenever that drops.
 * @returns {Promise<() => Promise<void>>} Stops following.
 */
export async function followChannel(connectionString, channel, onPayload, onGap) {
  let client;
  let retry;
  let stopped = false;

  async function connect() {
    client = new pg.Client({ connectionString, ...WATCHFUL });
    client.on('notification', ({ payload }) => onPayload(payload));
    // A broken or refused connection also ends, so that event alone schedules the next try.
    client.on('error', () => {});
    client.once('end', () => {
      if (!stopped)
        retry = setTimeout(() => connect().then(onGap, () => client.end()), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
