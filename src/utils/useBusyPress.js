import { useRef, useState } from 'react';
import { useFeedback } from './useFeedback';

/** A press that takes time: it shows as busy, ignores a second tap, and reports its failure. */
export function useBusyPress(onPress) {
  const { failed } = useFeedback();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function press(...args) {
    if (running.current) return;
    const work = onPress(...args);
    if (!work?.then) return;
    setBusy((running.current = true));
    await work.catch(failed);
    setBusy((running.current = false));
  }
  return [press, busy];
}
