import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { SECOND } from '@warkat/rules';

export const TURN_LIMIT = 100 * SECOND;

/** Reads files in a process of low priority, which exists only while there is work for it. */
export function openTextReader({
  timeLimit = TURN_LIMIT,
  memoryBytes = 1024 ** 3,
  idleLimit = 20 * SECOND,
} = {}) {
  let running;
  let timer;

  function start() {
    // Decoders print pieces of what they cannot parse, and need none of the server's secrets.
    const child = fork(new URL('./child/main.js', import.meta.url), [memoryBytes], {
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      env: {},
      execArgv: [],
    });
    const ended = new AbortController();
    child.on('error', () => ended.abort()).on('exit', () => ended.abort());
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    return { child, ended };
  }

  function stop() {
    running?.child.kill('SIGKILL');
    running?.ended.abort();
  }

  function stopIn(milliseconds) {
    clearTimeout(timer);
    timer = setTimeout(stop, milliseconds).unref();
  }

  return {
    stop,

    /** One turn at `{ path, mime, pagesRead }`. Fails if the process is stopped or passes a limit. */
    async read(file) {
      if (!running || running.ended.signal.aborted) running = start();
      stopIn(timeLimit);
      running.child.send(file);
      const [turn] = await once(running.child, 'message', { signal: running.ended.signal });
      stopIn(idleLimit);
      return turn;
    },
  };
}
