import { preferencesChanged } from '../features/Session/preferencesSlice';
import { sessionEnded, sessionOpened } from '../features/Session/sessionSlice';
import { makeStore } from '../store/store';
import { inTurn } from '../utils/inTurn';
import { quietly } from '../utils/quietly';
import { api } from './api';
import { readAddress } from './Http/address';
import { createClient } from './Http/client';
import { wipeSessions } from './Saved/vault';
import { openAccount } from './Session/account';
import { findIdentity, storeIdentity } from './Session/identity';

/**
 * The app without its screens: the store, and the way in and out of an account.
 * `backend` is `{ address, allowHttp, adapter, openSocket }`, all optional.
 */
export function createServices({ device, backend }) {
  const services = {
    device,
    backend,
    account: null,
    start,
    stop,
    enter,
    signOut,
    prefer,
    chooseLanguage,
    serverAddress,
  };
  const store = (services.store = makeStore(services));
  const turn = inTurn();
  let identity;
  // A language chosen on Sign-in replaces the account's.
  let visitorsLanguage;

  const preferences = () => store.getState().preferences;

  function serverAddress() {
    return readAddress(preferences().address ?? backend.address ?? '', backend);
  }

  function prefer(changes) {
    store.dispatch(preferencesChanged(changes));
    return quietly(device.storage.setItem('v1.preferences', JSON.stringify(preferences())));
  }

  function chooseLanguage(language) {
    prefer({ language });
    visitorsLanguage = services.account ? undefined : language;
    if (services.account)
      quietly(services.account.client.call({ method: 'PATCH', url: '/me', data: { language } }));
  }

  const connect = (address, credentials) =>
    createClient({ address, adapter: backend.adapter, device, credentials });

  async function open({ password, photo }) {
    const account = await openAccount({ device, backend, store, identity, password, onEnd: leave });
    services.account = account;
    await quietly(account.desk.placeRecoveredPhoto(photo));
    store.dispatch(sessionOpened({ user: identity.user(), locked: account.lock.isLocked() }));
    account.wake();
  }

  async function resume() {
    store.dispatch(preferencesChanged(JSON.parse(await device.storage.getItem('v1.preferences'))));
    const photo = await quietly(device.recoverPhoto());
    await quietly(device.clearLent());
    identity = await findIdentity(device);
    if (identity) return open({ photo });
    await wipeSessions(device);
    store.dispatch(sessionEnded());
  }

  function start() {
    return turn(() => resume().catch(() => store.dispatch(sessionEnded('app_fault'))));
  }

  /** Stops all work, and leaves the session and what is stored as they are. */
  function stop() {
    return turn(async () => {
      await services.account?.stop();
      await services.account?.closeTray();
    });
  }

  /** Signs in or activates. */
  function enter(url, fields) {
    return turn(async () => {
      if (services.account) return;
      const address = serverAddress();
      if (!address) throw { code: 'unreachable' };
      const data = { ...fields, device_name: device.name };
      const session = await connect(address).call({
        method: 'POST',
        url,
        data,
        holds: 'refresh_token',
      });
      await wipeSessions(device);
      identity = await storeIdentity(device, address, session);
      const { lastAccount, sharedPhone } = preferences();
      await prefer({
        language: visitorsLanguage ?? session.user.language,
        lastAccount: identity.accountId,
        sharedPhone: sharedPhone || (lastAccount !== null && lastAccount !== identity.accountId),
      });
      await open({ password: fields.password });
      if (visitorsLanguage) chooseLanguage(visitorsLanguage);
    });
  }

  /** Ends the session on this phone. What was saved is wiped; unsent work stays sealed. */
  function leave(reason) {
    const { account } = services;
    return turn(async () => {
      if (!account || services.account !== account) return;
      // The tokens go first: without them, the next start finishes what a killed app has left.
      await Promise.all([account.stop(), identity.forget()].map(quietly));
      await Promise.all([wipeSessions(device), device.clearLent()].map(quietly));
      store.dispatch(sessionEnded(reason));
      services.account = null;
      store.dispatch(api.util.resetApiState());
      // Last, since the user may have been typing until now.
      await account.closeTray();
    });
  }

  /** The phone is cleared at once; a client of its own tells the server, however slow the line. */
  async function signOut() {
    if (!services.account) return;
    const { address, tokens, setTokens } = identity;
    const parting = connect(address, { current: tokens, renewed: setTokens });
    await Promise.all([leave(), quietly(parting.call({ method: 'POST', url: '/auth/sign-out' }))]);
  }

  return services;
}
