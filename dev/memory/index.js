// A stand-in for the server that keeps one organization in memory, in Node or in a browser.
import { dayAt, ERRORS, parse, Refusal, userSchema } from '@warkat/rules';
import { axiosAdapter, downloader } from './adapter.js';
import { inviteUser } from './admin.js';
import { asJson, asPage } from './answers.js';
import { route } from './router.js';
import { emptyStore } from './store.js';

const JAKARTA = 7 * 60;

/** A status that the server never gives comes as a proxy's page would. */
function fail(failure) {
  if (failure === 'network') throw new TypeError('The stand-in was told not to answer.');
  const code = Object.keys(ERRORS).find((name) => ERRORS[name][0] === failure);
  return code ? asJson(new Refusal(code), failure) : asPage(failure);
}

/** `utcOffset` is the organization's time zone, in minutes east of UTC. */
export function createMemoryServer({ clock = () => new Date(), utcOffset = JAKARTA } = {}) {
  const store = emptyStore();
  let delay = 0;
  let trouble = { times: 0 };

  function context() {
    const now = new Date(clock());
    return { store, now, today: dayAt(now, utcOffset), utcOffset };
  }

  async function send(request) {
    const failure = trouble.times-- > 0 && trouble.failure;
    if (delay) await new Promise((resolve) => setTimeout(resolve, delay));
    return failure ? fail(failure) : route(context(), request);
  }

  return {
    /** Takes `{ method, url, headers, body }` and gives `{ status, headers, bytes }`. */
    send,
    adapter: axiosAdapter(send),
    download: downloader(send),
    /** Gives the admin's activation code. */
    createAdmin: (fields) =>
      inviteUser(context(), parse(userSchema, { ...fields, role: 'admin' })).activation_code,
    /** Holds back every answer from now on. */
    slowDown(milliseconds) {
      delay = milliseconds;
    },
    /** The next calls take no effect. `failure` is an HTTP status, or 'network' for no answer. */
    failNext(failure, times = 1) {
      trouble = { failure, times };
    },
    /** Everyone must refresh. */
    expireTokens: () => store.accessTokens.clear(),
    /** Everyone must sign in again. */
    endSessions: () => store.sessions.clear(),
  };
}
