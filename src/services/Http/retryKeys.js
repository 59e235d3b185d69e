import { DAY } from '@warkat/rules';
import { isRefusal } from './failure';

/**
 * Makes `change(request)`. A request that is repeated before it has had a clear answer, by a second
 * tap or after a lost reply, carries the same Idempotency-Key and so takes effect once.
 */
export function withRetryKeys(client, device) {
  const unanswered = new Map();

  return async function change(request) {
    const call = JSON.stringify(request);
    const earlier = unanswered.get(call);
    const key = earlier && Date.now() - earlier.at < DAY ? earlier.key : device.randomId();
    unanswered.set(call, { key, at: Date.now() });
    try {
      const answer = await client.call({ ...request, headers: { 'Idempotency-Key': key } });
      unanswered.delete(call);
      return answer;
    } catch (failure) {
      if (isRefusal(failure)) unanswered.delete(call);
      throw failure;
    }
  };
}
