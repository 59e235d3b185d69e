import { Phone } from './phone.js';

/**
 * The phones of one worker. A used one is wiped and handed out again, since Chromium has then
 * compiled the app, and starts it in a third of the time.
 */
export function openDrawer(browser, origin) {
  const spare = [];
  const reusable = new WeakSet();

  async function wipe({ page, context }) {
    await page.goto('about:blank');
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    const devtools = await context.newCDPSession(page);
    await Promise.all([
      devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' }),
      context.setOffline(false),
      context.clearPermissions(),
    ]);
    await devtools.detach();
  }

  return {
    /** A phone with nothing on it. One with further `options` for its context is made anew. */
    async take(viewport, options) {
      const isPlain = !Object.keys(options).length;
      const page =
        (isPlain && spare.pop()) || (await (await browser.newContext(options)).newPage());
      if (isPlain) reusable.add(page);
      await page.setViewportSize(viewport);
      return new Phone(page);
    },

    async putBack(phone) {
      if (!reusable.has(phone.page)) return phone.context.close();
      await wipe(phone);
      spare.push(phone.page);
    },
  };
}
