/** Runs in the page, and scales each text as it appears. */
function scaleEveryText(scale) {
  const scaled = new WeakSet();

  // The web build drops the props that limit scaling, so they are read from React's tree.
  function limitOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    for (let owner = element[key]?.return; owner; owner = owner.return) {
      if (owner.stateNode instanceof Element) break;
      const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll(
      '[dir=auto], [dir=auto] *, input, textarea, select',
    )) {
      // A phone leaves the text of a drawing as it is.
      if (scaled.has(element) || element instanceof SVGElement) continue;
      scaled.add(element);
      const factor = Math.min(scale, limitOf(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal')
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Runs in the page. Text that ends in an ellipsis or scrolls sideways may pass the edge. */
function findSpoiltWords() {
  function mayPassEdge(element) {
    if (!element) return false;
    const { overflowX, textOverflow } = getComputedStyle(element);
    return (
      overflowX === 'auto' || textOverflow === 'ellipsis' || mayPassEdge(element.parentElement)
    );
  }

  const spoilt = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (text.parentElement.closest('[aria-hidden=true], .leaflet-pane')) continue;
    const button = text.parentElement.closest('[role=button]')?.getBoundingClientRect();
    const [start, end] = [
      Math.max(0, button?.left ?? 0),
      Math.min(innerWidth, button?.right ?? innerWidth),
    ];
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\d₹,]+/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const pieces = [...range.getClientRects()];
      // An account number, an ID or an email address can be wider than the screen.
      const unspaced =
        /\S*$/.exec(text.data.slice(0, index))[0] + /^\S*/.exec(text.data.slice(index))[0];
      const isCode = /^(?=.*\d)\w{12,}$/.test(word) || unspaced.includes('@');
      if (new Set(pieces.map(({ top }) => top)).size > 1 && !isCode)
        spoilt.push(`"${word}" is split`);
      const isOutside = pieces.some(({ left, right }) => left < start - 1 || right > end + 1);
      if (isOutside && !mayPassEdge(text.parentElement)) spoilt.push(`"${word}" is cut off`);
    }
  }
  return spoilt;
}

/** Gives a page that has yet to load the effects of a phone's 200% text setting. */
export async function doubleText(page) {
  await page.addInitScript(scaleEveryText, 2);
  // A phone tells the app of the setting, where a browser's window always reports a scale of 1.
  await page.route('**/_expo/**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll('fontScale:1,', 'fontScale:2,');
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
}

/** The words that are split over two lines or run off the side of the screen or their button. */
export const spoiltWords = (page) => page.evaluate(findSpoiltWords);
