// Packs the viewer's script and pdf.js, with its fonts and decoders, into one page of HTML.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const VIEWER = path.join(__dirname, '../src/features/Viewer');
const OUTPUT = path.join(VIEWER, 'dist/page.json');
const PDFJS = path.dirname(require.resolve('pdfjs-dist/package.json'));

const bundle = (entry) =>
  buildSync({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['chrome100', 'safari16.4'],
    logLevel: 'error',
  }).outputFiles[0].text;

const inert = (id, text) => `<script type="text/plain" id="${id}">${text}</script>`;

function dataFiles() {
  const fonts = fs.readdirSync(path.join(PDFJS, 'standard_fonts'));
  const decoders = ['jbig2.wasm', 'openjpeg.wasm', 'LICENSE_JBIG2', 'LICENSE_OPENJPEG'];
  const embed = (folder) => (name) =>
    inert(name, fs.readFileSync(path.join(PDFJS, folder, name), 'base64'));
  return [...fonts.map(embed('standard_fonts')), ...decoders.map(embed('wasm'))].join('\n');
}

function pageHtml() {
  const script = bundle(path.join(VIEWER, 'page/main.js'));
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'img-src data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return `<!doctype html>
<html lang="id"><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<style>${bundle(path.join(VIEWER, 'page/page.css'))}</style>
</head><body>
<main tabindex="0"><div></div></main>
${dataFiles()}
${inert('worker', bundle(path.join(PDFJS, 'legacy/build/pdf.worker.mjs')))}
<script>${script}</script>
</body></html>`;
}

module.exports = function buildViewerPage() {
  const content = JSON.stringify({ html: pageHtml() });
  if (fs.existsSync(OUTPUT) && fs.readFileSync(OUTPUT, 'utf8') === content) return;
  // Moved into place whole, since another Metro may be reading it.
  const draft = `${OUTPUT}.${process.pid}`;
  fs.mkdirSync(path.dirname(OUTPUT), { recursive: true });
  fs.writeFileSync(draft, content);
  fs.renameSync(draft, OUTPUT);
};
