import { SECOND } from '#domain/basics/time.js';

// Long enough for a request that has just called an adapter to hear from it, or give up.
const CUT_OFF_AFTER = 11 * SECOND;
const GIVE_UP_AFTER = 13 * SECOND;
const KILL_AFTER = 14 * SECOND;
const LOOK_EVERY = SECOND / 5;

const firstParent = process.ppid;

/** npm passes a signal only to the shell in which it ran us, and that shell dies without passing it on. */
function whenNpmEnds(stop) {
  if (!process.env.npm_command) return;
  setInterval(() => process.ppid !== firstParent && stop('npm ended'), LOOK_EVERY).unref();
}

/** `process.exit` waits for any thread that is stuck on a disk, and no timer could then end us. */
function exitIfDiskIsIdle() {
  if (!process.getActiveResourcesInfo().some((kind) => kind.startsWith('FSReq'))) process.exit(0);
}

const exitSoon = () => setInterval(exitIfDiskIsIdle, 10);

/** On SIGINT or SIGTERM, finishes the requests in flight and exits, within 15 seconds come what may. */
export function exitWhenAsked(app) {
  const { log, server } = app;
  let isStopping = false;

  function cutOff() {
    log.warn('closing connections that have not finished');
    server.closeAllConnections();
  }

  /** Whatever was acknowledged is on disk already, so even the most abrupt end loses nothing. */
  function giveUp() {
    log.warn('exiting with work still stalled');
    exitSoon();
  }

  async function stop(reason) {
    if (isStopping) return;
    isStopping = true;
    log.info({ reason }, 'stopping');
    // Node closes only the connections that are idle at first, and keeps the rest alive afterwards.
    setInterval(() => server.closeIdleConnections(), LOOK_EVERY);
    setTimeout(cutOff, CUT_OFF_AFTER);
    setTimeout(giveUp, GIVE_UP_AFTER);
    setTimeout(() => process.kill(process.pid, 'SIGKILL'), KILL_AFTER);
    await app.close().catch((err) => log.error({ err }, 'could not close in good order'));
    exitSoon();
  }

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
  whenNpmEnds(stop);
}

/** Node would print the error whole, with whatever it quotes. */
export function logAnyCrash({ log }) {
  process.on('uncaughtException', (err) => {
    log.error({ err }, 'crashed');
    process.exit(1);
  });
}
