import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/**
 * In the page: taps `spot`, or else a control whose kind is not among those `done`, and gives where.
 * The rows of a list are one kind.
 */
async function tapInPage({ spot, done, at }) {
  function nextControl() {
    const controls =
      'button, [role=tab], [role=radio], [role=checkbox], [role=link], [role=switch]';
    for (const control of document.querySelectorAll(controls)) {
      const label =
        control.role === 'button' && control.ariaLabel?.split(' ').slice(0, 2).join(' ');
      const kind = label || control.className;
      if (done.includes(kind) || control.ariaDisabled || !control.checkVisibility()) continue;
      control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      const { left, top, width, height } = control.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      const isOnTop = control.contains(document.elementFromPoint(x, y));
      if (isOnTop) return { x, y, kind, name: control.ariaLabel ?? control.innerText };
    }
    return null;
  }

  // Until this call yields, the page is free of its content security policy.
  await new Promise(requestAnimationFrame);
  const target = spot ?? nextControl();
  if (!target) return null;
  const click = new MouseEvent('click', { bubbles: true, clientX: target.x, clientY: target.y });
  Object.defineProperty(click, 'timeStamp', { value: at });
  document.elementFromPoint(target.x, target.y).dispatchEvent(click);
  return target;
}

function stateOfPage() {
  const marked = '[role=dialog], [aria-checked=true], [aria-selected=true], [aria-expanded=true]';
  const names = [...document.querySelectorAll(marked)].map((part) => part.ariaLabel);
  return [location.href, ...names];
}

/** In the page. A sheet shows only a few frames after its tap, and a busy machine draws them slowly. */
async function drawFrames() {
  for (let frame = 0; frame < 6; frame += 1) await new Promise(requestAnimationFrame);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
}

/**
 * Taps twice. The second tap carries a time just after the first, but lands once the page has come
 * to rest, so that it meets whatever the first one brought, however busy the machine is.
 */
export function clumsyFingerOn(page) {
  const underWay = new Set();
  const writes = [];
  let clock = 0;
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') underWay.add(request);
    if (request.method() !== 'GET') writes.push(request.url());
  });
  for (const end of ['requestfinished', 'requestfailed'])
    page.on(end, (request) => underWay.delete(request));
  page.on('load', () => underWay.clear());

  const state = async () => [...(await page.evaluate(stateOfPage)), writes.length].join(' | ');

  async function atRest() {
    const deadline = Date.now() + PATIENCE_MS;
    for (let before; Date.now() < deadline;) {
      const now = underWay.size === 0 && (await state());
      if (now && now === before) return now;
      before = now;
      await setTimeout(100);
      await page.evaluate(drawFrames);
    }
    const awaited = [...underWay].map((request) => request.url());
    underWay.clear();
    throw new Error(`The page never came to rest. Still under way: ${awaited}`);
  }

  return {
    atRest,
    /**
     * Gives the control that it tapped, if one was left, with the page's state after each tap: its
     * address, sheets, choices and count of writes.
     */
    async tapNextTwice(done, gapMs) {
      clock += 60_000;
      const spot = await page.evaluate(tapInPage, { done, at: clock });
      if (!spot) return undefined;
      const afterOne = await atRest();
      await page.evaluate(tapInPage, { spot, at: clock + gapMs });
      return { ...spot, afterOne, afterTwo: await atRest() };
    },
  };
}
