import path from 'node:path';

const WIDER = [
  { width: 800, height: 1100 },
  { width: 390, height: 844 },
];

/** What a phone does at twice the text size. The tab bar caps its own. */
const LARGE_TEXT = Array.from(
  { length: 40 },
  (_, px) => `
    [class~="text-[${px}px]"]:not([role=tab] *) { font-size: ${px * 2}px !important }
    [class~="leading-[${px}px]"]:not([role=tab] *) { line-height: ${px * 2}px !important }`,
).join('');

/** In the page: the scrolling part of the sheet or screen on top, if there is more of it below. */
function scrollerWithMore() {
  const top = [...document.querySelectorAll('[role$=dialog], [role=menu]')].at(-1) ?? document;
  return [...top.querySelectorAll('div:not([aria-hidden=true] *)')].find(
    (node) =>
      node.scrollHeight - node.scrollTop - node.clientHeight > 40 &&
      getComputedStyle(node).overflowY === 'auto',
  );
}

/** With SCREENSHOTS set to a folder: pictures at three widths, also scrolled to the end. */
export async function picture(page, name, { afterResize, largeText }) {
  if (!process.env.SCREENSHOTS) return;
  const shoot = (kind) =>
    page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}-${kind}.png`) });

  async function resize(size) {
    await page.setViewportSize(size);
    // A PDF's frame follows a moment later.
    if (page.frames().length > 1) await page.waitForTimeout(600);
    await afterResize?.();
  }

  const own = page.viewportSize();
  for (const size of [own, ...WIDER]) {
    if (size !== own) await resize(size);
    await shoot(size.width);
    const scroller = (await page.evaluateHandle(scrollerWithMore)).asElement();
    if (!scroller) continue;
    const top = await scroller.evaluate((node) => node.scrollTop);
    await scroller.evaluate((node) => (node.scrollTop = node.scrollHeight));
    await shoot(`${size.width}-end`);
    await scroller.evaluate((node, back) => (node.scrollTop = back), top);
  }
  if (largeText) {
    const style = await page.addStyleTag({ content: LARGE_TEXT });
    await resize({ width: 393, height: 852 });
    await shoot('large');
    await style.evaluate((node) => node.remove());
  }
  await resize(own);
}
