import { Sheet } from './Sheet';

const RESIZE_PAUSE_MS = 120;

/** Lays out every page, draws those within a screen of the view, and resolves after the first. */
export async function showSheets(pdf, scroller, stack, onPage) {
  const sheets = Array.from({ length: pdf.numPages }, (_, index) => new Sheet(pdf, index + 1));
  const sheetOf = new Map(sheets.map((sheet) => [sheet.element, sheet]));
  const [first] = sheets;
  const near = new Set();
  let drawing = false;

  // The reading line moves from the top of the view to its foot, so that every page gets its turn.
  function nearestFirst() {
    const { scrollTop, scrollHeight, clientHeight } = scroller;
    const line = (clientHeight * scrollTop) / Math.max(1, scrollHeight - clientHeight);
    const distance = ({ element }) => {
      const { top, bottom } = element.getBoundingClientRect();
      return Math.max(0, top - line, line - bottom);
    };
    return [...near].sort((one, other) => distance(one) - distance(other));
  }

  // One at a time, so that a fling past a hundred pages queues no work for them.
  async function drawNear() {
    const sheet = nearestFirst().find(({ isSharp }) => !isSharp);
    if (drawing || !sheet) return;
    drawing = true;
    await sheet.draw();
    if (!near.has(sheet)) sheet.erase();
    drawing = false;
    drawNear();
  }

  function tellPage() {
    const [sheet] = nearestFirst();
    if (sheet) onPage(sheet.number);
  }

  function follow(entries) {
    for (const { target, isIntersecting } of entries) {
      const sheet = sheetOf.get(target);
      if (isIntersecting) near.add(sheet);
      else if (near.delete(sheet)) sheet.erase();
    }
    tellPage();
    drawNear();
  }

  stack.append(first.element);
  near.add(first);
  await first.draw();
  tellPage();

  // A page is taken to have the first one's shape until it comes near.
  stack.style.setProperty('--shape', first.element.style.aspectRatio);
  const observer = new IntersectionObserver(follow, { root: scroller, rootMargin: '100%' });
  for (const { element } of sheets) {
    stack.append(element);
    observer.observe(element);
  }
  scroller.addEventListener('scroll', tellPage, { passive: true });

  let pause;
  new ResizeObserver(() => {
    clearTimeout(pause);
    pause = setTimeout(drawNear, RESIZE_PAUSE_MS);
  }).observe(stack);
}
