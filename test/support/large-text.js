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
      if (scaled.has(element)) continue;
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
    if (text.parentElement.closest('[aria-hidden=true]')) continue;
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\d₹,]+/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const pieces = [...range.getClientRects()];
      if (new Set(pieces.map(({ top }) => top)).size > 1) spoilt.push(`"${word}" is split`);
      const isOutside = pieces.some(({ left, right }) => left < 0 || right > innerWidth);
      if (isOutside && !mayPassEdge(text.parentElement)) spoilt.push(`"${word}" is off the screen`);
    }
  }
  return spoilt;
}

/** Restarts the app with text as large as a phone's 200% setting makes it. */
export async function doubleText(page) {
  await page.addInitScript(scaleEveryText, 2);
  await page.reload();
}

/** The words that are split over two lines or run off the side of the screen. */
export const spoiltWords = (page) => page.evaluate(findSpoiltWords);
