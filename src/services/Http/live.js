import { io } from 'socket.io-client';
import { SECOND } from '../../constants/phone';

const LONGEST_WAIT = 30 * SECOND;

/**
 * Hears from the server that something has changed. `on` is `{ letter, account, gap, dropped, refused }`;
 * `gap` follows any time in which a signal may have been missed, and `refused` renews the token.
 */
export function listenLive({ address, openSocket = io, token, on }) {
  const [, origin, path] = /^(\w+:\/\/[^/]+)(.*)$/.exec(address);
  const socket = openSocket(origin, {
    path: `${path}/live`,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: LONGEST_WAIT,
    auth: (give) => give({ token: token() }),
  });
  let refusals = 0;
  let stopped = false;
  let timer;

  // The library reconnects by itself, except when the server turned it away.
  async function comeBack() {
    if (socket.active || stopped) return;
    await on.refused();
    if (!stopped)
      timer = setTimeout(() => socket.connect(), Math.min(refusals++ * 2 * SECOND, LONGEST_WAIT));
  }

  socket.on('letter', ({ id }) => on.letter(id));
  socket.on('account', on.account);
  socket.on('gap', on.gap);
  socket.on('connect', () => {
    refusals = 0;
    on.gap();
  });
  socket.on('connect_error', comeBack);
  socket.on('disconnect', (reason) => {
    if (reason === 'io client disconnect') return;
    on.dropped();
    comeBack();
  });

  return {
    /** Skips what is left of the wait before the next try. */
    hurry: () => socket.connected || stopped || socket.disconnect().connect(),
    stop() {
      stopped = true;
      clearTimeout(timer);
      socket.disconnect();
    },
  };
}
