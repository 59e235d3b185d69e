import axe from 'axe-core';
import { expect } from '@playwright/test';
import { picture } from './picture.js';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** In the page: controls smaller than a thumb, and text that runs off the side of the screen. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) =>
        node.checkVisibility({ visibilityProperty: true }) && !node.closest('[aria-hidden=true]'),
    );
  const slides = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || slides(node.parentElement));
  const name = (node) => node.ariaLabel ?? node.textContent;
  const small = shown(
    '[role=button], [role=tab], [role=radio], [role=checkbox], [role=menuitem], select, textarea, input:not([role=switch])',
  ).filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44);
  const cut = shown('[dir=auto]').filter(
    (node) => node.getBoundingClientRect().right > innerWidth + 1 && !slides(node),
  );
  return [
    ...small.map((node) => `small: ${name(node)}`),
    ...cut.map((node) => `cut: ${name(node)}`),
  ];
}

async function accessFaults(page, runOnly) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(
    async (options) => {
      const { violations } = await window.axe.run(options);
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
      );
    },
    { runOnly, iframes: false, resultTypes: ['violations'] },
  );
}

/** Holds what is on screen to WCAG AA, in light and dark, and to the size of a thumb. */
export async function inspect({ page }, name, afterResize) {
  // Polled, since a sheet or a toast may still be fading.
  const none = (find) =>
    expect.configure({ soft: true }).poll(find, { message: name, timeout: 10_000 }).toEqual([]);
  await none(async () => [
    ...(await accessFaults(page, WCAG_AA)),
    ...(await page.evaluate(layoutFaults)),
  ]);
  await picture(page, `${name}-light`, { afterResize, largeText: true });
  await page.emulateMedia({ colorScheme: 'dark' });
  await none(() => accessFaults(page, ['color-contrast']));
  await picture(page, `${name}-dark`, { afterResize });
  await page.emulateMedia({ colorScheme: 'light' });
}
