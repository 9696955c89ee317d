// Runs inside the viewer's page, after pdf.js: see app/build-pdf-viewer.js. It says "ready", takes
// `{ pdf }` in base64 and `{ zoom }`, and answers "drawn" or "failed".

// A canvas much larger than this comes out blank on some phones.
const MAX_CANVAS_PIXELS = 8_000_000;
// Small print breaks up at one canvas pixel for each of a desktop screen's.
const MIN_DENSITY = 2;
const SETTLE_MS = 150;

const main = document.querySelector('main');
const pageOfSheet = new Map();
const nearbySheets = new Set();
let drawing = Promise.resolve();
let settling;

const tell = (news) =>
  window.ReactNativeWebView
    ? window.ReactNativeWebView.postMessage(news)
    : window.parent.postMessage(news, '*');

const bytesOf = (base64) => Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));

class InlinedDecoders {
  async fetch({ filename }) {
    return bytesOf(document.getElementById(filename).textContent);
  }
}

async function draw(sheet) {
  const page = pageOfSheet.get(sheet);
  const { width, height } = page.getViewport({ scale: 1 });
  const density = Math.max(MIN_DENSITY, window.devicePixelRatio) * window.visualViewport.scale;
  const sharp = (sheet.clientWidth * density) / width;
  const viewport = page.getViewport({
    scale: Math.min(sharp, Math.sqrt(MAX_CANVAS_PIXELS / (width * height))),
  });
  const size = { width: Math.ceil(viewport.width), height: Math.ceil(viewport.height) };
  if (size.width <= (sheet.firstChild?.width ?? 0)) return;

  const canvas = Object.assign(document.createElement('canvas'), size);
  await page.render({ canvas, viewport }).promise;
  // Screen readers read a canvas's text.
  canvas.textContent = await textOf(page);
  if (nearbySheets.has(sheet)) sheet.replaceChildren(canvas);
  tell('drawn');
}

/** pdf.js's own `getTextContent` loops over a stream with `for await`, which older iOS lacks. */
async function textOf(page) {
  let text = '';
  const write = ({ items }) => {
    for (const { str, hasEOL } of items) text += hasEOL ? `${str}\n` : str;
  };
  await page.streamTextContent().pipeTo(new WritableStream({ write }));
  return text;
}

function drawNearbySheets() {
  drawing = drawing
    .then(async () => {
      for (const sheet of nearbySheets) await draw(sheet);
    })
    .catch(() => tell('failed'));
}

// Only sheets near the screen hold a canvas, so a long document needs no more memory than a short.
const watcher = new IntersectionObserver(
  (entries) => {
    for (const { target: sheet, isIntersecting } of entries) {
      if (isIntersecting) nearbySheets.add(sheet);
      else if (nearbySheets.delete(sheet)) sheet.replaceChildren();
    }
    drawNearbySheets();
  },
  { root: document, rootMargin: '100%' },
);

async function open(base64) {
  const pdf = await window.pdfjsLib.getDocument({
    data: bytesOf(base64),
    isEvalSupported: false,
    WasmFactory: InlinedDecoders,
    verbosity: window.pdfjsLib.VerbosityLevel.ERRORS,
  }).promise;
  if (pdf.numPages === 0) throw new Error('The document has no pages');
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const sheet = main.appendChild(document.createElement('section'));
    sheet.setAttribute('aria-label', `Page ${number} of ${pdf.numPages}`);
    sheet.style.aspectRatio = `${width} / ${height}`;
    pageOfSheet.set(sheet, page);
    watcher.observe(sheet);
  }
}

/** Keeps what was in the middle of the screen there. */
function zoomTo(zoom) {
  const { scrollX, scrollY, innerWidth, innerHeight } = window;
  const before = main.offsetWidth;
  main.style.width = `${zoom * 100}%`;
  const recentre = (scroll, span) => ((scroll + span / 2) * main.offsetWidth) / before - span / 2;
  window.scrollTo(recentre(scrollX, innerWidth), scrollY && recentre(scrollY, innerHeight));
  drawNearbySheets();
}

function receive({ data }) {
  const { pdf, zoom } = JSON.parse(data);
  if (zoom) zoomTo(zoom);
  else open(pdf).catch(() => tell('failed'));
}

// Android sends messages to the document, and everything else to the window.
document.addEventListener('message', receive);
window.addEventListener('message', receive);
window.visualViewport.addEventListener('resize', () => {
  clearTimeout(settling);
  settling = setTimeout(drawNearbySheets, SETTLE_MS);
});
tell('ready');
