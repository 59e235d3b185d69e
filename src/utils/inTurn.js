/** Makes `run(task)`, which starts each task when those before it have ended, well or badly. */
export function inTurn() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
