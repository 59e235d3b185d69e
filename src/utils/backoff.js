/** Runs `task` again after a wait that doubles with each failure, from `first` up to `longest`. */
export function backoff(task, first, longest) {
  let wait = first;
  let stopped = false;
  let timer;

  function skip() {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    isWaiting: () => timer !== undefined,
    /** Calls the present wait off. The next one is still longer. */
    skip,
    failed() {
      if (timer !== undefined || stopped) return;
      timer = setTimeout(() => {
        timer = undefined;
        task();
      }, wait);
      wait = Math.min(wait * 2, longest);
    },
    succeeded() {
      skip();
      wait = first;
    },
    stop() {
      skip();
      stopped = true;
    },
  };
}
