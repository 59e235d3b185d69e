import { toByteArray } from 'base64-js';

const tell = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));

const listeners = new Map();
export const listen = (type, listener) => listeners.set(type, listener);

// Messages arrive on `document` on Android and on `window` on iOS. Capturing hears both.
window.addEventListener(
  'message',
  ({ data }) => {
    const message = JSON.parse(data);
    listeners.get(message.type)?.(message);
  },
  { capture: true },
);

const status = { page: 0, pageCount: 0, zoom: 1 };

export function report(changes) {
  if (Object.entries(changes).every(([name, value]) => status[name] === value)) return;
  tell({ type: 'status', status: Object.assign(status, changes) });
}

/** Asks for one piece at a time, so that they never pile up on the way. */
export const receiveFile = () =>
  new Promise((resolve) => {
    let bytes;
    let offset = 0;
    listen('piece', ({ size, base64 }) => {
      const piece = toByteArray(base64);
      bytes ??= new Uint8Array(size);
      bytes.set(piece, offset);
      offset += piece.length;
      if (offset < size) tell({ type: 'need', offset });
      else resolve(bytes);
    });
    tell({ type: 'need', offset });
  });
