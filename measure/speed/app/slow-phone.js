import { noteRedraws, watchTraffic } from '../../../test/support/probes.js';

// On a busy machine set this to 1, and read the CPU times as a quarter of the slow phone's.
export const CPU_SLOWDOWN = Number(process.env.CPU_SLOWDOWN ?? 4);

// The "Slow 4G" of Chromium's developer tools, in milliseconds and bytes a second.
const SLOW_4G = { latency: 562.5, downloadThroughput: 180_000, uploadThroughput: 84_375 };
const UNLIMITED = { latency: 0, downloadThroughput: -1, uploadThroughput: -1 };

/** An init script. `timeToShow` runs from the latest tap, or else the visit, to a frame with the words. */
function addStopwatch() {
  let start = 0;
  addEventListener('pointerup', ({ timeStamp }) => (start = timeStamp), { capture: true });
  window.timeToShow = async (words) => {
    do await new Promise(requestAnimationFrame);
    while (!document.body?.innerText.includes(words));
    return window.scheduler.postTask(() => performance.now() - start, {
      priority: 'user-blocking',
    });
  };
}

/** A new tab of a browser context, as on a cheap phone with a poor signal. */
export async function openSlowPhone(context, server) {
  const browser = context.browser();
  const page = await context.newPage();
  await page.addInitScript(noteRedraws);
  await page.addInitScript(addStopwatch);
  const devtools = await context.newCDPSession(page);
  await devtools.send('Network.enable');

  async function throttle(network, rate) {
    await devtools.send('Network.emulateNetworkConditions', { offline: false, ...network });
    await devtools.send('Emulation.setCPUThrottlingRate', { rate });
  }
  const slowDown = () => throttle(SLOW_4G, CPU_SLOWDOWN);
  await slowDown();

  /** Finds a control by its words or label now, and gives a function that taps it. */
  async function aimAt(name) {
    const named = page.getByText(name, { exact: true }).or(page.getByLabel(name, { exact: true }));
    await named.filter({ visible: true }).first().hover();
    return () => page.mouse.down().then(() => page.mouse.up());
  }

  /** Milliseconds until words are drawn, after a `tap` or the visit under way. */
  async function timeToShow(words, tap) {
    await page.evaluate((wanted) => void (window.timing = window.timeToShow(wanted)), words);
    await tap?.();
    return page.evaluate(() => window.timing);
  }

  /** The longest task that an action gives the page's thread, in milliseconds. */
  async function longestTaskOf(action) {
    await browser.startTracing(page, { categories: ['disabled-by-default-devtools.timeline'] });
    await action();
    const { traceEvents } = JSON.parse(await browser.stopTracing());
    const threads = traceEvents.filter(({ args }) => args?.name === 'CrRendererMain');
    const tasks = traceEvents
      .filter(({ name }) => name === 'RunTask')
      .filter((task) => threads.some(({ pid, tid }) => task.pid === pid && task.tid === tid));
    const longest = (measure) => Math.max(...tasks.map((task) => task[measure] ?? 0)) / 1000;
    return { elapsed: longest('dur'), cpu: longest('tdur') };
  }

  async function heapMegabytes() {
    await devtools.send('HeapProfiler.collectGarbage');
    return (await devtools.send('Runtime.getHeapUsage')).usedSize / 1e6;
  }

  return {
    page,
    aimAt,
    longestTaskOf,
    heapMegabytes,
    timeToShow,
    atFullSpeed: (action) => throttle(UNLIMITED, 1).then(action).then(slowDown),
    trafficOf: await watchTraffic(page),
    visit: (path) => page.goto(`${server.url}/app/${path}`, { waitUntil: 'commit' }),
    press: async (name) => (await aimAt(name))(),
  };
}
