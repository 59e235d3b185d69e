import { Piscina } from 'piscina';

/** Gives a function that calls a module's default export on another thread. Idle threads end. */
export function onThreads(app, module, settings) {
  const pool = new Piscina({ filename: module.href, minThreads: 0, maxThreads: 2, ...settings });
  pool.on('error', (err) => app.log.error({ err }, 'thread_failed'));
  app.addHook('onClose', () => pool.destroy());
  return (task, options) => pool.run(task, options);
}
