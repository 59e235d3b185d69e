import { test as base, expect } from '@playwright/test';
import { startServer } from '../../support/server.js';
import { staffOffice } from '../../support/staff.js';
import { serveWebApp } from '../../support/web-build.js';
import { Phone } from './phone.js';

export { expect };

export const test = base.extend({
  /** Options for startServer. It is 10:00 in Jakarta, for server and phones alike. */
  serverOptions: [{ at: '2024-02-14T03:00:00Z' }, { option: true }],

  /** The real server on an empty database, with the app at `address`. */
  async server({ serverOptions }, use) {
    const server = await startServer(serverOptions);
    const site = await serveWebApp(await server.app.listen({ host: '127.0.0.1', port: 0 }));
    await use({ ...server, address: site.address });
    site.close();
    await server.stop();
  },

  office: async ({ server }, use) => use(await staffOffice(server, { language: 'en' })),

  /**
   * `phoneOf(person)` is a new phone on which that person has signed in; with no one it shows Sign-in.
   * No phone may throw, or call any host but its server.
   */
  async phoneOf({ browser, server, viewport }, use, testInfo) {
    const phones = [];
    const faults = [];
    await use(async (person, { path = '/', prepare, ...options } = {}) => {
      const context = await browser.newContext({ viewport, ...options });
      await context.clock.setSystemTime(server.clock());
      context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error()));
      context.on(
        'request',
        (request) =>
          /^(?!blob:|data:)/.test(request.url()) &&
          !request.url().startsWith(server.address) &&
          faults.push(request.url()),
      );
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await prepare?.(phone);
      await phone.page.goto(server.address + path);
      if (person) await phone.signIn(person.username);
      return phone;
    });
    for (const [place, { page, context }] of phones.entries()) {
      if (testInfo.errors.length && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`phone-${place}.png`) });
      await context.close();
    }
    expect(faults).toEqual([]);
  },
});
