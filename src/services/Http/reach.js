import { SECOND } from '@warkat/rules';
import { backoff } from '../../utils/backoff';
import { quietly } from '../../utils/quietly';

/**
 * Knows whether the server answers. The phone's own idea of being online is only a hint: an
 * intranet has no internet, and a hotspot has no server. `probe` makes one small call, whose
 * answer is heard through `answered()` like any other.
 */
export function watchReach({ device, probe, onChange }) {
  const again = backoff(check, SECOND, 15 * SECOND);
  let online = true;
  let probing = false;
  let stopped = false;
  let answers = 0;
  let secondLook;

  function settle(reached) {
    if (reached) again.succeeded();
    else again.failed();
    if (online !== reached && !stopped) onChange((online = reached));
  }

  async function check() {
    if (probing || stopped) return;
    const before = answers;
    probing = true;
    await quietly(probe());
    probing = false;
    if (answers === before) settle(false);
  }

  const unsubscribe = device.onConnectionChange((connected) => {
    const look = () => connected === online || check();
    look();
    // An answer that was already on its way makes a line that has just dropped seem alive.
    clearTimeout(secondLook);
    if (!connected) secondLook = setTimeout(look, SECOND);
  });

  return {
    isOnline: () => online,
    answered() {
      answers += 1;
      settle(true);
    },
    silent: check,
    stop() {
      stopped = true;
      again.stop();
      clearTimeout(secondLook);
      unsubscribe();
    },
  };
}
