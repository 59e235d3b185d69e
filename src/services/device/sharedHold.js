/** Makes `hold()`, which returns its release. The first hold starts, and the last release stops. */
export function sharedHold({ start, stop }) {
  const holders = new Set();
  return () => {
    const release = () => {
      if (holders.delete(release) && holders.size === 0) stop();
    };
    if (holders.add(release).size === 1) start();
    return release;
  };
}
