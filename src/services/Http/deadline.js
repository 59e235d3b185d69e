import { PATIENCE } from '../../constants/phone';

/**
 * Runs `transfer(signal, extend)`, and aborts it when its time is up or one of `cancels` fires.
 * A transfer that is still moving calls `extend()` to get its time anew.
 */
export async function withDeadline(transfer, cancels) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const isCancelled = () => cancels.some((cancel) => cancel?.aborted);
  let timer;
  let settled = false;
  function extend(milliseconds = PATIENCE) {
    clearTimeout(timer);
    if (!settled) timer = setTimeout(abort, milliseconds);
  }

  extend();
  cancels.forEach((cancel) => cancel?.addEventListener('abort', abort));
  try {
    const answer = isCancelled() || (await transfer(controller.signal, extend));
    if (!isCancelled()) return answer;
  } catch {
    if (!isCancelled()) throw { code: controller.signal.aborted ? 'timeout' : 'unreachable' };
  } finally {
    settled = true;
    clearTimeout(timer);
    cancels.forEach((cancel) => cancel?.removeEventListener('abort', abort));
  }
  throw { code: 'unreachable', cancelled: true };
}
