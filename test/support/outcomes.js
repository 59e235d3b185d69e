import { readdir } from 'node:fs/promises';
import { expect } from 'vitest';

/** How calls made together ended: `{ ok: 1, wrong_state: 2 }`. */
export async function outcomes(calls) {
  const tally = {};
  for (const { reason } of await Promise.allSettled(calls)) {
    const outcome = reason ? (reason.code ?? reason.message) : 'ok';
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Expects a call to be refused with this code, or with these faults in its fields. */
export const refused = (call, why) =>
  expect(call).rejects.toMatchObject(typeof why === 'string' ? { code: why } : { fields: why });

/** `expect`, for what becomes true a little later. The wait is long only for a busy machine. */
export const soon = (look) => expect.poll(look, { timeout: 30_000, interval: 20 });

/** The names of all files under a folder. */
export async function filesIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? entry.name : [])).sort();
}

/** Expects a command to exit with 0, and gives what it printed. */
export async function succeeds(command) {
  const { stdout, ...end } = await command;
  expect(end, stdout).toEqual({ exitCode: 0, stderr: '' });
  return stdout;
}

/** Expects a command to exit with 1 and explain itself in these words. Gives what else it printed. */
export async function fails(command, words) {
  const { stdout, ...end } = await command;
  expect(end).toEqual({ exitCode: 1, stderr: expect.stringContaining(words) });
  expect(end.stderr).not.toContain('    at ');
  return stdout;
}
