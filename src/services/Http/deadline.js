import { PATIENCE } from '../../constants/phone';

/**
 * Runs `transfer(signal, extend)`, and aborts it when its time is up or `cancel` fires.
 * A transfer that is still moving calls `extend()` to get its time anew.
 */
export async function withDeadline(transfer, cancel) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer;
  let settled = false;
  function extend(milliseconds = PATIENCE) {
    clearTimeout(timer);
    if (!settled) timer = setTimeout(abort, milliseconds);
  }

  extend();
  cancel?.addEventListener('abort', abort);
  try {
    return await transfer(controller.signal, extend);
  } catch {
    throw { code: controller.signal.aborted ? 'timeout' : 'unreachable' };
  } finally {
    settled = true;
    clearTimeout(timer);
    cancel?.removeEventListener('abort', abort);
  }
}
