import { test as base, expect } from '@playwright/test';
import { A_WORKDAY, startServer } from '../../support/server.js';
import { staffOffice } from '../../support/staff.js';
import { serveWebApp } from '../../support/web-build.js';
import { openDrawer } from './drawer.js';

export { expect };

/** The app at one `address` for all of a worker's tests, before whichever server `api` points at. */
async function site({ browser }, use) {
  const api = new URL('http://127.0.0.1');
  const { address, close } = await serveWebApp(api);
  await use({ api, address, drawer: openDrawer(browser, address) });
  close();
}

export const test = base.extend({
  site: [site, { scope: 'worker' }],

  /** The real server on an empty database, with the app at `address`. Phones take its time. */
  async server({ site }, use) {
    const server = await startServer({ at: A_WORKDAY });
    site.api.href = await server.app.listen({ host: '127.0.0.1', port: 0 });
    await use({ ...server, address: site.address });
    await server.stop();
  },

  office: async ({ server }, use) => use(await staffOffice(server, { language: 'en' })),

  /**
   * `phoneOf(person)` is a new phone on which that person has signed in; with no one it shows Sign-in.
   * No phone may throw, or call any host but its server.
   */
  async phoneOf({ site: { drawer }, server, viewport }, use, testInfo) {
    const phones = [];
    const faults = [];
    const onError = (fault) => faults.push(fault.error().stack ?? fault.error());
    const onRequest = (request) =>
      /^(?!blob:|data:)/.test(request.url()) &&
      !request.url().startsWith(server.address) &&
      faults.push(request.url());

    await use(async (person, { path = '/', prepare, ...options } = {}) => {
      const phone = await drawer.take(viewport, options);
      phones.push(phone);
      await phone.context.clock.setSystemTime(server.clock());
      phone.context.on('weberror', onError).on('request', onRequest);
      await prepare?.(phone);
      await phone.page.goto(server.address + path);
      if (person) await phone.signIn(person.username);
      return phone;
    });
    for (const [place, phone] of phones.entries()) {
      if (testInfo.errors.length)
        await phone.page.screenshot({ path: testInfo.outputPath(`phone-${place}.png`) });
      phone.context.off('weberror', onError).off('request', onRequest);
      await drawer.putBack(phone);
    }
    expect(faults).toEqual([]);
  },
});
