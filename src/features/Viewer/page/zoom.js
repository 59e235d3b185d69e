const LEAST = 1;
const MOST = 4;

function spreadOf([one, other]) {
  return {
    length: Math.hypot(one.clientX - other.clientX, one.clientY - other.clientY),
    x: (one.clientX + other.clientX) / 2,
    y: (one.clientY + other.clientY) / 2,
  };
}

/**
 * Zooms by widening the stack of pages, which are then drawn anew; the WebView's own zoom would
 * only stretch them. Returns the function that sets the zoom.
 */
export function enableZoom(scroller, stack, onZoom) {
  let zoom = LEAST;
  let pinch = null;

  // A spot is a point of the pages, in the pixels that it has at a zoom of 1.
  const spotAt = ({ x, y }) => ({
    x: (scroller.scrollLeft + x) / zoom,
    y: (scroller.scrollTop + y) / zoom,
  });

  function zoomTo(wanted, spot, { x, y }) {
    zoom = Math.min(MOST, Math.max(LEAST, wanted));
    stack.style.width = `${zoom * 100}%`;
    scroller.scrollTo(spot.x * zoom - x, spot.y * zoom - y);
  }

  function startOrEnd({ touches }) {
    if (pinch) onZoom(zoom);
    const spread = touches.length === 2 && spreadOf(touches);
    pinch = spread.length ? { zoomPerPixel: zoom / spread.length, spot: spotAt(spread) } : null;
  }

  function move(event) {
    if (!pinch) return;
    if (event.cancelable) event.preventDefault();
    const spread = spreadOf(event.touches);
    zoomTo(pinch.zoomPerPixel * spread.length, pinch.spot, spread);
  }

  for (const type of ['touchstart', 'touchend', 'touchcancel']) {
    scroller.addEventListener(type, startOrEnd, { passive: true });
  }
  scroller.addEventListener('touchmove', move, { passive: false });

  return (wanted) => {
    const topCentre = { x: scroller.clientWidth / 2, y: 0 };
    zoomTo(wanted, spotAt(topCentre), topCentre);
    onZoom(zoom);
  };
}
