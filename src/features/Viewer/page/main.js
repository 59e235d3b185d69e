// The script of the page inside the viewer's frame. It has no network: the app hands it the file.
import { listen, receiveFile, report } from './bridge';
import { openPdf } from './openPdf';
import { showSheets } from './showSheets';
import { enableZoom } from './zoom';

const scroller = document.querySelector('main');
const stack = scroller.firstElementChild;

const setZoom = enableZoom(scroller, stack, (zoom) => report({ zoom }));
listen('zoom', ({ zoom }) => setZoom(zoom));
listen('look', ({ background, label }) => {
  document.body.style.background = background;
  document.title = label;
  scroller.ariaLabel = label;
});

async function start() {
  report({ state: 'loading' });
  const pdf = await openPdf(await receiveFile());
  await showSheets(pdf, scroller, stack, (page) => report({ page }));
  report({ state: 'ready', pageCount: pdf.numPages });
}

start().catch(() => report({ state: 'failed' }));
