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

export { somePdf } from './files.js';
