// Decides when the phone catches up with the server.
import { HOUR, MINUTE, SECOND } from '@warkat/rules';
import { backoff } from '../../utils/backoff';
import { listenLive } from '../Http/live';

// With a socket that has stayed open, a trip to the camera or to another app has missed nothing.
const TRUSTED = 10 * MINUTE;
const LONGEST_WAIT = 5 * MINUTE;

/** `live` is what listenLive() takes. `fetchMissed` is tried until it succeeds. */
export function keepInTouch({ live: { on, ...socket }, isOnline, onWake, fetchMissed }) {
  const again = backoff(() => isOnline() && catchUp(), 5 * SECOND, LONGEST_WAIT);
  const live = listenLive({ ...socket, on: { ...on, account: catchUp, gap: catchUp } });
  // An acting head's days, and the Today card's, turn with no signal.
  const hourly = setInterval(wake, HOUR);
  let [caughtUpAt, failedAt] = [0, 0];
  let stopped = false;

  function fellBehind() {
    // Fetching goes on after fetchMissed() has ended, so only a quiet spell counts as success.
    if (Date.now() - failedAt > 2 * LONGEST_WAIT) again.succeeded();
    [caughtUpAt, failedAt] = [0, Date.now()];
    again.failed();
  }

  function catchUp() {
    caughtUpAt = Date.now();
    again.skip();
    return fetchMissed().catch(fellBehind);
  }

  async function wake() {
    if (stopped) return;
    onWake();
    if (!live.isListening()) live.connect();
    else if (Math.abs(Date.now() - caughtUpAt) > TRUSTED) await catchUp();
  }

  return {
    wake,
    fellBehind,
    stop() {
      stopped = true;
      clearInterval(hourly);
      again.stop();
      live.stop();
    },
  };
}
