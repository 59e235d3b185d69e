/** Gives the app `every(ms, chore)`: work that repeats while the server runs, never overlapping. */
export function runChores(app) {
  app.decorate('every', function every(milliseconds, chore) {
    let running;
    const timer = setInterval(() => {
      running ??= chore()
        .catch((err) => app.log.error({ err }, 'chore_failed'))
        .finally(() => (running = undefined));
    }, milliseconds).unref();

    this.addHook('onClose', async () => {
      clearInterval(timer);
      await running;
    });
  });
}
