import { Piscina } from 'piscina';

// pdf.js replaces built-ins such as JSON.stringify, which the code under test must not get.
const reader = new Piscina({
  filename: new URL('pdf-text-thread.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30_000,
});

/** A PDF as a reader gets it: `text`, and each page's `text`, `links` and `size` in millimetres. */
export const readPdf = (bytes) => reader.run(bytes);
