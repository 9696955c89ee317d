// Android's WebView cannot show a PDF, and a hosted viewer would see people's agreements. So pdf.js
// is inlined into one page that may use no network. Metro, Jest and ESLint each load this file.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { colors, shadows } = require('./src/constants/theme');
const { writeGenerated } = require('./write-generated');

const read = (name, encoding = 'utf8') => readFileSync(require.resolve(name), encoding);
const hashOf = (source) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

// Browsers hash a script after turning its line ends into line feeds.
const scripts = [
  'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs-dist/legacy/build/pdf.min.mjs',
  './src/components/common/documents/viewerPage.js',
].map((name) => read(name).replace(/\r\n?/g, '\n'));

// Scanners store pages as JPEG 2000 or JBIG2, which pdf.js decodes with these.
const decoders = ['openjpeg.wasm', 'jbig2.wasm'].map(
  (name) =>
    `<script type="text/plain" id="${name}">${read(`pdfjs-dist/wasm/${name}`, 'base64')}</script>`,
);

const policy = [
  "default-src 'none'",
  `script-src 'wasm-unsafe-eval' ${scripts.map(hashOf).join(' ')}`,
  "style-src 'unsafe-inline'",
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=4">
<title>Document</title>
<style>
  body { margin: 0; background: ${colors.fill} }
  main { box-sizing: border-box; padding: 12px 12px 64px }
  section { position: relative; margin-bottom: 12px; background: ${colors.white}; box-shadow: ${shadows.card.boxShadow} }
  canvas { position: absolute; width: 100%; height: 100% }
</style>
<main></main>
${decoders.join('\n')}
${scripts.map((source) => `<script type="module">${source}</script>`).join('\n')}
`;

writeGenerated('pdf-viewer.html', html);
