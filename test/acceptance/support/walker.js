import { readFileSync } from 'node:fs';
import { LIMITS } from '@warkat/rules';
import { inspect } from './inspect.js';

export const NARROWEST = { viewport: { width: 320, height: 640 } };
export const SERVER_FAULT = { status: 500, json: { code: 'server_fault' } };
export const language = process.env.SCREENS_LANGUAGE ?? 'id';
export const texts = JSON.parse(
  readFileSync(new URL(`../../../src/local/${language}.json`, import.meta.url)),
);
export const counted = (text, n) => text.replace('{{n}}', n);
export const named = (text, name) => text.replace('{{name}}', name);
export const longest = (words, limit) => `${words} `.repeat(limit).slice(0, limit).trim();

export const LONG_NAME = longest('Raden Mas Suryo Kusumo', LIMITS.fullName);
export const LONG_SUBJECT = longest('Permohonan dukungan kendaraan', LIMITS.subject);
export const LONG_CATEGORY = {
  code: 'KEP.2.1.'.repeat(4).slice(0, LIMITS.categoryCode),
  name: longest('Pembinaan karier personel', LIMITS.categoryName),
  retention_years: LIMITS.retentionYears,
};

/** Gives a phone a `stop(name, text)` that waits for the text and inspects the screen. */
export function walking(phone) {
  phone.stop = async (name, text) => {
    if (text) await phone.sees(text);
    await inspect(phone, `${language}-${name}`);
  };
  phone.stopAtMenu = async (name, button) => {
    const menu = phone.page.getByRole('menu');
    const open = () => phone.tap(button).then(() => menu.click({ trial: true }));
    await open();
    // A menu closes when the window is resized.
    await inspect(phone, `${language}-${name}`, () =>
      menu.waitFor({ state: 'detached' }).then(open),
    );
    await phone.page.keyboard.press('Escape');
  };
  phone.back = () => phone.tap(texts.common.back);
  phone.close = () => phone.tap(texts.common.close);
  phone.cancel = () => phone.tap(texts.common.cancel);
  /** Goes somewhere, stops there, and comes back. */
  phone.visit = async (go, name, text, leave = phone.back) => {
    await go;
    await phone.stop(name, text);
    await leave();
  };
  /** Stops at the question of that name, and says no. */
  phone.declines = (go, name) =>
    phone.visit(go, `ask-${name}`, texts.questions[name].title, phone.cancel);
  return phone;
}

/** Such a phone for a person of the office, one of whose units gets the longest name. */
export async function walker({ office, phoneOf }, person, options) {
  await person?.patch('/me', { language });
  await office.admin.patch(`/admin/units/${office.ops.id}`, {
    name: longest('Direktorat Reserse Kriminal', LIMITS.unitName),
  });
  const phone = walking(await phoneOf(person, options));
  if (!person && language === 'en') await phone.tap('Bahasa: Indonesia');
  return phone;
}
