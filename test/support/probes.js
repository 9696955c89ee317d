// Counts what the web export does. The benchmark and test/browser/lightness.test.js share these.

const PATIENCE_MS = 60_000;

const kindOf = (path) => /^\/(app|photos)\//.exec(path)?.[1] ?? 'api';

/** By the page's own timers, which on a busy machine wait for the work that it still has to do. */
const pauseIn = (page) =>
  page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 700))),
  );

/** Gives `during(action)`, which lists what crossed the network until it fell quiet again. */
export async function watchTraffic(page) {
  const devtools = await page.context().newCDPSession(page);
  const requests = new Map();
  const finish = ({ requestId, encodedDataLength: bytes = 0 }) =>
    Object.assign(requests.get(requestId) ?? {}, { bytes });
  devtools.on('Network.loadingFinished', finish).on('Network.loadingFailed', finish);
  devtools.on('Network.requestWillBeSent', ({ requestId, request, loaderId }) => {
    const { protocol, pathname: path } = new URL(request.url);
    if (protocol === 'http:') requests.set(requestId, { path, kind: kindOf(path), loaderId });
  });
  // Nothing more is heard of a request once its page has been left.
  devtools.on('Page.frameNavigated', ({ frame }) => {
    for (const [id, { loaderId }] of requests) if (loaderId !== frame.loaderId) requests.delete(id);
  });
  await devtools.send('Page.enable');
  await devtools.send('Network.enable');

  /** @returns {Promise<{ path: string, kind: 'app' | 'photos' | 'api', bytes: number }[]>} */
  return async function during(action) {
    requests.clear();
    await action();
    const finished = () => [...requests.values()].filter((request) => 'bytes' in request);
    const deadline = Date.now() + PATIENCE_MS;
    for (let count = -1; count !== requests.size; await pauseIn(page)) {
      if (Date.now() > deadline) throw new Error('The network never fell quiet');
      count = finished().length;
    }
    return finished().filter(({ bytes }) => bytes > 0);
  };
}

export const ofKind = (requests, wanted) => requests.filter(({ kind }) => kind === wanted);

export const kilobytes = (requests) => requests.reduce((sum, { bytes }) => sum + bytes, 0) / 1000;

/** An init script that listens as React's developer tools do, and notes the listings redrawn. */
export function noteRedraws() {
  const PERFORMED_WORK = 1;
  function visit(fiber, outerId) {
    const id = fiber.memoizedProps?.listing?.id ?? outerId;
    if (id && fiber.flags & PERFORMED_WORK) window.redrawnListings.add(id);
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child, id);
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    inject: () => 1,
    supportsFiber: true,
    onCommitFiberRoot: (renderer, root) => window.redrawnListings && visit(root.current),
  };
}

/** How many cards an action redraws, on a page that started with `noteRedraws`. */
export async function cardsRedrawnBy(page, action) {
  await page.evaluate(() => void (window.redrawnListings = new Set()));
  await action();
  return page.evaluate(() => {
    const { size } = window.redrawnListings;
    delete window.redrawnListings;
    return size;
  });
}

/** Flings the list that is showing until a title is drawn, and gives the most cards it mounted. */
export const scrollTo = (page, title) =>
  page.evaluate(async (wanted) => {
    let list = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    let mostMounted = 0;
    for (let frame = 0; !list.textContent.includes(wanted); frame += 1) {
      if (frame > 10_000) throw new Error(`The list never reached ${wanted}`);
      list.scrollTop += innerHeight;
      await new Promise(requestAnimationFrame);
      const hearts = list.querySelectorAll('[aria-label$=" shortlist"]');
      mostMounted = Math.max(mostMounted, hearts.length);
    }
    return mostMounted;
  }, title);
