import { onTestFinished } from 'vitest';
import { A_WORKDAY, startServer } from './server.js';
import { officeOf, staffOffice } from './staff.js';

/** A server with nothing in it, for the length of one test. */
export async function emptyServer(options) {
  const server = await startServer({ at: A_WORKDAY, ...options });
  onTestFinished(server.stop);
  return server;
}

/** A staffed organization with no letters yet, for the length of one test. */
export async function office(options = {}) {
  // The sessions in the staffed template hold on A_WORKDAY only.
  if ('at' in options || options.template) return staffOffice(await emptyServer(options));
  const { template, roster } = JSON.parse(process.env.WARKAT_STAFFED);
  return officeOf(await emptyServer({ template, ...options }), roster);
}

export { A_WORKDAY };
export { somePdf } from './files.js';
