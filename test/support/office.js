import { onTestFinished } from 'vitest';
import { startServer } from './server.js';
import { staffOffice } from './staff.js';

/** 10:00 in Jakarta. */
export const A_WORKDAY = '2024-02-14T03:00:00Z';

/** A server with nothing in it, for the length of one test. */
export async function emptyServer(options) {
  const server = await startServer({ at: A_WORKDAY, ...options });
  onTestFinished(server.stop);
  return server;
}

/** A staffed organization with no letters yet, for the length of one test. */
export const office = async (options) => staffOffice(await emptyServer(options));

/** Bytes that the server takes for a PDF. Different words make different files. */
export function somePdf(words = 'surat', size) {
  const start = new TextEncoder().encode(`%PDF-1.4\n% ${words}\n`);
  const bytes = new Uint8Array(size ?? start.length);
  bytes.set(start);
  return { bytes, name: 'scan.pdf' };
}
