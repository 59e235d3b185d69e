// npm run dev:phone: the sample organization, open to the local network, and the app in Expo Go.
import { networkInterfaces } from 'node:os';
import { endTogether, runExpo } from './expo.js';
import { serveSample } from './sample-server.js';
import { LOGINS } from './sample/people.js';

const network = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const host = process.env.HOST ?? network?.address ?? '127.0.0.1';
const server = await serveSample(host);
const address = `http://${host}:${server.port}`;

console.log(
  `The server is at ${address}. Set HOST if the phone needs another address.\n\n${LOGINS}\n`,
);
// Left to itself, Expo might put another of the computer's addresses into the code.
// Headless, as for a browser, it would download no debugger, but show no code either.
const env = { EXPO_PUBLIC_SERVER_URL: address, REACT_NATIVE_PACKAGER_HOSTNAME: host };
endTogether(runExpo('phone', ['start', '--go'], { env }), server.stop);
