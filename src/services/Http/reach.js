import { SECOND } from '../../constants/phone';

const FIRST_WAIT = SECOND;
const LONGEST_WAIT = 15 * SECOND;

/**
 * Knows whether the server answers. The phone's own idea of being online is only a hint: an
 * intranet has no internet, and a hotspot has no server. `probe` makes one small call.
 */
export function watchReach({ device, probe, onChange }) {
  let online = true;
  let probing = false;
  let stopped = false;
  let wait = FIRST_WAIT;
  let timer;

  function settle(reached) {
    clearTimeout(timer);
    if (stopped) return;
    if (!reached) timer = setTimeout(check, wait);
    wait = reached ? FIRST_WAIT : Math.min(wait * 2, LONGEST_WAIT);
    if (online !== reached) onChange((online = reached));
  }

  async function check() {
    if (probing || stopped) return;
    probing = true;
    const reached = await probe().then(
      () => true,
      () => false,
    );
    probing = false;
    settle(reached);
  }

  const unsubscribe = device.onConnectionChange((connected) => connected === online || check());

  return {
    isOnline: () => online,
    answered: () => settle(true),
    silent: check,
    stop() {
      stopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
