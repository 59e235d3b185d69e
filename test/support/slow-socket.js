import { EventEmitter } from 'node:events';

/** Connects half a second after it is asked to, unless the network is `blocking` sockets. */
export function slowSocket(network) {
  const socket = new EventEmitter();
  let timer;
  return Object.assign(socket, {
    connect() {
      if (!network.blocking)
        timer = setTimeout(() => socket.emit('connect', (socket.connected = true)), 500);
    },
    disconnect() {
      clearTimeout(timer);
      return Object.assign(socket, { connected: false });
    },
  });
}
