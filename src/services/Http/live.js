import { io } from 'socket.io-client';
import { SECOND } from '@warkat/rules';
import { backoff } from '../../utils/backoff';

const LONGEST_WAIT = 30 * SECOND;
// A network that lets no socket through may still carry calls.
const TIME_TO_CONNECT = 3 * SECOND;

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
    autoConnect: false,
    reconnectionDelayMax: LONGEST_WAIT,
    auth: (give) => give({ token: token() }),
  });
  const again = backoff(() => socket.connect(), SECOND / 10, LONGEST_WAIT);
  let owedGap;

  function tellGap() {
    clearTimeout(owedGap);
    on.gap();
  }

  // The library reconnects by itself, except when the server turned it away.
  const comeBack = () => socket.active || on.refused().then(again.failed);

  socket.on('letter', ({ id }) => on.letter(id));
  socket.on('account', on.account);
  socket.on('gap', tellGap);
  socket.on('connect', () => {
    again.succeeded();
    tellGap();
  });
  socket.on('connect_error', comeBack);
  socket.on('disconnect', (reason) => {
    if (reason === 'io client disconnect') return;
    on.dropped();
    comeBack();
  });

  return {
    isListening: () => socket.connected,
    /** Tries now. `gap` waits for the socket, so that nothing is fetched both before and after. */
    connect() {
      clearTimeout(owedGap);
      owedGap = setTimeout(tellGap, TIME_TO_CONNECT);
      again.skip();
      socket.disconnect().connect();
    },
    stop() {
      clearTimeout(owedGap);
      again.stop();
      socket.disconnect();
    },
  };
}
