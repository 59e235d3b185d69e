import { readFile, writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { API_PATH } from '../../../dev/front-door.js';
import { PASSWORD } from '../../support/staff.js';

const IN_VIEW = ':visible:not([aria-hidden="true"] *)';

/** The app in one person's hands. A string must match whole; a RegExp may match a part. */
export class Phone {
  constructor(page) {
    this.page = page;
    this.context = page.context();
  }

  /** Of several controls with one name, the one in the sheet or dialog on top. */
  control = (role, name) => this.page.getByRole(role, { name, exact: true }).last();
  button = (name) => this.control('button', name);
  field = (label) => this.control('textbox', label).or(this.control('searchbox', label));
  text = (text) => this.page.getByText(text, { exact: true }).and(this.page.locator(IN_VIEW));

  tap = (name) => this.button(name).click();
  tab = (name) => this.control('tab', new RegExp(`^${name}`)).click();
  choose = (name) => this.control('radio', name).click();
  tick = (name) => this.control('checkbox', name).click();
  type = (label, text) => this.field(label).fill(text);
  select = (label, option) => this.control('combobox', label).selectOption({ label: option });
  /** Taps the row or card that holds these words. */
  open = (words) => this.page.getByRole('button', { name: words }).first().click();

  sees = (text) => expect(this.text(text).first()).toBeVisible();
  seesNo = (text) => expect(this.text(text)).toHaveCount(0);

  async menu(button, item) {
    await this.tap(button);
    const choice = this.control('menuitem', item);
    await choice.waitFor();
    // On a busy machine a menu that is still unfolding looks at rest, and then moves under the tap.
    await expect(async () => {
      if (await choice.count()) await choice.click({ timeout: 5000 });
      await expect(choice).toHaveCount(0, { timeout: 2000 });
    }).toPass({ timeout: 20_000 });
  }

  async pickDate(button, day) {
    await this.tap(button);
    await this.page.locator('input[type=date]').fill(day);
    await this.tap(/^(Choose|Pilih)$/);
  }

  /** Taps a button that opens a picker or the camera, and hands it files: `{ name, bytes }`. */
  async hand(button, ...files) {
    // By path, since Playwright is slow to pass a large buffer.
    const paths = files.map(({ name }) => test.info().outputPath(name));
    await Promise.all(files.map(({ bytes }, place) => writeFile(paths[place], bytes)));
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(paths);
  }

  /** Taps a button that prints or shares, and gives what left the app: `{ name, bytes }`. */
  async receive(tap) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), tap()]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async goOffline() {
    await this.context.setOffline(true);
    // A phone holds the app itself, which therefore starts offline too.
    await this.context.route(
      ({ pathname }) => !pathname.startsWith(API_PATH),
      async (route) => route.fulfill({ response: await route.fetch() }),
    );
    await this.sees(/^Offline – /);
  }

  goOnline = () => this.context.setOffline(false);

  /** Kills the app and starts it again. */
  restart = () => this.page.reload();

  /** Waits until the phone has stored something under a name that holds `part`. */
  stores = (part) =>
    this.page.waitForFunction(
      (sought) => Object.keys(localStorage).some((key) => key.includes(sought)),
      part,
    );

  pdfPage = (number) => this.page.frameLocator('iframe').locator(`canvas[data-page="${number}"]`);

  async trySignIn(username, password = PASSWORD) {
    await this.type(/NRP$/, username);
    await this.type(/^(Password|Kata sandi)$/, password);
    await this.tap(/^(Sign in|Masuk)$/);
  }

  async signIn(username, password) {
    await this.trySignIn(username, password);
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async signOut() {
    await this.tab('Profile');
    await this.tap('Sign out');
    await this.sees('Sign out of Warkat?');
    await this.tap('Sign out');
    await expect(this.button('Sign in')).toBeVisible();
  }
}
